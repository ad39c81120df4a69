import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EventFormScreen } from '@/components/events/EventFormScreen';
import { EventLoader } from '@/components/events/EventLoader';
import { ItemFormFields } from '@/components/items/ItemFormFields';
import { Banner } from '@/components/ui/Banner';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { SaveButtons } from '@/components/ui/SaveButtons';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { parseTypedLabelCode } from '@/domain/labelCodes';
import { type ItemFormOptions, useItemForm } from '@/hooks/useItemForm';
import type { ScreenProps } from '@/types/navigation';

export function ItemEditorScreen({ route }: ScreenProps<'ItemEditor'>): ReactElement {
  const { t } = useTranslation();
  const { eventId, itemId } = route.params;
  const title = t(itemId ? 'item.edit' : 'item.editor.newTitle');
  // The parameter can come from a URL, so it is null if it is not a valid code.
  const labelCode = route.params.labelCode
    ? parseTypedLabelCode(route.params.labelCode)
    : undefined;

  return (
    <EventLoader eventId={eventId} title={title}>
      {(view) => {
        const item = view.items.find(({ id }) => id === itemId);
        if ((itemId && !item) || labelCode === null) return null;
        return <ItemEditor title={title} view={view} item={item} labelCode={labelCode} />;
      }}
    </EventLoader>
  );
}

function ItemEditor({ title, ...options }: ItemFormOptions & { title: string }): ReactElement {
  const { t } = useTranslation();
  const { view, item, labelCode } = options;
  const { form, errorMessage, savedCount, saveItem, saveAndAddAnother } = useItemForm(options);
  const [isUploadingPhoto, setIsUploadingPhoto] = useState(false);

  return (
    <EventFormScreen
      view={view}
      title={title}
      contentWidth="form"
      errorMessage={errorMessage}
      footer={
        <SaveButtons
          disabled={isUploadingPhoto}
          onSave={saveItem}
          onSaveAndAddAnother={item ? undefined : saveAndAddAnother}
        />
      }
    >
      <ScrollContent>
        {labelCode ? (
          <Banner icon="qr-code-outline" message={t('item.editor.scannedLabel', { labelCode })} />
        ) : null}
        <ItemFormFields
          form={form}
          otherItems={view.items.filter(({ id }) => id !== item?.id)}
          isNew={!item}
          savedCount={savedCount}
          onUploadingChange={setIsUploadingPhoto}
        />
      </ScrollContent>
      <DiscardGuard hasUnsavedEdits={form.formState.isDirty || isUploadingPhoto} />
    </EventFormScreen>
  );
}
