export const loans = {
  checkOut: 'Check out',
  checkOutTo: 'Check out to {{name}}',
  checkIn: 'Check in',
  checkInAll: 'Check in all',
  swap: 'Swap',
  swapTo: 'Swap to…',
  toast: {
    out: '{{subject}} checked out',
    in: '{{subject}} checked in',
    swap: '{{subject}} swapped',
    to: 'To {{name}}',
    from: 'From {{name}}',
    undone: 'Undone',
    conflictResolved: '{{subject}} updated',
    notSaved: 'Not saved',
  },
};
