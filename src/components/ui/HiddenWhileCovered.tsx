// On a phone, the navigator itself takes a covered screen or tab out of reach.
export { Fragment as HiddenWhileCovered } from 'react';
