import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { ImportSession } from '@/hooks/useImportPreview';

export function ImportFileRow({ session }: { session: ImportSession }): ReactElement | null {
  const { t } = useTranslation();
  const { file, preview, isReading, chooseFile } = session;
  if (!file) return null;
  const rowCountLabel =
    preview && t('imports.rowCount', { count: preview.rows.length + preview.skipped.length });
  return (
    <ListRow
      isFirst
      isLast
      title={file.name}
      subtitle={isReading ? t('imports.reading') : rowCountLabel}
      leading={<IconTile icon="document-text-outline" />}
      trailing={
        <Button
          variant="link"
          label={t('imports.changeFile')}
          aria-label={t('imports.changeFileLabel')}
          onPress={chooseFile}
        />
      }
    />
  );
}
