import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { CheckableRow } from '@/components/ui/CheckableRow';
import { getRowPosition } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet/Sheet';
import { Text } from '@/components/ui/Text';
import { useSelection } from '@/hooks/useSelection';
import type { ImportColumn, ImportField } from '@/types/models';
import { joinDetails } from '@/utils/text';

import { getColumnName } from './describeImport';

/** The server enforces the same value. */
const MAX_COLUMNS_PER_FIELD = 10;

interface ColumnSheetProps {
  field: ImportField;
  columns: ImportColumn[];
  initialIndexes: number[];
  onSubmit: (indexes: number[]) => void;
  onClose: () => void;
}

/** Chooses the columns of the file that fill one field. */
export function ColumnSheet({
  field,
  columns,
  initialIndexes,
  onSubmit,
  onClose,
}: ColumnSheetProps): ReactElement {
  const { t } = useTranslation();
  const { selectedIds, toggleId } = useSelection(initialIndexes.map(String));

  function renderRow(column: ImportColumn, rowIndex: number): ReactElement {
    const isChecked = selectedIds.has(String(column.index));
    return (
      <CheckableRow
        isCompact
        isChecked={isChecked}
        disabled={!isChecked && selectedIds.size >= MAX_COLUMNS_PER_FIELD}
        title={getColumnName(column)}
        subtitle={joinDetails(...column.samples) || t('imports.columns.empty')}
        isHighlighted={isChecked}
        onPress={() => toggleId(String(column.index))}
        {...getRowPosition(rowIndex, columns.length)}
      />
    );
  }

  return (
    <Sheet
      title={t(`imports.fields.${field}`)}
      list={{ rows: columns, getKey: (column) => String(column.index), renderRow }}
      footer={
        <Button label={t('common.done')} onPress={() => onSubmit([...selectedIds].map(Number))} />
      }
      toolbar={
        <Text variant="detail" color="textSecondary">
          {t('imports.columns.hint')}
        </Text>
      }
      onClose={onClose}
    />
  );
}
