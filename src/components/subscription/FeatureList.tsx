import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/styles/tokens/layout';

const FEATURES = [
  { name: 'scan', icon: 'scan-outline' },
  { name: 'swap', icon: 'swap-horizontal-outline' },
  { name: 'sync', icon: 'desktop-outline' },
] as const;

export function FeatureList({ isOnHero = false }: { isOnHero?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={isOnHero ? styles.heroList : styles.list}>
      {FEATURES.map(({ name, icon }) => (
        <View key={name} style={[styles.row, isOnHero && styles.heroRow]}>
          {isOnHero ? <Icon name={icon} size={28} color="headerGold" /> : <IconTile icon={icon} />}
          <View style={styles.text}>
            <Text variant="bodyStrong" color={isOnHero ? 'headerText' : 'text'}>
              {t(`paywall.features.${name}.title`)}
            </Text>
            <Text variant="detail" color={isOnHero ? 'headerSubtitle' : 'textSecondary'}>
              {t(`paywall.features.${name}.detail`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  heroList: { gap: SPACING.xl, padding: SPACING.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  heroRow: { gap: SPACING.lg },
  text: { flexShrink: 1 },
});
