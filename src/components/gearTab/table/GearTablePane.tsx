import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConflictBanner } from '@/components/sync/ConflictBanner';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingButton';
import { SearchField } from '@/components/ui/SearchField';
import { useScreenLayout } from '@/contexts/ScreenLayoutContext';
import type { EventView } from '@/domain/eventView';
import type { GearSearch } from '@/hooks/useGearSearch';
import { useLayout } from '@/hooks/useLayout';
import { SPACING } from '@/styles/tokens/layout';

import { GearButtons } from '../GearButtons';
import { GearFilterChips } from '../GearFilterChips';
import { GearTable } from './GearTable';

interface GearTablePaneProps {
  view: EventView;
  search: GearSearch;
}

/** The Gear tab of a tablet or desktop: a fixed toolbar above the scrolling table. */
export function GearTablePane({ view, search }: GearTablePaneProps): ReactElement {
  const { t } = useTranslation();
  const { gutter, isDesktop } = useLayout();
  const { bottomInset } = useScreenLayout();
  const isEditable = view.event.status === 'active';
  const paddingBottom = bottomInset + (isDesktop ? SPACING.xl : FLOATING_BUTTON_CLEARANCE);
  const buttons = <GearButtons eventId={view.event.id} isEditable={isEditable} />;

  return (
    <View style={[styles.pane, { paddingHorizontal: gutter, paddingBottom }]}>
      <ConflictBanner view={view} />
      {!isDesktop && buttons}
      <View style={styles.toolbar}>
        <View style={styles.search}>
          <SearchField
            placeholder={isDesktop ? t('gear.shortSearch') : t('gear.search')}
            value={search.query}
            onChangeText={search.setQuery}
          />
        </View>
        <GearFilterChips value={search.filter} onChange={search.setFilter} />
        {isDesktop && isEditable && buttons}
      </View>
      <GearTable view={view} search={search} />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: SPACING.md, paddingTop: SPACING.lg },
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  search: { flexGrow: 1, flexBasis: 140 },
});
