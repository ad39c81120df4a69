/** The state of data that a screen reads from the device's cache. */
export type Resource<T> =
  | { status: 'ready'; data: T }
  | { status: 'loading'; data?: undefined }
  | { status: 'error'; data?: undefined; retry: () => void }
  | { status: 'not_found'; data?: undefined };
