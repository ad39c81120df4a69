import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow, type RowPosition } from './ListRow';
import { Text } from './Text';

interface SettingRowProps extends RowPosition {
  title: string;
  value: string;
  onPress: () => void;
}

export function SettingRow({ value, ...rowProps }: SettingRowProps): ReactElement {
  return (
    <ListRow
      hasChevron
      trailing={
        <Text variant="detail" color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '55%' },
});
