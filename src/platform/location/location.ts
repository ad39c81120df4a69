/** A phone has no address bar, so a new navigator always starts at its first screen. */
export function resetLocation(): void {}
