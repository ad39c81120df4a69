/** The state of data that a screen reads from the device's cache. */
export type Resource<T> =
  | { status: 'ready'; data: T }
  | { status: 'loading' }
  | { status: 'error'; retry: () => void }
  | { status: 'not_found' };
