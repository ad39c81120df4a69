import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CardGrid, CardGridCell } from '@/components/ui/CardGrid';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { type EventListRow, getEventListRowKey } from '@/domain/eventList';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLayout } from '@/hooks/useLayout';
import { useRefusedIds } from '@/hooks/useRefusedIds';
import { useSyncControls } from '@/hooks/useSyncControls';
import { SPACING } from '@/styles/tokens/layout';

import { EventCard } from './EventCard';

interface EventListProps {
  rows: readonly EventListRow[];
  onCreateEvent: () => void;
}

export function EventList({ rows, onCreateEvent }: EventListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const refusedIds = useRefusedIds();
  const refresh = useAsyncAction(useSyncControls().syncNow);
  const columnCount = useLayout().isWide ? 2 : 1;

  const emptyState = (
    <CardGridCell>
      <EmptyState
        isFirstUse
        icon="calendar-outline"
        title={t('events.empty.title')}
        message={t('events.empty.message')}
      >
        <Button icon="add" label={t('events.newEvent')} onPress={onCreateEvent} />
      </EmptyState>
    </CardGridCell>
  );

  return (
    <CardGrid
      data={rows}
      keyExtractor={getEventListRowKey}
      getItemType={(row) => typeof row}
      numColumns={columnCount}
      overrideItemLayout={(layout, row) => {
        layout.span = typeof row === 'string' ? columnCount : 1;
      }}
      refreshControl={
        <RefreshControl
          refreshing={refresh.isRunning}
          onRefresh={refresh.runAction}
          tintColor={colors.textSecondary}
        />
      }
      ListEmptyComponent={emptyState}
      renderItem={({ item: row, index }) => (
        <CardGridCell>
          {typeof row === 'string' ? (
            <Text
              role="heading"
              variant="overline"
              color="textSecondary"
              style={index > 0 && styles.laterHeading}
            >
              {t(`events.section.${row}`)}
            </Text>
          ) : (
            <EventCard event={row} isRefused={refusedIds.has(row.id)} />
          )}
        </CardGridCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  laterHeading: { marginTop: SPACING.md },
});
