import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow, type RowPosition } from '@/components/ui/ListRow';

/** The width of an `IconTile`, so that titles align with those of rows that have one. */
const ICON_COLUMN_WIDTH = 44;

interface SettingsLinkProps extends RowPosition {
  icon: IconName;
  title: string;
  onPress: () => void;
}

export function SettingsLink({ icon, ...rowProps }: SettingsLinkProps): ReactElement {
  const leading = (
    <View style={styles.icon}>
      <Icon name={icon} size={22} color="primary" />
    </View>
  );
  return <ListRow hasChevron aria-label={rowProps.title} leading={leading} {...rowProps} />;
}

const styles = StyleSheet.create({
  icon: { width: ICON_COLUMN_WIDTH, alignItems: 'center' },
});
