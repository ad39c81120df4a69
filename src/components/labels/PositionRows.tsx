import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { SettingRow } from '@/components/ui/SettingRow';
import { getCellCount } from '@/documents/labels/labelStocks';
import type { PrintPreferencesState } from '@/hooks/usePrintPreferences';

import { Stepper } from './Stepper';

interface PositionRowsProps {
  preferencesState: PrintPreferencesState;
  isFirst?: boolean;
  onOffsetPress: () => void;
}

/** The start cell and the printer offset. */
export function PositionRows({
  preferencesState: { preferences, stock, updatePreferences },
  isFirst,
  onOffsetPress,
}: PositionRowsProps): ReactElement {
  const { t } = useTranslation();
  const { startCellIndex, offset } = preferences;
  return (
    <View>
      <ListRow
        isCompact
        isFirst={isFirst}
        title={t('labels.startCell.title')}
        trailing={
          <Stepper
            value={startCellIndex}
            valueText={String(startCellIndex + 1)}
            min={0}
            max={getCellCount(stock) - 1}
            decrementButton={{ icon: 'remove', label: t('labels.startCell.decrement') }}
            incrementButton={{ icon: 'add', label: t('labels.startCell.increment') }}
            onChange={(value) => updatePreferences({ startCellIndex: value })}
          />
        }
      />
      <SettingRow
        isLast
        title={t('labels.offset.title')}
        value={t(offset.x || offset.y ? 'labels.offset.adjusted' : 'labels.offset.none')}
        onPress={onOffsetPress}
      />
    </View>
  );
}
