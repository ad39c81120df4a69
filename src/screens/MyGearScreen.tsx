import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventFormScreen } from '@/components/events/EventFormScreen';
import { EventLoader } from '@/components/events/EventLoader';
import { MyGearFallback } from '@/components/myGear/MyGearFallback';
import { MyGearList } from '@/components/myGear/MyGearList';
import type { MainAction } from '@/components/ui/Header/types';
import type { EventView } from '@/domain/eventView';
import { buildReusedItem } from '@/domain/labelReuse';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCommands } from '@/hooks/useCommands';
import { useMyGear } from '@/hooks/useMyGear';
import { showToast } from '@/platform/feedback';
import type { ScreenProps } from '@/types/navigation';

export function MyGearScreen({ route }: ScreenProps<'MyGear'>): ReactElement {
  const { t } = useTranslation();
  return (
    <EventLoader eventId={route.params.eventId} title={t('myGear.title')}>
      {(view) => <MyGearContent view={view} />}
    </EventLoader>
  );
}

function MyGearContent({ view }: { view: EventView }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { addItems } = useCommands();
  const myGear = useMyGear(view);
  const count = myGear.selectedItems.length;

  const { runAction, isRunning, errorMessage } = useAsyncAction(async () => {
    await addItems(view.event.id, myGear.selectedItems.map(buildReusedItem));
    showToast({
      tone: 'success',
      title: t('common.added.items', { count }),
      detail: t('myGear.labelsKept'),
    });
    navigation.goBack();
  });

  const addAction: MainAction = {
    icon: 'add',
    label: t('myGear.addItems', { count }),
    disabled: count === 0,
    isLoading: isRunning,
    onPress: runAction,
  };

  return (
    <EventFormScreen
      view={view}
      title={t('myGear.title')}
      errorMessage={errorMessage}
      mainAction={myGear.items.length > 0 ? addAction : undefined}
    >
      {myGear.status === 'ready' ? (
        <MyGearList myGear={myGear} />
      ) : (
        <MyGearFallback eventId={view.event.id} status={myGear.status} />
      )}
    </EventFormScreen>
  );
}
