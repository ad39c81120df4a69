import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventLoader } from '@/components/events/EventLoader';
import { ImportFileStep } from '@/components/imports/ImportFileStep';
import { ImportPreviewStep } from '@/components/imports/ImportPreviewStep';
import { useImportPreview } from '@/hooks/useImportPreview';
import type { ScreenProps } from '@/types/navigation';

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation();
  const { eventId, kind } = route.params;
  const session = useImportPreview(kind);
  const { preview } = session;
  return (
    <EventLoader eventId={eventId} title={t(`imports.${kind}.title`)}>
      {(view) =>
        preview ? (
          // The key discards the unticked rows of the previous worksheet.
          <ImportPreviewStep
            key={preview.worksheet}
            view={view}
            preview={preview}
            session={session}
          />
        ) : (
          <ImportFileStep view={view} kind={kind} session={session} />
        )
      }
    </EventLoader>
  );
}
