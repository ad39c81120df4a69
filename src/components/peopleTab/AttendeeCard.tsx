import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SyncChips } from '@/components/sync/SyncChips';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { RowContent } from '@/components/ui/RowContent';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/styles/tokens/layout';

import { areRowPropsEqual, type AttendeeRowProps } from './attendeeRowProps';

const MAX_LISTED_ITEMS = 6;

export const AttendeeCard = memo(function AttendeeCard({
  attendee,
  displayName,
  itemNames,
  showsContact = false,
  ...syncFlags
}: AttendeeRowProps & { showsContact?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const count = itemNames.length;
  const lines = itemNames.slice(0, MAX_LISTED_ITEMS);
  if (count === 0) lines.push(t('person.nothingOnLoan'));
  if (count > MAX_LISTED_ITEMS) {
    lines.push(t('event.people.moreItems', { total: count - MAX_LISTED_ITEMS }));
  }

  return (
    <Card
      onPress={() => navigate('Person', { eventId: attendee.eventId, attendeeId: attendee.id })}
      style={styles.card}
    >
      <RowContent
        title={displayName}
        leading={<Avatar name={attendee.name} />}
        trailing={count > 0 && <Chip tone="warning" label={t('common.itemCount', { count })} />}
      >
        {showsContact && attendee.contact ? (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {attendee.contact}
          </Text>
        ) : null}
      </RowContent>
      <View>
        {lines.map((line, index) => (
          <Text key={index} variant="detail" color="textSecondary" numberOfLines={2}>
            {line}
          </Text>
        ))}
        <ChipRow>
          <SyncChips {...syncFlags} />
        </ChipRow>
      </View>
    </Card>
  );
}, areRowPropsEqual);

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md },
});
