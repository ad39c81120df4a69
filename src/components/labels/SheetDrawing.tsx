import { memo, type ReactElement } from 'react';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

import { DOCUMENT_FONT } from '@/documents/htmlDocument';
import { computeLabelLayout } from '@/documents/labels/labelLayout';
import { getCellCount, getCellOrigin, type LabelStock } from '@/documents/labels/labelStocks';
import { PAPER_SIZES } from '@/documents/paper';
import { lightColors } from '@/styles/tokens/colors';
import { MONOSPACE_FONT } from '@/styles/tokens/typography';
import type { Item } from '@/types/models';

interface SheetDrawingProps {
  stock: LabelStock;
  /** Indexed by cell: null for a used cell, and absent for one that stays free. */
  cells: readonly (Item | null)[];
}

const LabelDrawing = memo(function LabelDrawing({
  item,
  stock,
}: {
  item: Item;
  stock: LabelStock;
}): ReactElement {
  const { qrPath, qrTransform, textX, textAnchor, lines } = computeLabelLayout(item, stock);
  return (
    <>
      <Path d={qrPath} transform={qrTransform} />
      {lines.map(({ role, text, fontSize, baselineY }) => (
        <Text
          key={baselineY}
          x={textX}
          y={baselineY}
          textAnchor={textAnchor}
          fontSize={fontSize}
          fontFamily={role === 'name' ? DOCUMENT_FONT : MONOSPACE_FONT}
          fontWeight={role === 'serial' ? 'normal' : 'bold'}
        >
          {text}
        </Text>
      ))}
    </>
  );
});

function getCellTransform(stock: LabelStock, cellIndex: number): string {
  const { x, y } = getCellOrigin(stock, cellIndex);
  return `translate(${x} ${y})`;
}

/** Draws paper, so its colours are the same in both themes. Units are millimetres. */
export function SheetDrawing({ stock, cells }: SheetDrawingProps): ReactElement {
  const { widthMm, heightMm } = PAPER_SIZES[stock.paper];
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${widthMm} ${heightMm}`} aria-hidden>
      {Array.from({ length: getCellCount(stock) }, (_, cellIndex) => (
        <Rect
          key={cellIndex}
          transform={getCellTransform(stock, cellIndex)}
          width={stock.labelWidth}
          height={stock.labelHeight}
          rx={2}
          fill={cells[cellIndex] === null ? lightColors.border : 'none'}
          stroke={lightColors.inputBorder}
          strokeWidth={0.25}
          strokeOpacity={cells[cellIndex] ? 1 : 0.5}
        />
      ))}
      {cells.map(
        (item, cellIndex) =>
          item && (
            <G key={item.id} transform={getCellTransform(stock, cellIndex)}>
              <LabelDrawing item={item} stock={stock} />
            </G>
          ),
      )}
    </Svg>
  );
}
