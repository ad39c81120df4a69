export const scanner = {
  title: 'Scan',
  torch: 'Torch',
  zoom: 'Zoom 2×',
  zoomFactor: '2×',
  modeLabel: 'Scan mode',
  modes: { standard: 'Lend or return', quick_lend: 'Quick lend', quick_check_in: 'Quick check-in' },
  codeEntry: {
    title: 'Type a code',
    label: 'Label code',
    hint: 'The 8 characters beside the QR code.',
    desktopHint: 'The 8 characters beside the QR code. A USB or Bluetooth scanner works too.',
    submit: 'Find item',
    invalid: 'A code has 8 letters and digits, and never 0, O, 1 or I.',
  },
  access: {
    undetermined: {
      title: 'Allow the camera',
      message:
        'Kitroll uses the camera to read the QR labels on your gear. Allow it when asked, or type a code.',
      action: 'Allow camera',
    },
    denied: {
      title: 'Camera access is off',
      message:
        'Kitroll uses the camera to read the QR labels on your gear. Turn it on in Settings, or type a code.',
      action: 'Open Settings',
    },
    deniedInBrowser: {
      title: 'Camera access is off',
      message:
        'Kitroll uses the camera to read the QR labels on your gear. Open the site settings beside your browser’s address bar and allow Camera, or type a code.',
      action: 'Try again',
    },
    unavailable: {
      title: 'No camera available',
      message:
        'Kitroll couldn’t find or start a camera. Close any other app that is using it, or type a code.',
      action: 'Try again',
    },
  },
  standard: {
    title: 'Ready to scan',
    counts: '{{onLoanCount, number}} on loan · {{availableCount, number}} available',
  },
  quickLend: {
    lendingTo: 'Lending to',
    pickTitle: 'Who is borrowing?',
    pickHint: 'Choose a person once. Every label you scan then goes out to them.',
    emptyHint: 'Scan each item they take',
    nextPerson: 'Next person',
    addAndStart: 'Add and start',
  },
  quickCheckIn: {
    stillOut: '{{count, number}} still out',
    progress: '{{returnedCount, number}} of {{totalCount, number}} back',
    allBack: 'Everything is back',
    nothingOut: 'Nothing is on loan',
    nothingOutHint: 'Gear that you lend shows here until it is back.',
  },
  swapInOneTap: 'Swap in one tap',
  swapToPerson: 'Swap to {{name}}',
  addNote: 'Add a note',
  confirmSwap: {
    title: '{{holderName}} has this',
    message: '{{itemName}} is on loan to {{holderName}}. Swap it to {{borrowerName}}?',
  },
  otherEvent: {
    title: 'This label is from another event',
    eventName: 'In {{name}}',
    add: 'Add to this event',
    open: 'Open that event',
  },
  unknownCode: {
    title: 'Register new item with this code?',
    message: 'None of your gear has the label {{labelCode}}.',
    confirm: 'Register item',
  },
  viewItem: 'View item',
  feedback: {
    pick_borrower: { title: 'Scanned {{itemName}}', detail: 'Ready to lend' },
    return_or_swap: { title: 'Scanned {{itemName}}', detail: 'With {{holderName}}' },
    confirm_swap: { title: 'Scanned {{itemName}}', detail: 'With {{holderName}}' },
    other_event: { title: 'Scanned {{itemName}}', detail: 'Not in this event' },
    unknown_code: { title: 'New label', detail: 'Not registered yet' },
    mark_seen: { title: '{{itemName}} is here', detail: 'Ticked off' },
    invalid_payload: { title: 'Not a gear label', detail: 'Scan a label printed from Kitroll.' },
    event_closed: { title: 'This event is closed', detail: 'Reopen it to lend or return gear.' },
    item_retired: { title: 'This item is retired', detail: '{{itemName}}' },
    already_available: { title: 'Already checked in', detail: '{{itemName}}' },
    already_held: { title: '{{holderName}} already has this', detail: '{{itemName}}' },
    not_entitled: { title: 'Subscription needed', detail: 'Nothing changed.' },
    dialog_open: { title: 'Finish this step first', detail: 'Then scan the label again.' },
  },
};
