type Wipe = (userId: string) => Promise<void>

export const wipes = new Set<Wipe>()

/**
 * For a feature that keeps files of its own. `wipe` runs at sign-out, after the client has closed,
 * and must leave whatever the server does not have yet. Call this once, at a module's top level.
 */
export function onSignOut(wipe: Wipe): void {
  wipes.add(wipe)
}
