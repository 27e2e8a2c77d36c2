/** Whether a key press in a browser is meant for a text field or an open dialog, not the page. */
export function isForSomethingElse({ target, isComposing }: KeyboardEvent): boolean {
  const inField = target instanceof Element && target.closest("input, textarea, [role=slider]")
  return isComposing || !!inField || !!document.querySelector("[aria-modal=true]")
}
