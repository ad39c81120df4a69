export const events = {
  title: 'Events',
  allEvents: 'Kitroll: all events',
  newEvent: 'New event',
  section: { active: 'Active', closed: 'Past' },
  status: { active: 'Active', closed: 'Closed' },
  itemsOnLoan_one: '{{count, number}} item on loan',
  itemsOnLoan_other: '{{count, number}} items on loan',
  onLoanCount: {
    active: '{{total, number}}\u00a0on\u00a0loan',
    closed: '{{total, number}}\u00a0outstanding',
  },
  syncState: {
    saved: 'All changes saved',
    pending: 'Saving changes…',
    offline: 'Working offline',
    refused: 'Some changes weren’t saved',
  },
  empty: {
    title: 'Create your first event',
    message: 'Add a workshop or tour, label your gear, and scan it out to the people who come.',
  },
  editor: {
    editTitle: 'Edit event',
    name: 'Name',
    namePlaceholder: 'Workshop or tour',
    startDate: 'Start date',
    endDate: 'End date',
    notes: 'Notes',
    notesPlaceholder: 'Meeting point, hotel or anything else to remember',
    endsBeforeStart: 'Choose a date on or after the start date',
  },
};
