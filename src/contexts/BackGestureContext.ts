import { createContext } from 'react';

/** True while a swipe back uncovers the previous screen. */
export const BackGestureContext = createContext(false);
