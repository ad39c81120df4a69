export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;

/** A multipart file: a Blob in a browser, and a file URI that React Native reads on a phone. */
export type UploadContent = Blob | { uri: string; name: string; type: string };
