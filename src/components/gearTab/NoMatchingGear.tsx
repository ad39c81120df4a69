import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { GearSearch } from '@/hooks/useGearSearch';

export function NoMatchingGear({ search }: { search: GearSearch }): ReactElement {
  const { t } = useTranslation();
  const cause = search.filter === 'all' || search.query.trim() ? 'search' : search.filter;

  function resetSearch(): void {
    search.setQuery('');
    search.setFilter('all');
  }

  return (
    <EmptyState
      isSearchResult
      icon={cause === 'search' ? 'search-outline' : 'funnel-outline'}
      title={t(`gear.noMatch.${cause}.title`)}
      message={t(`gear.noMatch.${cause}.message`)}
    >
      <Button variant="tonal" label={t('gear.showAll')} onPress={resetSearch} />
    </EmptyState>
  );
}
