import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

function clickOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ' || event.target !== event.currentTarget) return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

/** react-native-web activates only buttons with Space, not checkboxes, radios or tabs. */
export function getSpaceKeyProps(role: Role): object {
  return role === 'button' ? {} : { onKeyDown: clickOnSpace };
}
