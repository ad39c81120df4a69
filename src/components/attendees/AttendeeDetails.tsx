import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getSyncFlags } from '@/components/sync/SyncChips';
import { getRowPosition } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SplitList } from '@/components/ui/SplitList';
import { type EarlierLoan, getAttendeeLoans, type HeldItem } from '@/domain/attendeeLoans';
import { getAttendeeDisplayName, getItemDisplayName } from '@/domain/displayNames';
import type { EventView } from '@/domain/eventView';
import { useLayout } from '@/hooks/useLayout';
import { useNow } from '@/hooks/useNow';
import { useRefusedIds } from '@/hooks/useRefusedIds';
import { SPACING } from '@/styles/tokens/layout';
import type { Attendee } from '@/types/models';

import { AttendeeSummary } from './AttendeeSummary';
import { EarlierLoanRow } from './EarlierLoanRow';
import { HeldItemCard, type HolderActions } from './HeldItemCard';
import { HoldingsHeader } from './HoldingsHeader';

interface AttendeeDetailsProps {
  view: EventView;
  attendee: Attendee;
  /** Omitted in a closed event. */
  actions?: HolderActions;
  editControls: ReactNode;
}

/** The Person screen's body: their details, the items that they hold and their earlier loans. */
export function AttendeeDetails({
  view,
  attendee,
  actions,
  editControls,
}: AttendeeDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const nowMs = useNow();
  const refusedIds = useRefusedIds();
  const loans = useMemo(() => getAttendeeLoans(view, attendee.id), [view, attendee.id]);
  const rows = useMemo(() => [...loans.heldItems, ...loans.earlierLoans], [loans]);

  function renderHeldItem({ item, heldSince }: HeldItem): ReactElement {
    return (
      <HeldItemCard
        item={item}
        heldSince={heldSince}
        displayName={getItemDisplayName(view, item.id)}
        nowMs={nowMs}
        {...getSyncFlags(view, item.id, refusedIds)}
        actions={actions}
      />
    );
  }

  function renderEarlierLoan({ item, period }: EarlierLoan, index: number): ReactElement {
    return (
      <View style={index === 0 && styles.section}>
        {index === 0 && <SectionHeader title={t('person.earlier')} isFirst />}
        <EarlierLoanRow
          item={item}
          period={period}
          displayName={getItemDisplayName(view, item.id)}
          nextHolderName={getAttendeeDisplayName(view, period.nextHolderId)}
          nowMs={nowMs}
          {...getRowPosition(index, loans.earlierLoans.length)}
        />
      </View>
    );
  }

  return (
    <SplitList
      aside={
        <>
          {isWide && <SectionHeader title={t('item.details')} isFirst />}
          <AttendeeSummary
            attendee={attendee}
            loanCount={rows.length}
            {...getSyncFlags(view, attendee.id, refusedIds)}
          />
        </>
      }
      asideFooter={editControls}
      listHeader={<HoldingsHeader loans={loans} actions={actions} />}
      data={rows}
      keyExtractor={(row) => ('period' in row ? row.period.startEntryId : row.item.id)}
      getItemType={(row) => ('period' in row ? 'earlier' : 'held')}
      renderItem={({ item: row, index }) =>
        'period' in row
          ? renderEarlierLoan(row, index - loans.heldItems.length)
          : renderHeldItem(row)
      }
    />
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: SPACING.md },
});
