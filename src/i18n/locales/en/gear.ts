export const gear = {
  addItem: 'Add item',
  search: 'Search name, code or holder',
  shortSearch: 'Search gear',
  filter: 'Filter by status',
  all: 'All',
  showAll: 'Show all gear',
  empty: {
    title: 'Add your gear',
    message: 'Each item gets a QR label that you print once and scan to lend.',
    inventoryMessage: 'Bring over gear from your other events. Its labels keep working.',
  },
  emptyClosed: { title: 'No gear', message: 'No items were added to this event.' },
  noMatch: {
    search: {
      title: 'No matching items',
      message: 'Check the spelling, or search by label code, serial number or holder.',
    },
    on_loan: { title: 'Nothing is on loan', message: 'Every item has been checked in.' },
    available: { title: 'Nothing is available', message: 'Every item is on loan or retired.' },
    retired: { title: 'No retired items', message: 'Gear you retire appears here.' },
  },
  table: {
    columns: { name: 'Item', labelCode: 'Code', status: 'Status', actions: 'Actions' },
    selectItem: 'Select {{name}}',
    itemAction: '{{action}} {{name}}',
    selectedCount: '{{total, number}} selected',
    selectionAction: '{{action}} ({{total, number}})',
  },
};
