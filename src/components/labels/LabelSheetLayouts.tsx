import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import { ItemSelectionList } from '@/components/items/ItemSelectionList';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SettingRow } from '@/components/ui/SettingRow';
import type { PrintPreferencesState } from '@/hooks/usePrintPreferences';
import type { Selection } from '@/hooks/useSelection';
import { CONTENT_WIDTH, SPACING } from '@/styles/tokens/layout';
import type { Item } from '@/types/models';

import { LabelSizeControl } from './LabelSizeControl';
import { PaperRow } from './PaperRow';
import { PositionRows } from './PositionRows';
import { SheetPreview } from './SheetPreview';

interface LayoutProps {
  items: readonly Item[];
  selectedItems: readonly Item[];
  preferencesState: PrintPreferencesState;
  onPaperPress: () => void;
  onOffsetPress: () => void;
}

export function NarrowLabelSheetLayout({
  items,
  selectedItems,
  preferencesState,
  onPaperPress,
  onOffsetPress,
  onChooseItems,
}: LayoutProps & { onChooseItems: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <LabelSizeControl preferencesState={preferencesState} />
      <View>
        <SettingRow
          isFirst
          title={t('labels.items')}
          value={t('common.itemSelection.selectedCount', {
            selectedCount: selectedItems.length,
            totalCount: items.length,
          })}
          onPress={onChooseItems}
        />
        <PaperRow isLast stock={preferencesState.stock} onPress={onPaperPress} />
      </View>
      <SheetPreview items={selectedItems} preferencesState={preferencesState} />
      <PositionRows isFirst preferencesState={preferencesState} onOffsetPress={onOffsetPress} />
    </ScrollContent>
  );
}

export function WideLabelSheetLayout({
  items,
  selectedItems,
  preferencesState,
  onPaperPress,
  onOffsetPress,
  selection,
}: LayoutProps & { selection: Selection }): ReactElement {
  const [previewSize, setPreviewSize] = useState<LayoutRectangle>();
  return (
    <View style={styles.columns}>
      <View style={styles.column}>
        <ItemSelectionList items={items} selection={selection}>
          <View style={styles.settings}>
            <LabelSizeControl preferencesState={preferencesState} />
            <View>
              <PaperRow isFirst stock={preferencesState.stock} onPress={onPaperPress} />
              <PositionRows preferencesState={preferencesState} onOffsetPress={onOffsetPress} />
            </View>
          </View>
        </ItemSelectionList>
      </View>
      <View style={styles.column} onLayout={(event) => setPreviewSize(event.nativeEvent.layout)}>
        {previewSize && (
          <ScrollContent>
            <SheetPreview
              items={selectedItems}
              preferencesState={preferencesState}
              availableSize={previewSize}
            />
          </ScrollContent>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: CONTENT_WIDTH.wide,
  },
  column: { flex: 1 },
  settings: { gap: SPACING.lg, marginBottom: SPACING.md },
});
