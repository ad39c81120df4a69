import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { SearchField } from '@/components/ui/SearchField';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/hooks/useLayout';
import { CONTROL_HEIGHT, SPACING } from '@/styles/tokens/layout';

interface AttendeeSearchBarProps {
  query: string;
  onQueryChange: (query: string) => void;
  onSubmit: () => void;
  onAdd: () => void;
}

export const AttendeeSearchBar = memo(function AttendeeSearchBar({
  query,
  onQueryChange,
  onSubmit,
  onAdd,
}: AttendeeSearchBarProps): ReactElement {
  const { t } = useTranslation();
  const { isComputer } = useLayout();
  return (
    <View style={styles.bar}>
      <View style={styles.search}>
        <SearchField
          size="large"
          placeholder={t('loans.picker.search')}
          // The query becomes the name of a new attendee.
          autoCapitalize="words"
          autoFocus={isComputer}
          blurOnSubmit={false}
          value={query}
          onChangeText={onQueryChange}
          onSubmitEditing={onSubmit}
        />
      </View>
      <Touchable aria-label={t('loans.picker.addPerson')} onPress={onAdd}>
        <IconTile icon="person-add-outline" size={CONTROL_HEIGHT.large} />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  search: { flex: 1 },
});
