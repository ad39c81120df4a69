import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SyncChips, type SyncFlags } from '@/components/sync/SyncChips';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/styles/tokens/layout';
import { HEADER_TITLE_LENGTH } from '@/styles/tokens/typography';
import type { Attendee } from '@/types/models';

interface AttendeeSummaryProps extends SyncFlags {
  attendee: Attendee;
  loanCount: number;
}

/** Shows the contact note in full and selectable, which a header's subtitle cannot. */
export function AttendeeSummary({
  attendee: { name, contact, deletedAt },
  loanCount,
  ...syncFlags
}: AttendeeSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Avatar name={name} />
      <View style={styles.body}>
        {name.length > HEADER_TITLE_LENGTH && (
          <Text selectable variant="bodyStrong">
            {name}
          </Text>
        )}
        <Text selectable color={contact ? 'text' : 'textSecondary'}>
          {contact || t('person.noContact')}
        </Text>
        <Text variant="detail" color="textSecondary">
          {t('person.loanCount', { count: loanCount })}
        </Text>
        <ChipRow>
          {deletedAt !== null && (
            <Chip label={t('common.deleted')} tone="neutral" icon="trash-outline" />
          )}
          <SyncChips {...syncFlags} />
        </ChipRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  body: { flex: 1 },
});
