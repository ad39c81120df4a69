import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ItemThumbnail } from '@/components/items/ItemThumbnail';
import { ConflictChip } from '@/components/sync/ConflictChip';
import { Card } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/ChipRow';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import type { RowPosition } from '@/components/ui/ListRow';
import { RowContent } from '@/components/ui/RowContent';
import type { HeldItem } from '@/domain/attendeeLoans';
import { getAttendeeDisplayName, getItemDisplayName } from '@/domain/displayNames';
import type { EventView } from '@/domain/eventView';
import { formatDateTime } from '@/i18n/formatDate';
import { SPACING } from '@/styles/tokens/layout';
import { joinDetails } from '@/utils/text';

interface OutstandingCardProps extends RowPosition {
  view: EventView;
  outstandingItem: HeldItem;
}

export function OutstandingCard({
  view,
  outstandingItem: { item, heldSince },
  isLast,
}: OutstandingCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A loan is normal while the event runs, and a problem once it is closed.
  const isClosed = view.event.status === 'closed';
  return (
    <Card
      variant={isClosed ? 'dangerEdge' : 'goldEdge'}
      onPress={() => navigation.navigate('Item', { eventId: item.eventId, itemId: item.id })}
      style={[styles.card, !isLast && styles.spaced]}
    >
      <RowContent
        title={getItemDisplayName(view, item.id)}
        subtitle={joinDetails(
          getAttendeeDisplayName(view, item.holderId),
          heldSince && t('report.heldSince', { time: formatDateTime(heldSince) }),
        )}
        leading={
          isClosed ? (
            <IconTile icon="alert-circle-outline" tone="danger" />
          ) : (
            <ItemThumbnail item={item} />
          )
        }
        trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
      >
        {view.conflictsByItemId.has(item.id) && (
          <ChipRow>
            <ConflictChip />
          </ChipRow>
        )}
      </RowContent>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  spaced: { marginBottom: SPACING.sm },
});
