import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { IconTile } from '@/components/ui/IconTile';
import { getRowPosition, ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet/Sheet';
import { Text } from '@/components/ui/Text';
import { getAttendeeDisplayName, getAttendeeName, getItemDisplayName } from '@/domain/displayNames';
import type { EventView, HolderConflict } from '@/domain/eventView';
import { useLoanActions } from '@/hooks/useLoanActions';
import { formatDateTime } from '@/i18n/formatDate';

interface ConflictSheetProps {
  view: EventView;
  conflict: HolderConflict;
  onClose: () => void;
}

export function ConflictSheet({ view, conflict, onClose }: ConflictSheetProps): ReactElement {
  const { t } = useTranslation();
  const loanActions = useLoanActions(view);
  const { itemId, latestEntry, recordedHolderId } = conflict;
  const olderEntry = view.entriesByItemId
    .get(itemId)
    ?.findLast((entry) => entry.attendeeId === recordedHolderId);
  const entries = olderEntry ? [latestEntry, olderEntry] : [latestEntry];

  async function chooseHolder(holderId: string | null): Promise<void> {
    if (await loanActions.resolveConflict(itemId, holderId)) onClose();
  }

  return (
    <Sheet
      title={t('syncStatus.conflict.title', { subject: getItemDisplayName(view, itemId) })}
      onClose={onClose}
    >
      <Text color="textSecondary">{t('syncStatus.conflict.message')}</Text>
      <View>
        {entries.map((entry, index) => {
          const holderName = getAttendeeName(view, entry.attendeeId);
          return (
            <ListRow
              key={entry.id}
              title={
                getAttendeeDisplayName(view, entry.attendeeId) || t('syncStatus.conflict.nobody')
              }
              subtitle={t('syncStatus.conflict.recordedAt', { time: formatDateTime(entry.at) })}
              leading={
                holderName ? (
                  <Avatar name={holderName} />
                ) : (
                  <IconTile icon="arrow-down" tone="success" isRound />
                )
              }
              isHighlighted={entry === latestEntry}
              hasChevron
              onPress={() => chooseHolder(entry.attendeeId)}
              {...getRowPosition(index, entries.length)}
            >
              {entry === latestEntry && (
                <Text variant="label" color="goldText">
                  {t('syncStatus.conflict.recommended')}
                </Text>
              )}
            </ListRow>
          );
        })}
      </View>
    </Sheet>
  );
}
