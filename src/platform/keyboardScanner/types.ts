export interface TypedScan {
  payload: string;
  isDialogOpen: boolean;
}

/** Listens for a USB or Bluetooth scanner that acts as a keyboard. Returns the cleanup. */
export type SubscribeToTypedScans = (listener: (scan: TypedScan) => void) => () => void;
