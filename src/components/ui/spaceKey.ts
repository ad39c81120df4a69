import type { Role } from 'react-native';

/** A phone's system activates the focused control, so it needs no props. */
export function getSpaceKeyProps(_role: Role): object {
  return {};
}
