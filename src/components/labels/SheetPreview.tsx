import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { splitIntoSheets } from '@/documents/labels/labelStocks';
import { PAPER_SIZES } from '@/documents/paper';
import type { PrintPreferencesState } from '@/hooks/usePrintPreferences';
import { PAPER_COLOR } from '@/styles/tokens/colors';
import { SHADOWS, SPACING } from '@/styles/tokens/layout';
import type { Item } from '@/types/models';

import { SheetDrawing } from './SheetDrawing';
import { StartCellTargets } from './StartCellTargets';
import { Stepper } from './Stepper';

/** At this width, the smallest label of any stock is a 44-point target. */
const MIN_PAPER_WIDTH = 276;
/** The height of the pager and the hints under the paper, with the padding around them. */
const CAPTION_HEIGHT = 150;

interface SheetPreviewProps {
  items: readonly Item[];
  preferencesState: PrintPreferencesState;
  /** The area that the preview may grow to fill. */
  availableSize?: { width: number; height: number };
}

export function SheetPreview({
  items,
  preferencesState: { preferences, stock, updatePreferences },
  availableSize = { width: 0, height: 0 },
}: SheetPreviewProps): ReactElement {
  const { t } = useTranslation();
  const [requestedSheetIndex, setRequestedSheetIndex] = useState(0);
  const sheets = splitIntoSheets(items, stock, preferences.startCellIndex);
  const sheetIndex = requestedSheetIndex < sheets.length ? requestedSheetIndex : 0;

  const { widthMm, heightMm } = PAPER_SIZES[stock.paper];
  const fittedWidth = Math.min(
    availableSize.width - 2 * SPACING.xxl,
    ((availableSize.height - CAPTION_HEIGHT) * widthMm) / heightMm,
  );
  const width = Math.max(MIN_PAPER_WIDTH, fittedWidth);

  return (
    <View style={styles.preview}>
      <View style={[styles.paper, { width, height: (width * heightMm) / widthMm }]}>
        <SheetDrawing stock={stock} cells={sheets[sheetIndex] ?? []} />
        {sheetIndex === 0 && (
          <StartCellTargets
            stock={stock}
            pixelsPerMm={width / widthMm}
            startCellIndex={preferences.startCellIndex}
            onChange={(startCellIndex) => updatePreferences({ startCellIndex })}
          />
        )}
      </View>
      {sheets.length > 1 && (
        <View style={{ width }}>
          <Stepper
            value={sheetIndex}
            valueText={t('labels.preview.sheetNumber', {
              sheetNumber: sheetIndex + 1,
              sheetCount: sheets.length,
            })}
            min={0}
            max={sheets.length - 1}
            decrementButton={{ icon: 'chevron-back', label: t('labels.preview.previous') }}
            incrementButton={{ icon: 'chevron-forward', label: t('labels.preview.next') }}
            onChange={setRequestedSheetIndex}
          />
        </View>
      )}
      <Text variant="detail" color="textSecondary" align="center">
        {`${t('labels.startCell.hint')}\n${t('labels.preview.printHint')}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: SPACING.md },
  paper: { borderRadius: 2, backgroundColor: PAPER_COLOR, boxShadow: SHADOWS.paper },
});
