/** Points the address bar at the first screen, from which a new navigator takes its state. */
export function resetLocation(): void {
  window.history.replaceState(null, '', '/');
}

export function getLocationPath(): string | null {
  return window.location.pathname + window.location.search;
}

/** Makes the browser ask before it reloads or closes the page, until the result is called. */
export function confirmBeforeUnload(): () => void {
  const preventUnload = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', preventUnload);
  return () => window.removeEventListener('beforeunload', preventUnload);
}
