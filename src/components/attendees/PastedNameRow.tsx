import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { CheckableRow } from '@/components/ui/CheckableRow';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow, type RowPosition } from '@/components/ui/ListRow';
import { TEXT_LIMITS } from '@/domain/limits';
import type { PreviewRow } from '@/domain/pastedNames/preview';

interface PastedNameRowProps extends RowPosition {
  row: PreviewRow;
  isSelected: boolean;
  onToggle: (key: string) => void;
}

export const PastedNameRow = memo(function PastedNameRow({
  row: { key, name, contact, error, warning },
  isSelected,
  onToggle,
  ...position
}: PastedNameRowProps): ReactElement {
  const { t } = useTranslation();

  if (error) {
    return (
      <ListRow
        title={name || contact}
        subtitle={name && contact}
        leading={<IconTile icon="alert-circle-outline" tone="danger" isRound />}
        {...position}
      >
        <ChipRow>
          <Chip tone="danger" label={t(`people.paste.reasons.${error}`, TEXT_LIMITS)} />
        </ChipRow>
      </ListRow>
    );
  }
  return (
    <CheckableRow
      isChecked={isSelected}
      title={name}
      subtitle={contact}
      leading={<Avatar name={name} />}
      isHighlighted={isSelected}
      onPress={() => onToggle(key)}
      {...position}
    >
      {warning && (
        <ChipRow>
          <Chip tone="warning" label={t(`people.paste.reasons.${warning}`)} />
        </ChipRow>
      )}
    </CheckableRow>
  );
});
