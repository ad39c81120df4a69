import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { getCellCount, getCellOrigin, type LabelStock } from '@/documents/labels/labelStocks';
import { lightColors } from '@/styles/tokens/colors';

interface StartCellTargetsProps {
  stock: LabelStock;
  pixelsPerMm: number;
  startCellIndex: number;
  onChange: (startCellIndex: number) => void;
}

/** One target over each cell of the preview. Keyboard users set the same value with the stepper. */
export function StartCellTargets({
  stock,
  pixelsPerMm,
  startCellIndex,
  onChange,
}: StartCellTargetsProps): ReactElement {
  const { t } = useTranslation();
  const size = { width: stock.labelWidth * pixelsPerMm, height: stock.labelHeight * pixelsPerMm };
  return (
    <View
      role="radiogroup"
      aria-label={t('labels.startCell.title')}
      style={StyleSheet.absoluteFill}
    >
      {Array.from({ length: getCellCount(stock) }, (_, cellIndex) => {
        const { x, y } = getCellOrigin(stock, cellIndex);
        const isSelected = cellIndex === startCellIndex;
        return (
          <Pressable
            key={cellIndex}
            role="radio"
            aria-checked={isSelected}
            aria-label={t('labels.startCell.select', { cellNumber: cellIndex + 1 })}
            tabIndex={-1}
            onPress={() => onChange(cellIndex)}
            style={({ hovered, pressed }) => [
              styles.cell,
              { left: x * pixelsPerMm, top: y * pixelsPerMm, ...size },
              (isSelected || hovered || pressed) && styles.outlined,
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { position: 'absolute', borderRadius: 4 },
  outlined: { borderWidth: 2, borderColor: lightColors.gold },
});
