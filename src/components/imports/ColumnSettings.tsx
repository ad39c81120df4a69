import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckableRow } from '@/components/ui/CheckableRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SettingRow } from '@/components/ui/SettingRow';
import type { ImportOptions, ImportPreview } from '@/types/imports';
import type { ImportField } from '@/types/models';

import { getColumnName } from './describeImport';
import type { ImportSetting } from './ImportSettingSheet';

interface ColumnSettingsProps {
  preview: ImportPreview;
  isDisabled?: boolean;
  /** Starts with only the fields that have a column, to leave room for the rows. */
  isCollapsible: boolean;
  onChange: (options: ImportOptions) => void;
  onSettingPress: (setting: ImportSetting) => void;
}

export function ColumnSettings({
  preview,
  isDisabled,
  isCollapsible,
  onChange,
  onSettingPress,
}: ColumnSettingsProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(!isCollapsible);
  const { columns, mapping, hasHeader, worksheets } = preview;
  const worksheet = preview.worksheet ?? undefined;
  const hasWorksheetRow = worksheets.length > 1;
  const hasHeaderRow = isExpanded || !hasHeader;
  const fields = (Object.keys(mapping) as ImportField[]).filter(
    (field) => isExpanded || field === 'name' || mapping[field]?.length,
  );

  function describeColumns(field: ImportField): string {
    const names = (mapping[field] ?? [])
      .flatMap((index) => columns.filter((column) => column.index === index))
      .map(getColumnName);
    return names.join(' + ') || t('imports.columns.unused');
  }

  const toggleAction = {
    label: t(isExpanded ? 'common.showFewer' : 'imports.columns.showAll'),
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <View style={isDisabled && styles.disabled}>
      <SectionHeader
        title={t('imports.columns.title')}
        action={isCollapsible ? toggleAction : undefined}
      />
      {hasWorksheetRow && (
        <SettingRow
          isFirst
          title={t('imports.columns.worksheet')}
          value={worksheet ?? ''}
          onPress={() => onSettingPress('worksheet')}
        />
      )}
      {fields.map((field, index) => (
        <SettingRow
          key={field}
          isFirst={index === 0 && !hasWorksheetRow}
          isLast={index === fields.length - 1 && !hasHeaderRow}
          title={t(`imports.fields.${field}`)}
          value={describeColumns(field)}
          onPress={() => onSettingPress(field)}
        />
      ))}
      {hasHeaderRow && (
        <CheckableRow
          isLast
          isChecked={hasHeader}
          title={t('imports.columns.hasHeader')}
          onPress={() => onChange({ worksheet, hasHeader: !hasHeader })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.6, pointerEvents: 'none' },
});
