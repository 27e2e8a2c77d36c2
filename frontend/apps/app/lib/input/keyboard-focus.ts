/** Whether a key press in a browser is meant for a text field or an open dialog, not the page. */
export function isForSomethingElse({ target }: Event): boolean {
  const inField = target instanceof Element && target.closest("input, textarea, [role=slider]")
  return !!inField || !!document.querySelector("[aria-modal=true]")
}
