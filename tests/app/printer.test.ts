import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { printer } from '@/platform/printing/printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const LABEL_SHEET = { baseName: 'Tour-labels', paper: 'a4', marginMm: 0, html: '<p>Labels</p>' };
const CSV_FILE = { fileName: 'Tour-gear.csv', mimeType: 'text/csv', text: 'Name,Code' };

function getLastSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(() => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'random.pdf');
    file.create();
    file.write(html);
    return { uri: file.uri };
  });
});

describe("the phone's printer", () => {
  it('renders A4 in points, without margins or text scaling', async () => {
    await printer.sharePdf(LABEL_SHEET);

    expect(printToFileAsync.mock.lastCall[0]).toMatchObject({
      width: 595,
      height: 842,
      margins: { top: 0, right: 0, bottom: 0, left: 0 },
      textZoom: 100,
    });
  });

  it("shares the PDF under the document's name", async () => {
    await printer.sharePdf(LABEL_SHEET);

    expect(getLastSharedFile().name).toBe('Tour-labels.pdf');
    expect(await getLastSharedFile().text()).toBe(LABEL_SHEET.html);
  });

  it('deletes the previous export at the next one', async () => {
    await printer.sharePdf(LABEL_SHEET);
    const previousFile = getLastSharedFile();

    await printer.shareTextFile(CSV_FILE);

    expect(previousFile.exists).toBe(false);
    expect(await getLastSharedFile().text()).toBe(CSV_FILE.text);
  });

  it('deletes the latest export on request', async () => {
    await printer.shareTextFile(CSV_FILE);

    printer.deleteExportedFiles();

    expect(getLastSharedFile().exists).toBe(false);
  });

  it('resolves when the user cancels the print dialog', async () => {
    printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

    await expect(printer.printDocument(LABEL_SHEET)).resolves.toBeUndefined();
  });

  it('rejects when the print job fails', async () => {
    const error = { code: 'ERR_PRINTING_JOB_FAILED' };
    printAsync.mockRejectedValue(error);

    await expect(printer.printDocument(LABEL_SHEET)).rejects.toBe(error);
  });
});
