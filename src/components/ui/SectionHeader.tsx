import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/styles/tokens/layout';

import { Button } from './Button';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
  /** Omits the space above, for the first section of a screen. */
  isFirst?: boolean;
}

export function SectionHeader({ title, action, isFirst }: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.row, !action && styles.padded, isFirst && styles.first]}>
      <Text role="heading" variant="overline" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="link" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingTop: SPACING.sm },
  padded: { paddingTop: SPACING.xl, paddingBottom: SPACING.md },
  first: { paddingTop: 0 },
  title: { flex: 1 },
});
