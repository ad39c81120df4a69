/** A phone's system moves the focus by position on the screen, so its lists need no props. */
export const LIST_FOCUS_PROPS = {};
