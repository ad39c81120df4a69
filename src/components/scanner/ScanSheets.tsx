import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LendSheet } from '@/components/loans/LendSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Sheet } from '@/components/ui/Sheet/Sheet';
import type { EventView } from '@/domain/eventView';
import type { ScanSession } from '@/hooks/useScanSession';

import { CodeEntryForm } from './CodeEntryForm';
import { ConfirmSwapSheet } from './ConfirmSwapSheet';
import { OtherEventSheet } from './OtherEventSheet';
import { ReturnOrSwapSheet } from './ReturnOrSwapSheet';

interface ScanSheetsProps {
  view: EventView;
  session: ScanSession;
}

/** Renders the sheet of the session's open prompt. */
export function ScanSheets({ view, session }: ScanSheetsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { prompt, submitLabelCode, closePrompt } = session;
  const sheetProps = { view, onClose: closePrompt };
  if (!prompt) return null;

  switch (prompt.kind) {
    case 'pick_borrower':
      return <LendSheet items={[prompt.item]} {...sheetProps} />;
    case 'return_or_swap':
      return <ReturnOrSwapSheet item={prompt.item} {...sheetProps} />;
    case 'confirm_swap':
      return <ConfirmSwapSheet item={prompt.item} borrower={prompt.borrower} {...sheetProps} />;
    case 'other_event':
      return <OtherEventSheet item={prompt.item} onAdded={submitLabelCode} {...sheetProps} />;
    case 'unknown_code':
      return (
        <ConfirmSheet
          title={t('scanner.unknownCode.title')}
          message={t('scanner.unknownCode.message', { labelCode: prompt.labelCode })}
          confirmLabel={t('scanner.unknownCode.confirm')}
          buttonSize="large"
          onConfirm={() => {
            closePrompt();
            navigation.navigate('ItemEditor', {
              eventId: view.event.id,
              labelCode: prompt.labelCode,
            });
          }}
          onClose={closePrompt}
        />
      );
    case 'enter_code':
      return (
        <Sheet title={t('scanner.codeEntry.title')} onClose={closePrompt}>
          <CodeEntryForm isPrimary onSubmit={submitLabelCode} />
        </Sheet>
      );
  }
}
