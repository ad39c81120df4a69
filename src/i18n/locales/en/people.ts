export const people = {
  editor: {
    newTitle: 'New attendee',
    name: 'Name',
    namePlaceholder: 'e.g. Dana Reyes',
    contact: 'Contact',
    contactHint: 'An email, phone or room number, for tracking down missing gear',
    duplicateName:
      'Someone called “{{name}}” is already here. Add a surname or initial to tell them apart.',
    pasteDetail: 'Add the whole group from a list',
    added: '{{name}} added',
  },
  paste: {
    title: 'Paste names',
    label: 'Names',
    placeholder: 'Dana Reyes\nLee Park <lee@example.com>\nMina Okafor',
    hint: 'From an email, a message or a spreadsheet',
    emptyTitle: 'Paste your list',
    emptyMessage:
      'One name a line, or separated by commas. You’ll see who will be added before anything is saved.',
    preview: 'Preview',
    summary: '{{selectedCount, number}} of {{totalCount, number}} will be added',
    confirm_zero: 'Add people',
    confirm_one: 'Add {{count, number}} person',
    confirm_other: 'Add {{count, number}} people',
    tooMany: 'That list is too long. An event holds up to {{limit, number}} people.',
    errorCount_one: '{{count, number}} name needs fixing before it can be added',
    errorCount_other: '{{count, number}} names need fixing before they can be added',
    reasons: {
      name_missing: 'No name',
      name_too_long: 'Name over {{name}} characters',
      contact_too_long: 'Contact over {{contact}} characters',
      heading: 'Looks like a heading',
      in_event: 'Already in this event',
      repeated: 'Listed twice',
    },
  },
};
