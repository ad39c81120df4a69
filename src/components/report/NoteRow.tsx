import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow, type RowPosition } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { getAttendeeDisplayName, getItemDisplayName } from '@/domain/displayNames';
import type { EventView } from '@/domain/eventView';
import type { ReportPeriod } from '@/domain/report';
import { formatDateTime } from '@/i18n/formatDate';
import { joinDetails } from '@/utils/text';

interface NoteRowProps extends RowPosition {
  view: EventView;
  period: ReportPeriod;
}

export function NoteRow({ view, period, ...position }: NoteRowProps): ReactElement {
  return (
    <ListRow
      title={getItemDisplayName(view, period.itemId)}
      subtitle={joinDetails(
        getAttendeeDisplayName(view, period.holderId),
        formatDateTime(period.endedAt ?? period.startedAt),
      )}
      leading={<IconTile icon="chatbox-ellipses-outline" tone="warning" />}
      {...position}
    >
      <Text variant="detail">{period.notes.join('\n')}</Text>
    </ListRow>
  );
}
