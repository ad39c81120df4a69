/** A phone has no address bar, so a new navigator always starts at its first screen. */
export function resetLocation(): void {}

/** A phone needs no path: each new navigator reads the link that launched the app by itself. */
export function getLocationPath(): string | null {
  return null;
}

/** A phone cannot ask before the app is closed. */
export function confirmBeforeUnload(): () => void {
  return () => {};
}
