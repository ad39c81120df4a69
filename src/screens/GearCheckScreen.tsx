import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GearCheck } from '@/components/gearCheck/GearCheck';
import { ScannableEventLoader } from '@/components/scanner/ScannableEventLoader';
import type { ScreenProps } from '@/types/navigation';

export function GearCheckScreen({ route }: ScreenProps<'GearCheck'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ScannableEventLoader eventId={route.params.eventId} title={t('gearCheck.title')}>
      {(view) => <GearCheck key={view.event.id} view={view} />}
    </ScannableEventLoader>
  );
}
