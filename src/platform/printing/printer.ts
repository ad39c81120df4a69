import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { HtmlDocument } from '@/documents/htmlDocument';
import { convertMmToPoints, PAPER_SIZES } from '@/documents/paper';

import type { Printer, TextFile } from './types';

const EXPORT_DIRECTORY_NAME = 'exports';
/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

function deleteExportedFiles(): void {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

/**
 * Replaces the previous export. A file cannot be deleted after its own dialog, because Android's
 * print service and share targets read it after the promise resolves.
 */
function prepareExportFile(fileName: string): File {
  deleteExportedFiles();
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create();
  return new File(directory, fileName);
}

async function renderPdf({ baseName, paper, marginMm, html }: HtmlDocument): Promise<File> {
  const margin = convertMmToPoints(marginMm);
  const { uri } = await printToFileAsync({
    html,
    width: convertMmToPoints(PAPER_SIZES[paper].widthMm),
    height: convertMmToPoints(PAPER_SIZES[paper].heightMm),
    // Only iOS reads `margins`; Android applies the document's @page rule.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android otherwise scales the text by the system font size.
    textZoom: 100,
  });
  const pdfFile = prepareExportFile(`${baseName}.pdf`);
  await new File(uri).move(pdfFile);
  return pdfFile;
}

async function printDocument(htmlDocument: HtmlDocument): Promise<void> {
  const { uri } = await renderPdf(htmlDocument);
  await printAsync({ uri }).catch((error: { code?: string }) => {
    if (error.code !== PRINT_CANCELLED_CODE) throw error;
  });
}

async function sharePdf(htmlDocument: HtmlDocument): Promise<void> {
  const { uri } = await renderPdf(htmlDocument);
  await shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

async function shareTextFile({ fileName, mimeType, text }: TextFile): Promise<void> {
  const file = prepareExportFile(fileName);
  file.create();
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

export const printer: Printer = {
  canSharePdf: true,
  printDocument,
  sharePdf,
  shareTextFile,
  deleteExportedFiles,
};
