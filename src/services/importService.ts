import type { ImportKind, ImportOptions, ImportPreview } from '@/types/imports';
import type { UploadContent } from '@/types/upload';

import { type ApiClient, sendRequest } from './apiClient';
import { ApiRequestError } from './apiProblem';
import { hasFields } from './responseValidators';
import { buildUploadRequest } from './uploadRequest';

const REFUSAL_CAUSES = [
  'empty',
  'unsupported_format',
  'unclosed_quote',
  'too_many_rows',
  'cell_out_of_range',
  'too_much_content',
] as const;

interface FileRefusal {
  cause: (typeof REFUSAL_CAUSES)[number];
  rowNumber?: string;
}

/** Returns why the server refused a whole file, or null for any other error. */
export function getFileRefusal(error: unknown): FileRefusal | null {
  if (!(error instanceof ApiRequestError) || error.problem.kind !== 'refused') return null;
  const { file, rowNumber } = error.problem.fields ?? {};
  const cause = REFUSAL_CAUSES.find((knownCause) => knownCause === file);
  return cause ? { cause, rowNumber } : null;
}

/** Has the server read a CSV or XLSX file. Nothing is stored. */
export async function previewImport(
  api: ApiClient,
  kind: ImportKind,
  content: UploadContent,
  { mapping, worksheet, hasHeader }: ImportOptions,
): Promise<ImportPreview> {
  const request = buildUploadRequest(content, {
    mapping: mapping && JSON.stringify(mapping),
    worksheet,
    hasHeader: hasHeader?.toString(),
  });
  const body = await sendRequest<Omit<ImportPreview, 'kind'>>(
    api,
    { ...request, method: 'post', url: `/imports/${kind}` },
    hasFields('rows', 'skipped'),
  );
  return { ...body, kind } as ImportPreview;
}
