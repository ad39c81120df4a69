function buildPreview(rows, fields) {
  return {
    rows,
    rowNumbers: rows.map((_, index) => index + 2),
    skipped: [],
    columns: [
      { index: 0, header: 'Full name', samples: [] },
      { index: 1, header: 'Nickname', samples: [] },
    ],
    mapping: { name: [0] },
    hasHeader: true,
    worksheets: [],
    worksheet: null,
    ...fields,
  };
}

export function buildAttendeePreview(attendees, fields = {}) {
  const rows = attendees.map((attendee) => ({ contact: '', ...attendee }));
  return buildPreview(rows, { kind: 'attendees', ...fields });
}

export function buildItemPreview(items, fields = {}) {
  const rows = items.map(({ name, category = 'other', makeModel = '', serial = '' }) => ({
    name,
    category,
    makeModel,
    serial,
  }));
  const details = items.map(
    ({ notes = '', quantity = 1, labelCode = null, isRetired = false }) => ({
      notes,
      quantity,
      labelCode,
      isRetired,
    }),
  );
  return buildPreview(rows, { kind: 'items', details, ...fields });
}
