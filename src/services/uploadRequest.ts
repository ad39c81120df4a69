import type { AxiosRequestConfig } from 'axios';

import type { UploadContent } from '@/types/upload';

/** A file needs longer than the client's default timeout on a weak signal. */
const UPLOAD_TIMEOUT_MS = 60_000;

/** Builds a multipart request with a `file` part and each defined value of `fields`. */
export function buildUploadRequest(
  content: UploadContent,
  fields: Record<string, string | undefined> = {},
): AxiosRequestConfig<FormData> {
  const data = new FormData();
  // The DOM's type for FormData lacks React Native's file URI parts.
  data.append('file', content as Blob);
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) data.append(name, value);
  }
  return { data, timeout: UPLOAD_TIMEOUT_MS, headers: { 'Content-Type': 'multipart/form-data' } };
}
