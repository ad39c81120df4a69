import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/styles/tokens/layout';

import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { CountTiles } from './CountTiles';
import type { HeaderProps } from './types';

export function DesktopHeader({
  title,
  subtitle,
  badge,
  leadingAction,
  actions,
  mainAction,
  counts,
}: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.bar}>
        {leadingAction && <IconButton variant="tonal" {...leadingAction} />}
        <View style={styles.titles}>
          <Text role="heading" variant="display" numberOfLines={2}>
            {title}
          </Text>
          <View style={styles.group}>
            {subtitle ? (
              <Text variant="detail" color="textSecondary" style={styles.subtitle}>
                {subtitle}
              </Text>
            ) : null}
            {badge}
          </View>
        </View>
        <View style={styles.group}>
          {actions?.map(({ desktopVariant = 'tonal', ...action }) =>
            desktopVariant === 'icon' ? (
              <IconButton key={action.label} variant="tonal" {...action} />
            ) : (
              <Button key={action.label} variant={desktopVariant} size="small" {...action} />
            ),
          )}
          {mainAction && <Button size="small" {...mainAction} />}
        </View>
      </View>
      {counts && <CountTiles counts={counts} background="page" />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingHorizontal: SPACING.xxl, paddingTop: SPACING.xl },
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, minHeight: 56 },
  titles: { flex: 1 },
  group: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  subtitle: { flexShrink: 1 },
});
