import { parse } from 'papaparse';

import { getCsvDelimiter, renderCsv } from '@/documents/csv/csvDocument';
import { renderGearCsv } from '@/documents/csv/gearCsv';
import { renderLoanHistoryCsv } from '@/documents/csv/loanHistoryCsv';
import { buildAttendee, buildEventView, buildItem, buildLoanEntry } from '@tests/support/factories';

function parseRows(text) {
  return parse(text, { delimiter: ',', skipEmptyLines: true }).data;
}

function renderCell(value) {
  return parseRows(renderCsv([{ header: 'Value', getCell: (row) => row }], [value], ','))[1][0];
}

describe('a CSV cell', () => {
  it.each(['=1+1', '+44 20', '-2+3', '@SUM(A1)', ' =A1', '=A1\nB1', '＝A1'])(
    'escapes the formula %j',
    (value) => {
      expect(renderCell(value).trimEnd()).toBe(`'${value}`);
    },
  );

  it.each(['00981', '637702123456', '23456E78', '1/4', '10-22', '2MAR2345', 'TRUE'])(
    'keeps %j from being converted',
    (value) => {
      expect(renderCell(value)).toBe(`${value}\t`);
    },
  );

  it.each(['50mm f/1.8', '7KQ2M9XD', 'Reflector 32", gold', 'Line 1\nLine 2', '王芳', 'May'])(
    'holds %j unchanged',
    (value) => {
      expect(renderCell(value)).toBe(value);
    },
  );
});

describe('a CSV file', () => {
  it('starts with a byte order mark', () => {
    expect(renderGearCsv(buildEventView(), ',')).toMatch(/^\ufeff"Name",/);
  });

  it('uses semicolons where the decimal separator is a comma', () => {
    expect(renderGearCsv(buildEventView(), getCsvDelimiter(','))).toContain('"Name";"Category"');
  });
});

describe('the gear export', () => {
  it('lists each item with its status and holder', () => {
    const dana = buildAttendee({ name: 'Dana' });
    const fields = { name: 'Wide', category: 'lens', makeModel: 'Nikon Z', serial: 'N42' };
    const loan = { state: 'on_loan', holderId: dana.id };
    const item = buildItem({ ...fields, ...loan, labelCode: '7KQ2M9XD', notes: 'Hood' });

    const rows = parseRows(
      renderGearCsv(buildEventView({ items: [item], attendees: [dana] }), ','),
    );

    expect(rows.map((row) => row.join('|'))).toEqual([
      'Name|Category|Brand and model|Serial number|Label code|Status|Holder|Notes',
      'Wide|Lens|Nikon Z|N42|7KQ2M9XD|On loan|Dana|Hood',
    ]);
  });
});

describe('the loan history export', () => {
  const item = buildItem({ name: 'Wide', labelCode: '7KQ2M9XD', serial: '' });
  const [dana, lee] = ['Dana', 'Lee'].map((name) => buildAttendee({ name }));
  const getLocalTime = (hour) => new Date(2027, 2, 5, hour);
  const buildEntry = (hour, fields) =>
    buildLoanEntry({ itemId: item.id, at: getLocalTime(hour).toISOString(), ...fields });

  function renderHistory(entries) {
    const view = buildEventView({ items: [item], attendees: [dana, lee], entries });
    const [, ...rows] = parseRows(renderLoanHistoryCsv(view, ',', getLocalTime(12).getTime()));
    return rows.map((row) => row.join('|'));
  }

  it('has a row for each holder of a loan, in local time', () => {
    const rows = renderHistory([
      buildEntry(9, { action: 'out', attendeeId: dana.id }),
      buildEntry(10, { action: 'swap', attendeeId: lee.id, fromAttendeeId: dana.id }),
    ]);

    expect(rows).toEqual([
      'Wide|7KQ2M9XD||Dana||2027-03-05 09:00:00|2027-03-05 10:00:00|60|Swapped to Lee|',
      'Wide|7KQ2M9XD||Lee|Dana|2027-03-05 10:00:00||120|Still out|',
    ]);
  });

  it('omits an undone checkout', () => {
    const checkout = buildEntry(9, { action: 'out', attendeeId: dana.id });
    const undo = buildEntry(10, { action: 'in', attendeeId: null, revertsId: checkout.id });

    expect(renderHistory([checkout, undo])).toEqual([]);
  });
});
