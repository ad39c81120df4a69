import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { getRowPosition } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SplitList } from '@/components/ui/SplitList';
import { TextField } from '@/components/ui/TextField';
import { useLayout } from '@/hooks/useLayout';
import type { PastedNames } from '@/hooks/usePastedNames';

import { PastedNameRow } from './PastedNameRow';

const INPUT_HEIGHTS = { phone: 140, wide: 400 };

export function PastedNamesForm({ pastedNames }: { pastedNames: PastedNames }): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { text, setText, textError, rows, selectedRows, toggleRow } = pastedNames;
  const selectedKeys = new Set(selectedRows.map((row) => row.key));
  const listTitle =
    rows.length > 0
      ? t('people.paste.summary', { selectedCount: selectedRows.length, totalCount: rows.length })
      : t('people.paste.preview');

  const textField = (
    <View style={isWide && styles.alignedField}>
      <TextField
        label={t('people.paste.label')}
        placeholder={t('people.paste.placeholder')}
        hint={t('people.paste.hint')}
        error={textError}
        multiline
        height={isWide ? INPUT_HEIGHTS.wide : INPUT_HEIGHTS.phone}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
    </View>
  );

  return (
    <SplitList
      aside={textField}
      listHeader={<SectionHeader title={listTitle} isFirst={isWide} />}
      data={rows}
      keyExtractor={(row) => row.key}
      ListEmptyComponent={
        <EmptyState
          icon="clipboard-outline"
          title={t('people.paste.emptyTitle')}
          message={t('people.paste.emptyMessage')}
          isFirstUse
        />
      }
      renderItem={({ item: row, index }) => (
        <PastedNameRow
          row={row}
          isSelected={selectedKeys.has(row.key)}
          onToggle={toggleRow}
          {...getRowPosition(index, rows.length)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  // A field's label is 2 points shorter than the section header beside it.
  alignedField: { paddingTop: 2 },
});
