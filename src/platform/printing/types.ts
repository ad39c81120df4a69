import type { HtmlDocument } from '@/documents/htmlDocument';

export interface TextFile {
  fileName: string;
  mimeType: string;
  text: string;
}

/** Hands documents to the system. A dialog that the user cancels resolves like a completed one. */
export interface Printer {
  /** False where `sharePdf` can only open the print dialog, from which the user saves the PDF. */
  canSharePdf: boolean;
  printDocument(htmlDocument: HtmlDocument): Promise<void>;
  sharePdf(htmlDocument: HtmlDocument): Promise<void>;
  shareTextFile(file: TextFile): Promise<void>;
  /** Deletes the app's own copies of exported files. */
  deleteExportedFiles(): void;
}
