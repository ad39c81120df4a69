import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { EventView } from '@/domain/eventView';
import { useLoanActions } from '@/hooks/useLoanActions';
import { useLoanGate } from '@/hooks/useLoanGate';
import { SPACING } from '@/styles/tokens/layout';
import type { Item } from '@/types/models';
import { isHandlingSecondTap } from '@/utils/doubleTap';

export type LoanSheetName = 'lend' | 'note';

interface ItemLoanButtonsProps {
  view: EventView;
  item: Item;
  onOpenSheet: (sheetName: LoanSheetName) => void;
}

export function ItemLoanButtons({ view, item, onOpenSheet }: ItemLoanButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { checkInItems } = useLoanActions(view);
  const requireEntitlement = useLoanGate();

  function openSheet(name: LoanSheetName): void {
    if (!isHandlingSecondTap() && requireEntitlement()) onOpenSheet(name);
  }

  return (
    <>
      {item.state === 'available' ? (
        <Button icon="arrow-up" label={t('loans.checkOut')} onPress={() => openSheet('lend')} />
      ) : (
        <>
          <ButtonRow>
            <Button
              variant="outline"
              icon="swap-horizontal"
              label={t('loans.swap')}
              onPress={() => openSheet('lend')}
            />
            <Button
              icon="arrow-down"
              label={t('loans.checkIn')}
              onPress={() => checkInItems([item])}
            />
          </ButtonRow>
          <Button
            variant="link"
            icon="chatbox-ellipses-outline"
            label={t('loans.note.title')}
            onPress={() => openSheet('note')}
            style={styles.noteButton}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  noteButton: { marginVertical: -SPACING.xs },
});
