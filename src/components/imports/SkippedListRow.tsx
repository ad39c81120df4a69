import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow, type RowPosition } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { SkippedRow } from '@/types/models';
import { joinDetails } from '@/utils/text';

import { describeSkipReason, isProblemRow } from './describeImport';

export function SkippedListRow({
  row,
  ...position
}: RowPosition & { row: SkippedRow }): ReactElement {
  const { t } = useTranslation();
  const isProblem = isProblemRow(row);
  return (
    <ListRow
      title={row.excerpt}
      leading={
        <IconTile
          icon={isProblem ? 'warning-outline' : 'remove-circle-outline'}
          tone={isProblem ? 'warning' : 'neutral'}
        />
      }
      {...position}
    >
      <Text variant="detail" color={isProblem ? 'warning' : 'textSecondary'}>
        {joinDetails(t('imports.rowNumber', { rowNumber: row.rowNumber }), describeSkipReason(row))}
      </Text>
    </ListRow>
  );
}
