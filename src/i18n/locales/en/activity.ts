export const activity = {
  entry: {
    out: 'Out to {{to}}',
    in: 'In from {{from}}',
    swap: 'Swap: {{from}} → {{to}}',
  },
  // Keyed by the action of the reverting entry, which is the opposite of the one that it undoes.
  undoEntry: {
    out: 'Check-in undone: back with {{to}}',
    in: 'Checkout to {{from}} undone',
    swap: 'Swap undone: {{from}} → {{to}}',
  },
  undone: 'Undone',
  note: '“{{note}}”',
  undoLabel: 'Undo: {{name}}, {{description}}',
  empty: {
    title: 'No activity yet',
    message: 'Scan a label to lend an item. Every checkout, check-in and swap is listed here.',
  },
  emptyClosed: { title: 'No activity', message: 'Nothing was lent at this event.' },
};
