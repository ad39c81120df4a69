import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Field } from '@/components/ui/Field';
import { Sheet } from '@/components/ui/Sheet/Sheet';
import { Text } from '@/components/ui/Text';
import type { Point } from '@/documents/labels/labelStocks';
import { MAX_OFFSET_MM } from '@/documents/printPreferences';
import type { PrintPreferencesState } from '@/hooks/usePrintPreferences';

import { Stepper } from './Stepper';

const OFFSET_STEP_MM = 0.5;

const AXES = [
  { axis: 'x', negative: 'left', positive: 'right' },
  { axis: 'y', negative: 'up', positive: 'down' },
] as const;

const DIRECTION_ICONS = {
  left: 'arrow-back',
  right: 'arrow-forward',
  up: 'arrow-up',
  down: 'arrow-down',
} as const;

interface OffsetSheetProps {
  preferencesState: PrintPreferencesState;
  onClose: () => void;
}

export function OffsetSheet({ preferencesState, onClose }: OffsetSheetProps): ReactElement {
  const { t } = useTranslation();
  const { offset } = preferencesState.preferences;
  const setOffset = (value: Point): void => preferencesState.updatePreferences({ offset: value });
  const footer = (
    <ButtonRow>
      <Button
        variant="outline"
        label={t('labels.offset.reset')}
        onPress={() => setOffset({ x: 0, y: 0 })}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </ButtonRow>
  );
  return (
    <Sheet title={t('labels.offset.title')} footer={footer} onClose={onClose}>
      <Text color="textSecondary">{t('labels.offset.instructions')}</Text>
      {AXES.map(({ axis, negative, positive }) => {
        const distance = Math.abs(offset[axis]);
        const direction = offset[axis] < 0 ? negative : positive;
        return (
          <Field key={axis} label={t(`labels.offset.${axis}`)}>
            <Stepper
              value={offset[axis]}
              valueText={
                distance > 0
                  ? t(`labels.offset.distance.${direction}`, { distance })
                  : t('labels.offset.zero')
              }
              min={-MAX_OFFSET_MM}
              max={MAX_OFFSET_MM}
              step={OFFSET_STEP_MM}
              decrementButton={{
                icon: DIRECTION_ICONS[negative],
                label: t(`labels.offset.move.${negative}`),
              }}
              incrementButton={{
                icon: DIRECTION_ICONS[positive],
                label: t(`labels.offset.move.${positive}`),
              }}
              onChange={(value) => setOffset({ ...offset, [axis]: value })}
            />
          </Field>
        );
      })}
    </Sheet>
  );
}
