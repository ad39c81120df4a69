import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/styles/tokens/layout';

interface SidebarLinkProps {
  title: string;
  subtitle: string | null;
  subtitleLineCount?: number;
  icon?: IconName;
  isCurrent?: boolean;
  onPress: () => void;
}

export function SidebarLink({
  title,
  subtitle,
  subtitleLineCount = 2,
  icon,
  isCurrent = false,
  onPress,
}: SidebarLinkProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-current={isCurrent ? 'page' : undefined}
      feedback="headerBackground"
      onPress={onPress}
      style={[styles.link, isCurrent && styles.current]}
    >
      {icon && <Icon name={icon} color="headerText" />}
      <View style={styles.titles}>
        <Text variant="bodyStrong" color="headerText" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="headerSubtitle" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    link: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      minHeight: CONTROL_HEIGHT.small,
      marginHorizontal: SPACING.lg,
      marginVertical: 2,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.button,
    },
    current: { backgroundColor: colors.headerTile },
    titles: { flex: 1 },
  });
