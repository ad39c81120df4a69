import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/styles/tokens/layout';

/** The notes of one holding period, such as damage found at check-in. */
export function LoanNotes({ notes }: { notes: readonly string[] }): ReactElement | null {
  if (notes.length === 0) return null;
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon name="chatbox-ellipses-outline" size={16} color="warning" />
      </View>
      <Text variant="detail" color="warning" style={styles.text}>
        {notes.join('\n')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs, marginTop: SPACING.xs },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
