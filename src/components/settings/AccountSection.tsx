import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useAuthenticatedSession } from '@/contexts/SessionContext';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAuthenticatedSession();
  return (
    <>
      <SectionHeader isFirst title={t('settings.account.title')} />
      <ListRow
        isFirst
        isLast
        leading={<IconTile icon={user.authMethod === 'apple' ? 'logo-apple' : 'person-outline'} />}
        title={t(`settings.account.authMethod.${user.authMethod}`)}
        subtitle={user.email ?? t('settings.account.withoutEmail')}
      />
    </>
  );
}
