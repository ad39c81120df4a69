import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { AttendeeChoice, Borrower } from '@/domain/attendeeChoices';
import { useLayout } from '@/hooks/useLayout';
import { i18n } from '@/i18n/i18n';
import { RADIUS, SPACING } from '@/styles/tokens/layout';

const MAX_CHOICE_COUNT = 8;

interface QuickSwapGridProps {
  choices: readonly AttendeeChoice[];
  onPick: (borrower: Borrower) => void;
}

export function QuickSwapGrid({ choices, onPick }: QuickSwapGridProps): ReactElement | null {
  const { t } = useTranslation();
  const pickChoice = useLatestCallback(onPick);
  if (choices.length === 0) return null;

  return (
    <View style={styles.section}>
      <Text role="heading" variant="overline" color="textSecondary">
        {t('scanner.swapInOneTap')}
      </Text>
      <View role="group" aria-label={t('loans.swapTo')} style={styles.grid}>
        {choices.slice(0, MAX_CHOICE_COUNT).map((choice) => (
          <ChoiceCell key={choice.id} {...choice} onPick={pickChoice} />
        ))}
      </View>
    </View>
  );
}

const ChoiceCell = memo(function ChoiceCell({
  id,
  name,
  attendee,
  onPick,
}: AttendeeChoice & Pick<QuickSwapGridProps, 'onPick'>): ReactElement {
  const { hasLargeText } = useLayout();
  return (
    <Touchable
      accessibilityHint={i18n.t('scanner.swapToPerson', { name })}
      feedback="background"
      onPress={() => onPick({ id, name })}
      style={[styles.cell, hasLargeText && styles.wideCell]}
    >
      <Avatar name={attendee.name} />
      <Text variant="caption" align="center" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
    </Touchable>
  );
});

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
