import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { SPACING } from '@/styles/tokens/layout';

/** Form fields in equal columns on a wide screen, and stacked on a phone. */
export function FieldRow({ children }: PropsWithChildren): ReactElement {
  const { isWide } = useLayout();
  return (
    <View style={[styles.fields, isWide && styles.row]}>
      {Children.map(children, (child) =>
        child ? <View style={isWide && styles.column}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
