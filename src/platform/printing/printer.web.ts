import type { HtmlDocument } from '@/documents/htmlDocument';

import type { Printer, TextFile } from './types';

const FRAME_ID = 'print-frame';
/** Spares the browser from laying out every page for the screen before it does so for paper. */
const PRINT_ONLY_STYLE = '<style media="screen">body { display: none; }</style>';
/** Safari reads a download's object URL only after the user has allowed the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

function removeFrame(): void {
  document.getElementById(FRAME_ID)?.remove();
}

/** The frame stays until the next export, because `print()` does not block in every browser. */
async function loadFrame(html: string): Promise<Window> {
  removeFrame();
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.srcdoc = html.replace('</head>', `${PRINT_ONLY_STYLE}</head>`);
  frame.tabIndex = -1;
  frame.setAttribute('aria-hidden', 'true');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  if (!frame.contentWindow) throw new Error(`iframe #${FRAME_ID} has no contentWindow`);
  return frame.contentWindow;
}

async function printDocument({ baseName, html }: HtmlDocument): Promise<void> {
  const frameWindow = await loadFrame(html);
  // Chromium names a saved PDF after the top-level document's title.
  const pageTitle = document.title;
  document.title = baseName;
  frameWindow.addEventListener('afterprint', () => {
    document.title = pageTitle;
  });
  frameWindow.print();
}

async function downloadTextFile({ fileName, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

export const printer: Printer = {
  canSharePdf: false,
  printDocument,
  sharePdf: printDocument,
  shareTextFile: downloadTextFile,
  deleteExportedFiles: removeFrame,
};
