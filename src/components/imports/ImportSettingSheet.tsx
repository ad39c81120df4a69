import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@/components/ui/MenuSheet';
import type { ImportOptions, ImportPreview } from '@/types/imports';
import type { ImportField } from '@/types/models';

import { ColumnSheet } from './ColumnSheet';

export type ImportSetting = ImportField | 'worksheet';

interface ImportSettingSheetProps {
  setting: ImportSetting;
  preview: ImportPreview;
  onChange: (options: ImportOptions) => void;
  onClose: () => void;
}

/** Chooses the worksheet, or the columns of one field. */
export function ImportSettingSheet({
  setting,
  preview,
  onChange,
  onClose,
}: ImportSettingSheetProps): ReactElement {
  const { t } = useTranslation();
  const { columns, mapping, hasHeader, worksheets } = preview;
  const worksheet = preview.worksheet ?? undefined;

  function changeColumns(indexes: number[]): void {
    onClose();
    onChange({ worksheet, hasHeader, mapping: { ...mapping, [setting]: indexes } });
  }

  return setting === 'worksheet' ? (
    <MenuSheet
      title={t('imports.columns.worksheet')}
      actions={worksheets.map((name) => ({
        icon: name === worksheet ? 'checkmark' : 'grid-outline',
        label: name,
        onPress: () => onChange({ worksheet: name }),
      }))}
      onClose={onClose}
    />
  ) : (
    <ColumnSheet
      field={setting}
      columns={columns}
      initialIndexes={mapping[setting] ?? []}
      onSubmit={changeColumns}
      onClose={onClose}
    />
  );
}
