import { lightColors as colors } from '@/styles/tokens/colors';

import { DOCUMENT_MONOSPACE_FONT } from '../htmlDocument';

/** Lengths in CSS pixels, shared by the style sheet and the pagination. */
export const METRICS = {
  fontSize: 10.5,
  lineHeight: 14,
  cellPaddingX: 7,
  cellPaddingY: 4,
  borderWidth: 1,
  tableTitleHeight: 44,
  columnHeaderHeight: 24,
  emptyMessageHeight: 32,
  groupSummaryWidth: 240,
  runningHeaderHeight: 26,
  eventNameFontSize: 24,
  eventNameLineHeight: 30,
  /** The first page's header, excluding the lines of the event name. */
  summaryHeight: 206,
} as const;

const TONE_CSS = (['danger', 'warning', 'success'] as const).map(
  (tone) => `
.${tone} th, .${tone} .empty, .counts .${tone} { background: ${colors[`${tone}Tint`]}; }
.${tone} th, .${tone} .empty, .counts .${tone} * { color: ${colors[tone]}; }`,
);

export const REPORT_CSS = `
body {
  color: ${colors.text};
  font-size: ${METRICS.fontSize}px;
  line-height: ${METRICS.lineHeight}px;
  overflow-wrap: break-word;
}
.brand, .running-header { display: flex; align-items: center; border-bottom: solid ${colors.gold}; }
.brand svg, .running-header svg { flex: none; fill: ${colors.gold}; }
.brand {
  height: 54px; padding: 0 16px; gap: 10px; border-width: 3px; border-radius: 8px 8px 0 0;
  background: ${colors.header}; color: ${colors.headerText}; font-size: 18px; font-weight: 700;
}
.brand svg { width: 24px; height: 24px; }
.brand span { margin-left: auto; color: ${colors.headerGold}; font-size: 13px; }
h1 {
  margin: 16px 0 8px; color: ${colors.primary};
  font-size: ${METRICS.eventNameFontSize}px; line-height: ${METRICS.eventNameLineHeight}px;
}
dl { display: flex; }
dt, small, .method, .running-header { color: ${colors.textSecondary}; }
dd, .strong, td.danger { font-weight: 700; }
.facts { height: 44px; gap: 28px; }
.counts { height: 60px; gap: 8px; white-space: nowrap; }
.counts div { flex: 1; padding: 9px 12px; border-radius: 8px; background: ${colors.primaryTint}; }
.counts dd { color: ${colors.primary}; font-size: 20px; line-height: 28px; }
.method { height: 24px; padding-top: 10px; font-size: 9.5px; }

.running-header {
  height: ${METRICS.runningHeaderHeight}px; padding-bottom: 7px; gap: 7px; border-width: 1px;
  white-space: nowrap;
}
.running-header svg { width: 14px; height: 14px; }
.running-header bdi { overflow: hidden; text-overflow: ellipsis; color: ${colors.primary}; font-weight: 700; }
.running-header span { margin-left: auto; }

h2 {
  height: ${METRICS.tableTitleHeight}px; padding-top: 19px;
  color: ${colors.primary}; font-size: 14px; line-height: 18px;
}
small { font-size: ${METRICS.fontSize}px; font-weight: 400; }
.detail { display: block; }
td, .detail, .group div { unicode-bidi: plaintext; }
.empty {
  padding: 0 10px; border-radius: 6px; background: ${colors.neutralTint};
  line-height: ${METRICS.emptyMessageHeight}px;
}
table { width: 100%; table-layout: fixed; border-spacing: 0; }
tr { break-inside: avoid; }
th, td { padding: ${METRICS.cellPaddingY}px ${METRICS.cellPaddingX}px; text-align: left; }
th {
  height: ${METRICS.columnHeaderHeight}px; white-space: nowrap;
  background: ${colors.primaryTint}; color: ${colors.primary}; font-size: 9.5px;
}
td { border-bottom: ${METRICS.borderWidth}px solid ${colors.border}; vertical-align: top; }
td.danger { color: ${colors.danger}; }
td.monospace { font-family: ${DOCUMENT_MONOSPACE_FONT}; }
.numeric { text-align: right; }
.group { background: ${colors.neutralTint}; font-weight: 700; }
.group div { margin-right: ${METRICS.groupSummaryWidth}px; }
.group > small { float: right; white-space: nowrap; }
${TONE_CSS.join('')}`;
