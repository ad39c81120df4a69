import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from '@/components/ui/CheckMark';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useStyles } from '@/hooks/useStyles';
import type { StorePlan } from '@/platform/billing/types';
import type { Theme } from '@/styles/theme';
import { RADIUS, SPACING } from '@/styles/tokens/layout';

interface PlanCardProps {
  storePlan: StorePlan;
  savingPercent: number;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanCard({
  storePlan,
  savingPercent,
  isSelected,
  onSelect,
}: PlanCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selected]}
    >
      <CheckMark shape="circle" isChecked={isSelected} />
      <View style={styles.body}>
        <View style={styles.description}>
          <View style={styles.nameRow}>
            <Text variant="bodyStrong">{t(`paywall.plans.${storePlan.plan}.name`)}</Text>
            {savingPercent > 0 && (
              <Chip
                tone="warning"
                icon="pricetag"
                label={t('paywall.saving', { percent: savingPercent })}
              />
            )}
          </View>
          <Text variant="detail" color="textSecondary">
            {t(`paywall.plans.${storePlan.plan}.billing`)}
          </Text>
        </View>
        <Text variant="bodyStrong">{storePlan.displayPrice}</Text>
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      padding: SPACING.md,
      borderWidth: 2,
      borderColor: colors.border,
      borderRadius: RADIUS.card,
      backgroundColor: colors.card,
    },
    selected: { borderColor: colors.gold, backgroundColor: colors.highlight },
    body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
    description: { flexGrow: 1, maxWidth: '100%' },
    nameRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACING.sm,
    },
  });
