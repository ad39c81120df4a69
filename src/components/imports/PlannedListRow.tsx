import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemStatusChip } from '@/components/items/ItemStatusChip';
import { ItemThumbnail } from '@/components/items/ItemThumbnail';
import { Avatar } from '@/components/ui/Avatar';
import { CheckableRow } from '@/components/ui/CheckableRow';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { ListRow, type RowPosition } from '@/components/ui/ListRow';
import type { RowContentProps } from '@/components/ui/RowContent';
import type { PlannedRow } from '@/domain/importPlan';
import { describeReuseWarning, type ReuseWarning } from '@/domain/labelReuse';
import { i18n } from '@/i18n/i18n';
import { joinDetails } from '@/utils/text';

interface PlannedListRowProps extends RowPosition {
  row: PlannedRow;
  reuseWarnings: ReadonlyMap<string, ReuseWarning>;
  isChecked: boolean;
  onToggle: (rowId: string) => void;
}

function getRowContent(row: PlannedRow): RowContentProps {
  if (row.kind === 'attendee') {
    const { name, contact } = row.attendee;
    return { title: name, subtitle: contact, leading: <Avatar name={name} /> };
  }
  const { name, category, makeModel, serial } = row.item;
  return {
    title: name,
    subtitle: joinDetails(i18n.t(`common.category.${category}`), makeModel, serial),
    leading: <ItemThumbnail item={row.additions[0] ?? row.item} />,
  };
}

function AdditionChips({
  row,
  reuseWarnings,
}: Pick<PlannedListRowProps, 'row' | 'reuseWarnings'>): ReactElement | null {
  const { t } = useTranslation();
  if (row.kind === 'attendee') {
    return row.hasDuplicateName ? (
      <Chip tone="warning" label={t('imports.chips.duplicateName')} />
    ) : null;
  }
  const labelCode = row.additions[0]?.labelCode;
  const warning = labelCode === undefined ? undefined : reuseWarnings.get(labelCode);
  const copyCount = row.additions.length;
  return (
    <>
      {copyCount > 1 && (
        <Chip tone="primary" icon="copy-outline" label={t('imports.chips.copies', { copyCount })} />
      )}
      {labelCode !== undefined && (
        <Chip tone="success" icon="qr-code-outline" label={t('imports.chips.keepsLabel')} />
      )}
      {row.resemblesEarlierGear && <Chip tone="warning" label={t('imports.chips.earlierGear')} />}
      {warning && <Chip tone="warning" label={describeReuseWarning(warning)} />}
      {row.isRetired && <ItemStatusChip state="retired" />}
    </>
  );
}

export const PlannedListRow = memo(function PlannedListRow({
  row,
  reuseWarnings,
  isChecked,
  onToggle,
  ...position
}: PlannedListRowProps): ReactElement {
  const { t } = useTranslation();
  if (row.additions.length === 0) {
    return (
      <ListRow {...getRowContent(row)} {...position}>
        <ChipRow>
          <Chip tone="neutral" icon="checkmark" label={t('imports.chips.present')} />
        </ChipRow>
      </ListRow>
    );
  }
  return (
    <CheckableRow
      {...getRowContent(row)}
      {...position}
      isChecked={isChecked}
      onPress={() => onToggle(String(row.rowNumber))}
    >
      <ChipRow>
        <AdditionChips row={row} reuseWarnings={reuseWarnings} />
      </ChipRow>
    </CheckableRow>
  );
});
