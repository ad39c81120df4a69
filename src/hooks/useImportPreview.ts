import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuthenticatedSession } from '@/contexts/SessionContext';
import { filePicker } from '@/platform/filePicker/filePicker';
import type { PickedFile } from '@/platform/filePicker/types';
import { getProblemKind } from '@/services/apiProblem';
import { getFileRefusal, previewImport } from '@/services/importService';
import type { ImportKind, ImportOptions, ImportPreview } from '@/types/imports';
import { MAX_UPLOAD_BYTES } from '@/types/upload';

import { useAsyncAction } from './useAsyncAction';
import { useErrorDescriber } from './useErrorDescriber';
import { useIsScreenVisible } from './useIsScreenVisible';

interface ImportState {
  file?: PickedFile;
  /** Stays in place while a correction is being read, and when that fails. */
  preview?: ImportPreview;
  isReading?: boolean;
  failure?: { message: string; retry?: () => void };
}

export interface ImportSession extends ImportState {
  chooseFile: () => Promise<void>;
  /** Reads the current file again with `options`. */
  applyOptions: (options: ImportOptions) => void;
}

export function useImportPreview(kind: ImportKind): ImportSession {
  const { t } = useTranslation();
  const { api } = useAuthenticatedSession();
  const describeError = useErrorDescriber();
  const isVisible = useIsScreenVisible();
  const [state, setState] = useState<ImportState>({});
  const latestRequestRef = useRef(0);

  function describeFailure(error: unknown, retry: () => void): ImportState['failure'] {
    const refusal = getFileRefusal(error);
    if (refusal) return { message: t(`imports.errors.${refusal.cause}`, { ...refusal }) };
    const isRefused = getProblemKind(error) === 'refused';
    return { message: describeError(error), retry: isRefused ? undefined : retry };
  }

  async function fetchPreview(file: PickedFile, options: ImportOptions): Promise<ImportState> {
    if ((file.byteCount ?? 0) > MAX_UPLOAD_BYTES) {
      return { failure: { message: t('imports.errors.too_large') } };
    }
    try {
      return { preview: await previewImport(api, kind, file.content, options) };
    } catch (error) {
      return { failure: describeFailure(error, () => void readFile(file, options)) };
    }
  }

  async function readFile(file: PickedFile, options: ImportOptions = {}): Promise<void> {
    const requestNumber = ++latestRequestRef.current;
    const preview = file === state.file ? state.preview : undefined;
    setState({ file, preview, isReading: true });
    const result = await fetchPreview(file, options);
    if (requestNumber === latestRequestRef.current) setState({ file, preview, ...result });
  }

  const { runAction: chooseFile } = useAsyncAction(async () => {
    try {
      const file = await filePicker.pickSpreadsheet();
      if (file) void readFile(file);
    } catch (error) {
      setState({ failure: { message: describeError(error) } });
    }
  });

  const handleDrop = useEffectEvent((file: PickedFile) => void readFile(file));
  useEffect(
    () => (isVisible ? filePicker.onFileDrop?.((file) => handleDrop(file)) : undefined),
    [isVisible],
  );

  function applyOptions(options: ImportOptions): void {
    if (state.file) void readFile(state.file, options);
  }

  return { ...state, chooseFile, applyOptions };
}
