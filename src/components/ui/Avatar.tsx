import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import { RADIUS } from '@/styles/tokens/layout';
import { getInitials } from '@/utils/text';

import { Text } from './Text';

export const Avatar = memo(function Avatar({ name }: { name: string }): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.circle}>
      <Text variant="bodyStrong" color="primary" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    circle: {
      width: 44,
      height: 44,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.primaryTint,
    },
  });
