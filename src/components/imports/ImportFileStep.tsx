import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import type { EventView } from '@/domain/eventView';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ImportSession } from '@/hooks/useImportPreview';
import { useLayout } from '@/hooks/useLayout';
import { useIsOnline } from '@/hooks/useSyncStatus';
import type { ImportKind } from '@/types/imports';

import { ImportBanners } from './ImportBanners';
import { ImportFileRow } from './ImportFileRow';
import { ImportIntro } from './ImportIntro';

interface ImportFileStepProps {
  view: EventView;
  kind: ImportKind;
  session: ImportSession;
}

/** The Import screen until a file has been read. */
export function ImportFileStep({ view, kind, session }: ImportFileStepProps): ReactElement {
  const { t } = useTranslation();
  const { isDesktop } = useLayout();
  const isOnline = useIsOnline();
  const { file, isReading, failure, chooseFile } = session;
  useAnnouncement(failure?.message);

  const chooseButton = (
    <Button
      icon="folder-open-outline"
      variant={failure?.retry ? 'outline' : 'primary'}
      label={t(file ? 'imports.chooseAnotherFile' : 'imports.chooseFile')}
      disabled={!isOnline || view.event.status === 'closed'}
      onPress={chooseFile}
    />
  );
  const inlineButton = isDesktop ? chooseButton : undefined;

  return (
    <Screen
      title={t(`imports.${kind}.title`)}
      subtitle={view.event.name}
      exit="close"
      banner={<ImportBanners view={view} />}
      footer={!isDesktop && !isReading && chooseButton}
    >
      <ScrollContent>
        <ImportFileRow session={session} />
        {isReading && <SkeletonRows />}
        {failure && (
          <EmptyState
            tone="danger"
            icon={failure.retry ? 'cloud-offline-outline' : 'alert-circle-outline'}
            title={t('imports.errorTitle')}
            message={failure.message}
          >
            {failure.retry ? (
              <Button icon="refresh" label={t('common.retry')} onPress={failure.retry} />
            ) : (
              inlineButton
            )}
          </EmptyState>
        )}
        {!isReading && !failure && <ImportIntro kind={kind} action={inlineButton} />}
      </ScrollContent>
    </Screen>
  );
}
