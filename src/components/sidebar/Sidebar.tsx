import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '@/components/ui/BrandMark';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAuthenticatedSession } from '@/contexts/SessionContext';
import { useStyles } from '@/hooks/useStyles';
import type { Theme } from '@/styles/theme';
import { CONTROL_HEIGHT, SPACING } from '@/styles/tokens/layout';

import { SidebarEventList } from './SidebarEventList';
import { SidebarLink } from './SidebarLink';

export function Sidebar({ currentEventId }: { currentEventId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { user } = useAuthenticatedSession();

  // Pushing gives another event a history entry, so the browser's Back returns to this screen.
  function openEvent(eventId: string): void {
    const createAction = eventId === currentEventId ? StackActions.popTo : StackActions.push;
    navigation.dispatch(createAction('Event', { eventId }));
  }

  // `navigate` would reuse an open editor of the current event, and drop its unsaved edits.
  function openNewEvent(): void {
    if (currentEventId) navigation.dispatch(StackActions.push('EventEditor'));
    else navigation.navigate('EventEditor');
  }

  return (
    <View
      role="navigation"
      style={[styles.sidebar, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <View style={styles.header}>
        <Touchable
          aria-label={t('events.allEvents')}
          onPress={() => navigation.dispatch(StackActions.popTo('Events'))}
          style={styles.brand}
        >
          <BrandMark size={30} />
          <Text variant="heading" color="headerText">
            {t('common.appName')}
          </Text>
        </Touchable>
        <Button variant="gold" icon="add" label={t('events.newEvent')} onPress={openNewEvent} />
      </View>
      <SidebarEventList currentEventId={currentEventId} onOpenEvent={openEvent} />
      <View style={styles.footer}>
        <SidebarLink
          icon="settings-outline"
          title={t('settings.title')}
          subtitle={user.email}
          subtitleLineCount={1}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    sidebar: {
      width: '20%',
      minWidth: 248,
      maxWidth: 280,
      borderRightWidth: 2,
      borderRightColor: colors.gold,
      backgroundColor: colors.header,
    },
    header: { gap: SPACING.xl, padding: SPACING.lg, paddingBottom: SPACING.xs },
    brand: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      minHeight: CONTROL_HEIGHT.small,
    },
    footer: { paddingVertical: SPACING.md },
  });
