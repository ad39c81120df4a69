import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { AttendeeLoans } from '@/domain/attendeeLoans';
import { useLayout } from '@/hooks/useLayout';
import { CONTROL_HEIGHT, SPACING } from '@/styles/tokens/layout';

import type { HolderActions } from './HeldItemCard';

interface HoldingsHeaderProps {
  loans: AttendeeLoans;
  actions?: HolderActions;
}

/** The heading over a person's held items, with their bulk actions or their empty state. */
export function HoldingsHeader({ loans, actions }: HoldingsHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const items = loans.heldItems.map(({ item }) => item);
  return (
    <View>
      <View style={[styles.row, isWide && styles.firstRow]}>
        <Text role="heading" variant="overline" color="textSecondary" style={styles.title}>
          {t('person.holding', { count: items.length })}
        </Text>
        {actions && items.length > 1 && (
          <View style={styles.actions}>
            <Button
              variant="link"
              label={t('loans.checkInAll')}
              onPress={() => actions.checkInItems(items)}
            />
            <Button
              variant="link"
              label={t('person.swapAll')}
              onPress={() => actions.swapItems(items)}
            />
          </View>
        )}
      </View>
      {items.length === 0 && (
        <View style={styles.emptyState}>
          <ListRow
            title={t('person.nothingOnLoan')}
            subtitle={t(
              loans.earlierLoans.length > 0 ? 'person.allReturned' : 'person.neverBorrowed',
            )}
            leading={<IconTile icon="checkmark" tone="success" />}
            isFirst
            isLast
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    minHeight: CONTROL_HEIGHT.small,
    marginTop: SPACING.sm,
  },
  // Aligns the title with the other column's section header, despite the taller buttons.
  firstRow: { marginTop: -14, marginBottom: -2 },
  title: { flexGrow: 1, flexBasis: 96 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, maxWidth: '100%' },
  emptyState: { marginBottom: SPACING.md },
});
