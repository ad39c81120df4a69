import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PastedNamesForm } from '@/components/attendees/PastedNamesForm';
import { EventFormScreen } from '@/components/events/EventFormScreen';
import { EventLoader } from '@/components/events/EventLoader';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import type { EventView } from '@/domain/eventView';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCommands } from '@/hooks/useCommands';
import { usePastedNames } from '@/hooks/usePastedNames';
import { showToast } from '@/platform/feedback';
import type { ScreenProps } from '@/types/navigation';

export function PasteNamesScreen({ route }: ScreenProps<'PasteNames'>): ReactElement {
  const { t } = useTranslation();
  return (
    <EventLoader eventId={route.params.eventId} title={t('people.paste.title')}>
      {(view) => <PasteNamesContent view={view} />}
    </EventLoader>
  );
}

function PasteNamesContent({ view }: { view: EventView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { addAttendees } = useCommands();
  const pastedNames = usePastedNames(view.attendees);
  const { text, setText, rows, selectedRows } = pastedNames;
  const count = selectedRows.length;

  const { runAction, isRunning, errorMessage } = useAsyncAction(async () => {
    await addAttendees(view.event.id, selectedRows);
    showToast({ tone: 'success', title: t('common.added.attendees', { count }) });
    // Rows with an error stay in the field, so that they can still be corrected.
    const invalidRows = rows.filter((row) => row.error);
    setText(invalidRows.map(({ name, contact }) => `${name}\t${contact}`.trim()).join('\n'));
    if (invalidRows.length === 0) navigation.goBack();
  });

  return (
    <EventFormScreen
      view={view}
      title={t('people.paste.title')}
      contentWidth="wide"
      errorMessage={errorMessage}
      mainAction={{
        icon: 'person-add-outline',
        label: t('people.paste.confirm', { count }),
        disabled: count === 0,
        isLoading: isRunning,
        onPress: runAction,
      }}
    >
      <PastedNamesForm pastedNames={pastedNames} />
      <DiscardGuard hasUnsavedEdits={text.trim() !== ''} />
    </EventFormScreen>
  );
}
