import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckableRow } from '@/components/ui/CheckableRow';
import { IconTile } from '@/components/ui/IconTile';
import { getRowPosition, ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet/Sheet';
import { formatDateRange } from '@/i18n/formatDate';
import type { Event } from '@/types/models';
import { joinDetails } from '@/utils/text';

interface GearSourcePickerProps {
  events: readonly Event[];
  /** Null stands for all events. */
  sourceEvent: Event | null;
  onChange: (eventId: string | null) => void;
}

export function GearSourcePicker({
  events,
  sourceEvent,
  onChange,
}: GearSourcePickerProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedId = sourceEvent?.id ?? null;
  const options = [
    { id: null, title: t('myGear.source.allEvents'), subtitle: '' },
    ...events.map((event) => ({
      id: event.id,
      title: event.name,
      subtitle: joinDetails(
        formatDateRange(event.startDate, event.endDate),
        t('common.itemCount', { count: event.itemCount }),
      ),
    })),
  ];

  function renderRow({ id, ...text }: (typeof options)[number], index: number): ReactElement {
    return (
      <CheckableRow
        role="radio"
        isChecked={id === selectedId}
        isHighlighted={id === selectedId}
        onPress={() => {
          setIsOpen(false);
          onChange(id);
        }}
        {...text}
        {...getRowPosition(index, options.length)}
      />
    );
  }

  return (
    <>
      <ListRow
        title={sourceEvent?.name ?? t('myGear.source.allEvents')}
        subtitle={t(sourceEvent ? 'myGear.source.chooseAnother' : 'myGear.source.chooseOne')}
        leading={<IconTile icon="calendar-outline" />}
        onPress={() => setIsOpen(true)}
        hasChevron
        isFirst
        isLast
      />
      {isOpen && (
        <Sheet
          title={t('myGear.source.title')}
          list={{ rows: options, getKey: ({ id }) => id ?? 'all', renderRow }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
