import { createContext } from 'react';

/** The colour behind a sheet. Over the camera it is faint, so that the scan frame's flash shows. */
export const SheetBackdropContext = createContext<'backdrop' | 'cameraBackdrop'>('backdrop');
