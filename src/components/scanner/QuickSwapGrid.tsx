import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { AttendeeChoice } from '@/domain/attendeeChoices';
import { useLayout } from '@/hooks/useLayout';
import { RADIUS, SPACING } from '@/styles/tokens/layout';

const MAX_CHOICE_COUNT = 8;

interface QuickSwapGridProps {
  choices: readonly AttendeeChoice[];
  onPick: (choice: AttendeeChoice) => void;
}

export function QuickSwapGrid({ choices, onPick }: QuickSwapGridProps): ReactElement | null {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  if (choices.length === 0) return null;

  return (
    <View style={styles.section}>
      <Text role="heading" variant="overline" color="textSecondary">
        {t('scanner.swapInOneTap')}
      </Text>
      <View role="group" aria-label={t('loans.swapTo')} style={styles.grid}>
        {choices.slice(0, MAX_CHOICE_COUNT).map((choice) => (
          <Touchable
            key={choice.id}
            accessibilityHint={t('scanner.swapToPerson', { name: choice.name })}
            feedback="background"
            onPress={() => onPick(choice)}
            style={[styles.cell, hasLargeText && styles.wideCell]}
          >
            <Avatar name={choice.attendee.name} />
            <Text variant="caption" align="center" numberOfLines={2} style={styles.name}>
              {choice.name}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs, marginTop: SPACING.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '25%',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  wideCell: { width: '50%' },
  name: { width: '100%', paddingHorizontal: 2 },
});
