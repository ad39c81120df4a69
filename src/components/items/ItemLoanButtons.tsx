import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CheckInNoteSheet } from '@/components/loans/CheckInNoteSheet';
import { LendSheet } from '@/components/loans/LendSheet';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { EventView } from '@/domain/eventView';
import { useLoanActions } from '@/hooks/useLoanActions';
import { useLoanGate } from '@/hooks/useLoanGate';
import { SPACING } from '@/styles/tokens/layout';
import type { Item } from '@/types/models';
import { isHandlingSecondTap } from '@/utils/doubleTap';

type SheetName = 'lend' | 'note';

export function ItemLoanButtons({ view, item }: { view: EventView; item: Item }): ReactElement {
  const { t } = useTranslation();
  const { checkInItems } = useLoanActions(view);
  const requireEntitlement = useLoanGate();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const closeSheet = (): void => setSheetName(null);

  function openSheet(name: SheetName): void {
    if (!isHandlingSecondTap() && requireEntitlement()) setSheetName(name);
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
      {sheetName === 'lend' && <LendSheet view={view} items={[item]} onClose={closeSheet} />}
      {sheetName === 'note' && <CheckInNoteSheet view={view} item={item} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  noteButton: { marginVertical: -SPACING.xs },
});
