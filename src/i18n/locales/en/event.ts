export const event = {
  title: 'Event',
  import: 'Import',
  tabs: { Gear: 'Gear', People: 'People', Activity: 'Activity' },
  availableCount: '{{total, number}} available',
  menu: {
    open: 'Event menu',
    close: 'Close event',
    reopen: 'Reopen event',
    delete: 'Delete event',
  },
  close: {
    title: 'Close this event?',
    message: 'Everything is back. A closed event is read-only, and you can reopen it at any time.',
    warningMessage: 'A closed event is read-only, and you can reopen it at any time.',
    stillOut_one:
      '{{count, number}} item is still on loan. The report will list it as Outstanding.',
    stillOut_other:
      '{{count, number}} items are still on loan. The report will list them as Outstanding.',
    conflicts_one: 'Two devices disagree about who has {{count, number}} item.',
    conflicts_other: 'Two devices disagree about who has {{count, number}} items.',
    confirmAnyway: 'Close anyway',
  },
  delete: {
    title: 'Delete this event?',
    message:
      'This removes the event from all your devices, with its {{items}}, {{people}} and loan history. It can’t be undone.',
    nameField: 'Type the event’s name to confirm',
    done: 'Event deleted',
  },
  people: {
    add: 'Add attendee',
    search: 'Search people',
    moreItems: 'and {{total, number}} more',
    empty: {
      title: 'Who’s coming?',
      message: 'Add people one by one, paste a list, or import your bookings.',
    },
    emptyClosed: { title: 'No people', message: 'Nobody was added to this event.' },
    noMatch: {
      title: 'No matching people',
      message: 'Check the spelling, or search for an item they hold.',
    },
  },
  holdings: {
    title: 'Who has what',
    emptyTitle: 'Nothing is out',
    emptyMessage: 'Anyone who holds gear appears here.',
  },
};
