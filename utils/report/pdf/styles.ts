import { LIGHT_COLORS } from "@/constants/theme";
import type { ReportContent } from "@/types/report.types";
import { type Markup, markup } from "@/utils/report/pdf/markup";

const {
  band,
  onBand,
  onBandMuted,
  bandMark,
  surface,
  ink,
  muted,
  inset,
  divider,
  outline,
  accent,
  danger,
  dangerWash,
} = LIGHT_COLORS;

/**
 * iOS scales the page to the paper and ignores page margin boxes and `break-after`.
 * So widths are relative, the footer holds nothing essential, and `.block` keeps a heading with its content.
 */
export function renderStyles({ paperSize, reference }: ReportContent): Markup {
  return markup`<style>
@page {
  size: ${paperSize};
  margin: 36pt;
  @bottom-left { content: "Stillgrain report ${reference}"; font-size: 7.5pt; color: ${muted}; }
  @bottom-right { content: "Page " counter(page) " of " counter(pages); font-size: 7.5pt; color: ${muted}; }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
html {
  color-scheme: light;
  color: ${ink};
  font: 9pt/1.4 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: none;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
@media screen { body { max-width: 612pt; margin: auto; padding: 16pt; } }

header { padding: 12pt 16pt 13pt; border-radius: 6pt; background: ${band}; color: ${onBand}; }
.brand { color: ${bandMark}; font-size: 11pt; font-weight: 700; line-height: 20pt; }
.brand svg { width: 20pt; height: 20pt; margin-right: 6pt; vertical-align: top; }
.brand span { float: right; color: ${onBandMuted}; font-size: 8pt; font-weight: 400; }
h1 { margin-top: 6pt; font-size: 19pt; line-height: 1.2; }
h2 { margin-top: 15pt; padding-bottom: 3pt; border-bottom: 1.5pt solid ${band}; color: ${band}; font-size: 13pt; }
h2 small { font-size: 8.5pt; }
h3 { margin: 11pt 0 4pt; color: ${accent}; font-size: 9.5pt; }
p { margin-top: 4pt; }
small, dt { color: ${muted}; font-size: 7.5pt; font-weight: 400; }
dt { font-weight: 700; letter-spacing: 0.4pt; text-transform: uppercase; }
.block, tr { break-inside: avoid; page-break-inside: avoid; }
.new-page { break-before: page; page-break-before: always; }
.new-page h2 { margin-top: 0; }
.notes { white-space: pre-wrap; }
.columns { display: table; table-layout: fixed; width: 100%; margin-top: 9pt; }
.columns > * { display: table-cell; padding-right: 14pt; }
.columns > :last-child { padding-right: 0; }

table { width: 100%; border-collapse: collapse; }
th, td { border-bottom: 0.5pt solid ${divider}; text-align: left; vertical-align: top; }
.entries { table-layout: fixed; }
.entries th { width: 19%; padding: 5pt 10pt 5pt 0; line-height: 1.25; }
.entries td { padding: 4.5pt 0 2.5pt; line-height: 1.35; }
.entries td div { margin-bottom: 2pt; }
.figures { font-size: 7.5pt; line-height: 1.25; font-variant-numeric: tabular-nums; }
.figures th, .figures td { padding: 2.5pt 4pt; }
.figures th, .figures .text { overflow-wrap: anywhere; }
.figures thead th { background: ${inset}; color: ${muted}; vertical-align: bottom; }
.figures .number { text-align: right; white-space: nowrap; }
.figures .fixed { white-space: nowrap; }
.figures .group-start { border-left: 0.5pt solid ${outline}; }
.calendar { table-layout: fixed; }
.calendar th, .calendar td { padding: 0.75pt 3pt; line-height: 1.2; }
.calendar .date { width: 14%; }
.figures .breach { background: ${dangerWash}; color: ${danger}; font-weight: 700; }

.chart { display: block; width: 100%; }
.series-line { stroke-width: 1.2; }
.threshold-label { paint-order: stroke; stroke: ${surface}; stroke-width: 3; stroke-linejoin: round; }
.legend { display: inline-block; margin-left: 12pt; color: ${ink}; font-size: 8pt; font-weight: 400; }
.legend svg { margin-right: 3pt; vertical-align: middle; }
.method { font-size: 8pt; }
.statement { margin-top: 12pt; }
.signature dt { margin-top: 30pt; padding-top: 3pt; border-top: 0.75pt solid ${ink}; }
</style>`;
}
