import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AttendeePickerSheet } from '@/components/loans/AttendeePickerSheet';
import { SheetBackdropContext } from '@/contexts/SheetBackdropContext';
import type { EventView } from '@/domain/eventView';
import { useCameraAccess } from '@/hooks/useCameraAccess';
import { useLayout } from '@/hooks/useLayout';
import { useScannerMode } from '@/hooks/useScannerMode';
import { useScanSession } from '@/hooks/useScanSession';

import { FullScreenScanner } from './FullScreenScanner';
import { PageScanner } from './PageScanner';
import { ScanSheets } from './ScanSheets';

export function Scanner({ view }: { view: EventView }): ReactElement {
  const { t } = useTranslation();
  const { isDesktop } = useLayout();
  const camera = useCameraAccess();
  const modeState = useScannerMode(view);
  const { mode, borrower, isPickingBorrower } = modeState;
  const session = useScanSession(view, { mode, borrower, isPaused: isPickingBorrower });
  const isFullScreen = !isDesktop && !camera.problem;
  const Layout = isFullScreen ? FullScreenScanner : PageScanner;

  return (
    <SheetBackdropContext value={isFullScreen ? 'cameraBackdrop' : 'backdrop'}>
      <Layout view={view} camera={camera} session={session} modeState={modeState} />
      <ScanSheets
        view={view}
        session={session}
        shouldPrerender={isFullScreen && mode === 'standard'}
      />
      {isPickingBorrower && (
        <AttendeePickerSheet
          view={view}
          title={t('scanner.quickLend.pickTitle')}
          addLabel={t('scanner.quickLend.addAndStart')}
          onPick={modeState.selectBorrower}
          onClose={modeState.closeBorrowerPicker}
        />
      )}
    </SheetBackdropContext>
  );
}
