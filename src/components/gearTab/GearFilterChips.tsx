import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips } from '@/components/ui/FilterChips';
import { GEAR_FILTERS, type GearFilter } from '@/domain/gearList';

interface GearFilterChipsProps {
  value: GearFilter;
  onChange: (filter: GearFilter) => void;
}

export const GearFilterChips = memo(function GearFilterChips(
  chipProps: GearFilterChipsProps,
): ReactElement {
  const { t } = useTranslation();
  const options = GEAR_FILTERS.map((value) => ({
    value,
    label: value === 'all' ? t('gear.all') : t(`common.itemState.${value}`),
  }));
  return <FilterChips label={t('gear.filter')} options={options} {...chipProps} />;
});
