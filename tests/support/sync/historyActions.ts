import type { EventView } from '@/domain/eventView';
import type { Commands } from '@/sync/commands';

export interface ActionInput {
  commands: Commands;
  view: EventView;
  /** Returns a generated element of `values`, or undefined if there is none. */
  pick: <Value>(values: readonly Value[]) => Value;
  /** Occurs in no other action of the history. */
  uniqueText: string;
}

/** Few codes, so that devices often add the same label at the same time. */
const SHARED_LABEL_CODES = ['AAAA2222', 'BBBB3333', 'CCCC4444'];

function buildHandover({ view, pick, uniqueText }: ActionInput, item: EventView['items'][number]) {
  const holderIds = [null, ...view.attendees.map(({ id }) => id)];
  const toAttendeeId = pick(holderIds.filter((id) => id !== item.holderId)) ?? null;
  return { itemId: item.id, fromAttendeeId: item.holderId, toAttendeeId, note: uniqueText };
}

/** Each action returns undefined if the event has no record to apply it to. */
export const ACTIONS: Record<string, (input: ActionInput) => Promise<unknown> | undefined> = {
  renameEvent: ({ commands, view, uniqueText }) =>
    commands.updateEvent(view.event.id, { name: uniqueText }),

  toggleEventStatus: ({ commands, view: { event } }) =>
    commands.updateEvent(event.id, { status: event.status === 'active' ? 'closed' : 'active' }),

  deleteEvent: ({ commands, view }) => commands.deleteEvent(view.event.id),

  addItem: ({ commands, view, uniqueText }) =>
    commands.addItems(view.event.id, [{ name: uniqueText, category: 'lens' }]),

  addSharedLabel: ({ commands, view, pick, uniqueText }) =>
    commands.addItems(view.event.id, [
      {
        name: uniqueText,
        category: 'body',
        labelCode: pick(SHARED_LABEL_CODES),
        reusesLabel: pick([true, false]),
      },
    ]),

  renameItem({ commands, view, pick, uniqueText }) {
    const item = pick(view.items);
    return item && commands.updateItem(view.event.id, item.id, { name: uniqueText });
  },

  toggleRetired({ commands, view, pick }) {
    const item = pick(view.items);
    return (
      item && commands.updateItem(view.event.id, item.id, { isRetired: item.state !== 'retired' })
    );
  },

  deleteItem({ commands, view, pick }) {
    const item = pick(view.items);
    return item && commands.deleteItem(view.event.id, item.id);
  },

  addAttendee: ({ commands, view, uniqueText }) =>
    commands.addAttendees(view.event.id, [{ name: uniqueText }]),

  // Fills most of a cache page, so that later changes cross into the next one.
  importAttendees: ({ commands, view, uniqueText }) =>
    commands.addAttendees(
      view.event.id,
      Array.from({ length: 94 }, (_, index) => ({ name: `${uniqueText}.${index}` })),
    ),

  renameAttendee({ commands, view, pick, uniqueText }) {
    const attendee = pick(view.attendees);
    return attendee && commands.updateAttendee(view.event.id, attendee.id, { name: uniqueText });
  },

  deleteAttendee({ commands, view, pick }) {
    const attendee = pick(view.attendees);
    return attendee && commands.deleteAttendee(view.event.id, attendee.id);
  },

  handOverItem(input) {
    const { commands, view, pick } = input;
    const item = pick(view.items);
    return item && commands.recordHandovers(view.event.id, [buildHandover(input, item)]);
  },

  handOverAllItems(input) {
    const { commands, view } = input;
    const handovers = view.items.map((item) => buildHandover(input, item));
    return handovers.length > 0 ? commands.recordHandovers(view.event.id, handovers) : undefined;
  },

  undoLastEntry({ commands, view }) {
    const entry = view.entries.at(-1);
    return entry && commands.undoEntries(view.event.id, [entry.id]);
  },

  resolveConflict({ commands, view, pick }) {
    const conflict = pick([...view.conflictsByItemId.values()]);
    if (!conflict) return undefined;
    const holderId = pick([conflict.recordedHolderId, conflict.latestEntry.attendeeId]);
    return commands.resolveConflict(view.event.id, conflict.itemId, holderId);
  },
};
