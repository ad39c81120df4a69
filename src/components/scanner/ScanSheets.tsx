import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Sheet } from '@/components/ui/Sheet/Sheet';

import { CodeEntryForm } from './CodeEntryForm';
import { ConfirmSwapSheet } from './ConfirmSwapSheet';
import { HandoverSheets, type HandoverSheetsProps } from './HandoverSheets';
import { OtherEventSheet } from './OtherEventSheet';

/** Renders the sheet of the session's open prompt. */
export function ScanSheets(sheetsProps: HandoverSheetsProps): ReactElement {
  return (
    <>
      <HandoverSheets {...sheetsProps} />
      <OtherPromptSheet {...sheetsProps} />
    </>
  );
}

function OtherPromptSheet({ view, session }: HandoverSheetsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { prompt, submitLabelCode, closePrompt } = session;
  const sheetProps = { view, onClose: closePrompt };
  if (!prompt) return null;

  switch (prompt.kind) {
    case 'pick_borrower':
    case 'return_or_swap':
      return null;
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
