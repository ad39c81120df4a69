import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ScannableEventLoader } from '@/components/scanner/ScannableEventLoader';
import { Scanner } from '@/components/scanner/Scanner';
import type { ScreenProps } from '@/types/navigation';

export function ScannerScreen({ route }: ScreenProps<'Scanner'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ScannableEventLoader eventId={route.params.eventId} title={t('scanner.title')}>
      {(view) => <Scanner view={view} />}
    </ScannableEventLoader>
  );
}
