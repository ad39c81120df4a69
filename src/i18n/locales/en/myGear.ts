export const myGear = {
  title: 'Add from my gear',
  addItems_zero: 'Add items',
  addItems_one: 'Add {{count, number}} item',
  addItems_other: 'Add {{count, number}} items',
  labelsKept: 'Same labels, nothing to reprint',
  source: {
    title: 'Take gear from',
    allEvents: 'All my events',
    chooseOne: 'Or take just one event’s kit',
    chooseAnother: 'Choose another event',
    incomplete: 'That event isn’t saved on this device, so some of its gear may be missing here.',
  },
  warningCount_one:
    '{{count, number}} item is on loan or retired elsewhere. Tick it if you have it.',
  warningCount_other:
    '{{count, number}} items are on loan or retired elsewhere. Tick any that you have.',
  warning: {
    on_loan: 'Still on loan in {{eventName}}',
    onLoanTo: 'Still on loan to {{holderName}} in {{eventName}}',
    retired: 'Retired in {{eventName}}',
  },
  empty: {
    addItem: 'Add a new item',
    firstUse: {
      title: 'No earlier gear yet',
      message: 'Items from your other events appear here, ready to use with the labels they have.',
    },
    allAdded: {
      title: 'It’s all here already',
      message: 'Every item from your other events is in this one.',
    },
    source: {
      title: 'Nothing to add from there',
      message: 'Choose another event, or look through all of your gear.',
      action: 'Show all my gear',
    },
  },
};
