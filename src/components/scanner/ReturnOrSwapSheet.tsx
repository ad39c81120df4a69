import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckInNoteSheet } from '@/components/loans/CheckInNoteSheet';
import { LendSheet } from '@/components/loans/LendSheet';
import { LoanItemHeader } from '@/components/loans/LoanItemHeader';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Pausable } from '@/components/ui/Pausable';
import { Sheet } from '@/components/ui/Sheet/Sheet';
import type { EventView } from '@/domain/eventView';
import { useAttendeeChoices } from '@/hooks/useAttendeeChoices';
import { useHandoverSheet } from '@/hooks/useHandoverSheet';
import type { Item } from '@/types/models';

import { QuickSwapGrid } from './QuickSwapGrid';

interface ReturnOrSwapSheetProps {
  view: EventView;
  item: Item;
  onClose: () => void;
}

export function ReturnOrSwapSheet({ view, item, onClose }: ReturnOrSwapSheetProps): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<'actions' | 'swap' | 'note'>('actions');
  const { shownView, isSubmitted, submitHandover } = useHandoverSheet(view, onClose);
  const shownItem = shownView.itemsById.get(item.id) ?? item;
  const choices = useAttendeeChoices(shownView, shownItem.holderId);

  if (step === 'note') return <CheckInNoteSheet view={view} item={item} onClose={onClose} />;
  // Another device can check the item in while this sheet is open.
  if (step === 'swap' || !shownItem.holderId) {
    return <LendSheet view={view} items={[item]} onClose={onClose} />;
  }
  return (
    <Pausable isPaused={isSubmitted}>
      <Sheet
        title={item.name}
        header={<LoanItemHeader view={shownView} item={shownItem} />}
        onClose={onClose}
      >
        <Button
          size="large"
          icon="arrow-down"
          label={t('loans.checkIn')}
          onPress={() => submitHandover(({ checkInItems }) => checkInItems([shownItem]))}
        />
        <ButtonRow>
          <Button
            variant="outline"
            size="large"
            icon="swap-horizontal"
            label={t('loans.swapTo')}
            onPress={() => setStep('swap')}
          />
          <Button
            variant="outline"
            size="large"
            icon="chatbox-ellipses-outline"
            label={t('scanner.addNote')}
            onPress={() => setStep('note')}
          />
        </ButtonRow>
        <QuickSwapGrid
          choices={choices}
          onPick={(choice) => submitHandover(({ lendItems }) => lendItems([shownItem], choice))}
        />
      </Sheet>
    </Pausable>
  );
}
