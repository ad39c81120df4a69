import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import type { Event } from '@/types/models';

import { PeopleButtons } from './PeopleButtons';

export function NoPeople({ event }: { event: Event }): ReactElement {
  const { t } = useTranslation();
  const isActive = event.status === 'active';
  const textKey = isActive ? 'empty' : 'emptyClosed';
  return (
    <EmptyState
      isFirstUse={isActive}
      icon="people-outline"
      title={t(`event.people.${textKey}.title`)}
      message={t(`event.people.${textKey}.message`)}
    >
      {isActive && <PeopleButtons eventId={event.id} isFirstUse />}
    </EmptyState>
  );
}
