/** Points the address bar at the first screen, from which a new navigator takes its state. */
export function resetLocation(): void {
  window.history.replaceState(null, '', '/');
}
