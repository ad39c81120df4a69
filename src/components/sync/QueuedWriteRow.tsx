import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow, type RowPosition } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { describeWrite } from '@/domain/describeWrite';
import type { QueuedWrite, RefusedWrite } from '@/domain/writes';
import { useRefusalReason } from '@/hooks/useRefusalReason';
import { describeErrorCode } from '@/i18n/describeErrorCode';
import { formatDateTime } from '@/i18n/formatDate';

import { SYNC_STATE_STYLES } from './syncStateStyles';

interface QueuedWriteRowProps extends RowPosition {
  write: QueuedWrite | RefusedWrite;
  onDiscard: () => void;
}

export function QueuedWriteRow({
  write,
  onDiscard,
  ...position
}: QueuedWriteRowProps): ReactElement {
  const { t } = useTranslation();
  const getRefusalReason = useRefusalReason();
  const description = describeWrite(write);
  const refusalReason = 'refusal' in write ? getRefusalReason(write) : undefined;
  return (
    <ListRow
      title={description}
      subtitle={formatDateTime(write.queuedAt)}
      leading={<IconTile {...SYNC_STATE_STYLES[refusalReason ? 'refused' : 'pending']} />}
      trailing={
        <IconButton
          icon="trash-outline"
          label={t('syncStatus.discard.label', { description })}
          onPress={onDiscard}
        />
      }
      {...position}
    >
      {refusalReason && (
        <Text variant="detail" color="danger">
          {describeErrorCode(refusalReason)}
        </Text>
      )}
    </ListRow>
  );
}
