import escapeHtml from 'escape-html';

import { i18n } from '@/i18n/i18n';

import type { Paper } from './paper';

export interface HtmlDocument {
  /** The file name without its extension. */
  baseName: string;
  paper: Paper;
  marginMm: number;
  html: string;
}

interface DocumentParts extends Omit<HtmlDocument, 'html'> {
  css: string;
  bodyHtml: string;
}

/** `estimateTextWidth` is calibrated for these fonts. */
export const DOCUMENT_FONT = 'Helvetica, Arial, Roboto, sans-serif';
export const DOCUMENT_MONOSPACE_FONT = 'Menlo, Consolas, monospace';

export function createHtmlDocument(parts: DocumentParts): HtmlDocument {
  const { baseName, paper, marginMm, css, bodyHtml } = parts;
  const html = `<!DOCTYPE html>
<html lang="${i18n.language}">
<head>
<meta charset="utf-8">
<title>${escapeHtml(baseName)}</title>
<style>
@page { size: ${paper}; margin: ${marginMm}mm; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html {
  font-family: ${DOCUMENT_FONT};
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
.page + .page { break-before: page; }
${css}
</style>
</head>
<body>${bodyHtml}</body>
</html>`;
  return { baseName, paper, marginMm, html };
}
