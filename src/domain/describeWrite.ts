import { i18n } from '@/i18n/i18n';
import { getIds } from '@/utils/collections';

import type { QueuedWrite } from './writes';

/** Words a queued write for the user: "50mm f/1.8 out to Dana". */
export function describeWrite({ operation, recordNames }: QueuedWrite): string {
  function describeRecords(ids: string[], countKey: 'itemCount' | 'personCount'): string {
    const onlyName = ids.length === 1 ? recordNames[ids[0] ?? ''] : undefined;
    return onlyName ?? i18n.t(`common.${countKey}`, { count: ids.length });
  }

  switch (operation.kind) {
    case 'createEvent':
    case 'deleteEvent':
      return i18n.t(`syncStatus.write.${operation.kind}`);
    case 'updateEvent': {
      const { status } = operation.fields;
      if (!status) return i18n.t('syncStatus.write.updateEvent');
      return i18n.t(`syncStatus.write.${status === 'closed' ? 'closeEvent' : 'reopenEvent'}`);
    }
    case 'createItems':
    case 'createAttendees': {
      const ids = getIds(operation.records);
      const countKey = operation.kind === 'createItems' ? 'itemCount' : 'personCount';
      return i18n.t('syncStatus.write.added', { subject: describeRecords(ids, countKey) });
    }
    case 'updateItem':
    case 'updateAttendee': {
      const { fields, recordId } = operation;
      const subject = recordNames[recordId];
      if (!('isRetired' in fields)) return i18n.t('syncStatus.write.edited', { subject });
      return i18n.t(`syncStatus.write.${fields.isRetired ? 'retired' : 'restored'}`, { subject });
    }
    case 'deleteItem':
    case 'deleteAttendee':
      return i18n.t('syncStatus.write.deleted', { subject: recordNames[operation.recordId] });
    case 'createLoanEntries': {
      const itemIds = operation.records.map((entry) => entry.itemId);
      const { action = 'in', attendeeId, revertsId } = operation.records[0] ?? {};
      return i18n.t(`syncStatus.write.${revertsId ? 'undone' : action}`, {
        subject: describeRecords(itemIds, 'itemCount'),
        name: attendeeId && recordNames[attendeeId],
      });
    }
  }
}
