export const imports = {
  attendees: {
    title: 'Import people',
    introTitle: 'Bring in your guest list',
    introMessage:
      'Choose a CSV or Excel file: your own list, or an export from Eventbrite, Luma, Ticket Tailor or Google Forms.',
    confirm_zero: 'No one to add',
    confirm_one: 'Add {{count, number}} person',
    confirm_other: 'Add {{count, number}} people',
    overLimit:
      'An event holds up to {{limit, number}} people, so there is room for {{remainingCount, number}} more.',
  },
  items: {
    title: 'Import gear',
    introTitle: 'Bring in your gear list',
    introMessage:
      'Choose a CSV or Excel file: an insurance list, or an export from Kitroll, Snipe-IT, Shelf or Homebox.',
    confirm_zero: 'Nothing to add',
    confirm_one: 'Add {{count, number}} item',
    confirm_other: 'Add {{count, number}} items',
    overLimit:
      'An event holds up to {{limit, number}} items, so there is room for {{remainingCount, number}} more.',
  },
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  changeFile: 'Change',
  changeFileLabel: 'Change file',
  dropHint: 'or drop it anywhere on this page',
  reading: 'Reading…',
  offlineMessage: 'Reading a file needs a connection.',
  tips: {
    columns: {
      title: 'Only a name is needed',
      detail: 'Other columns are found for you, in any order.',
    },
    preview: { title: 'You check it first', detail: 'Nothing is added until you confirm.' },
    duplicates: {
      title: 'Safe to import again',
      detail: 'Rows already in this event are left out.',
    },
  },
  rowCount_one: '{{count, number}} row',
  rowCount_other: '{{count, number}} rows',
  rowNumber: 'Row {{rowNumber}}',
  columns: {
    title: 'Columns',
    showAll: 'Show all',
    unused: 'Not imported',
    unnamed: 'Column {{number}}',
    empty: 'Empty',
    hint: 'Tick the column to use. Several are joined in the order you tick them.',
    worksheet: 'Sheet',
    hasHeader: 'First row has column names',
  },
  fields: {
    name: 'Name',
    contact: 'Contact',
    category: 'Category',
    makeModel: 'Brand and model',
    serial: 'Serial number',
    notes: 'Notes',
    quantity: 'Quantity',
    labelCode: 'Label code',
    status: 'Status',
  },
  groups: {
    label: 'Rows',
    new: 'New · {{total, number}}',
    present: 'Already here · {{total, number}}',
    skipped: 'Skipped · {{total, number}}',
  },
  chips: {
    present: 'Already in this event',
    duplicateName: 'Same name as someone here',
    earlierGear: 'Same name in my gear',
    keepsLabel: 'Keeps its label',
    copies: '{{copyCount, number}} numbered copies',
  },
  problemCount_one: '{{count, number}} row can’t be imported.',
  problemCount_other: '{{count, number}} rows can’t be imported.',
  showProblems: 'See why',
  noRows: {
    title: 'No rows to import',
    message: 'There is nothing below the column names. Check the file, or choose another.',
  },
  skipReasons: {
    heading: 'A title or heading',
    total: 'A total',
    missing_name: 'No name',
    too_long: '{{field}} is over {{limit, number}} characters',
    rounded_number: '{{field}} was rounded by the spreadsheet. Retype it as text.',
    invalid_value: '{{field}} can’t be read',
    extra_cells: 'More values than columns. Put quotes around any that hold a comma.',
    not_attending: 'Cancelled or not attending',
    duplicate: 'Repeats an earlier row',
  },
  errorTitle: 'Couldn’t read this file',
  errors: {
    empty: 'This file is empty. Export it again, or choose another.',
    unsupported_format:
      'Kitroll reads CSV and Excel (.xlsx) files without a password. Save it as one of those and try again.',
    unclosed_quote:
      'Row {{rowNumber}} has a quotation mark that is never closed. Correct it and choose the file again.',
    too_large: 'Files can be up to 10 MB. Save only the list you need as a new file.',
    too_many_rows: 'An import holds up to 2,000 rows. Remove the ones you don’t need.',
    cell_out_of_range:
      'There is something beyond row 10,000 or column 200. Copy only the list you need into a new file.',
    too_much_content:
      'This file has over 50 sheets, or over 20 MB of data once opened. Copy only the list you need into a new file.',
  },
};
