import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useThemePreference } from '@/contexts/ThemeContext';
import { THEME_PREFERENCES } from '@/styles/theme';

export function ThemeSection(): ReactElement {
  const { t } = useTranslation();
  const { preference, setPreference } = useThemePreference();
  return (
    <>
      <SectionHeader title={t('settings.theme.title')} />
      <SegmentedControl
        label={t('settings.theme.title')}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        value={preference}
        onChange={setPreference}
      />
    </>
  );
}
