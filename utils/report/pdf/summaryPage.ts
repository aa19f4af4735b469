import { CHANNEL_LABELS, METRICS } from "@/constants/channels";
import type {
  ReportContent,
  SectionFigures,
  SensorFigures,
} from "@/types/report.types";
import {
  formatCoverage,
  formatTimeSpan,
} from "@/utils/report/pdf/figureFormat";
import { listFindings } from "@/utils/report/pdf/findings";
import { type Markup, markup } from "@/utils/report/pdf/markup";
import { type Entry, renderEntries } from "@/utils/report/pdf/tables";
import { getSectionName } from "@/utils/report/reportNames";
import {
  formatDateRange,
  formatDateTime,
  formatTime,
} from "@/utils/timeFormat";
import { intersectRanges } from "@/utils/timeRange";
import {
  formatCount,
  joinMetadata,
  MISSING_VALUE_TEXT,
} from "@/utils/valueFormat";

// The shapes of assets/mark.svg. The print view cannot load the app's assets.
const BRAND_MARK = markup`<svg viewBox="-50 -50 100 100">
  <ellipse cx="-9" cy="-12" rx="9" ry="5" fill="currentColor"/>
  <path fill="none" stroke="currentColor" stroke-width="5" stroke-linecap="round" d="
    M-31-33C-24-35.5-18-38-9-38C6-38 12-32 32-32 M-43-17.5C-28-17.5-23-26-9-26C7-26 11-17.5 32-17.5H43
    M-46-6.5H-43C-28-6.5-23 2-9 2C7 2 11-5 32-5H46 M-45.5 9C-28 9-23 14-9 14C7 14 11 9.5 32 9.5H45.5
    M-40 23.5C-26 23.5-22 26-9 26C7 26 11 24 32 24H39.5 M-26.5 38H26.5"/>
</svg>`;

/** The first line that is not empty is bold. */
function renderFact(label: string, ...lines: string[]): Markup {
  const [firstLine = MISSING_VALUE_TEXT, ...otherLines] = lines.filter(Boolean);
  return markup`<dl><dt>${label}</dt><dd><b>${firstLine}</b></dd>${otherLines.map((line) => markup`<dd>${line}</dd>`)}</dl>`;
}

function renderFacts(content: ReportContent): Markup {
  const { author, client, sections, period, timeZone, readingCount } = content;
  const endTimes = [period.from, period.to - 1];
  const [startTime, endTime] = endTimes.map((time) =>
    formatTime(time, "HH:mm"),
  );
  const loggerIds = sections.flatMap(({ sensors }) =>
    sensors.map(({ logger }) => logger.id),
  );
  return markup`<div class="columns">
      ${renderFact("Prepared by", author.name, author.company, author.contact)}
      ${renderFact("Prepared for", client)}
      ${renderFact(sections.length > 1 ? "Locations" : "Location", joinMetadata(...sections.map(getSectionName)))}
    </div>
    <div class="columns">
      ${renderFact("Period", formatDateRange(period), `Starts ${startTime}, ends ${endTime}`)}
      ${renderFact("Time zone", timeZone, "Local time, 24-hour clock")}
      ${renderFact("Data", formatCount(readingCount, "reading"), formatCount(new Set(loggerIds).size, "logger"))}
    </div>`;
}

/** States what weakens the findings. */
function listCaveats(
  { segment, coverage, summary }: SensorFigures,
  { period }: ReportContent,
): string[] {
  const caveats: string[] = [];
  const placedRange = intersectRanges(segment.span, period);
  if (placedRange && coverage.totalSeconds < period.to - period.from)
    caveats.push(
      `The logger was here for part of the period: ${formatTimeSpan(placedRange)}.`,
    );
  if (coverage.gaps.length > 0)
    caveats.push(
      `Readings cover ${formatCoverage(coverage)} of the time, with ${formatCount(coverage.gaps.length, "gap")}.`,
    );
  if (summary.suspectCount > 0)
    caveats.push(
      `Includes ${formatCount(summary.suspectCount, "suspect reading")}, counted as 0 or 100 %.`,
    );
  if (summary.timeEstimatedCount > 0)
    caveats.push(
      `The time of ${formatCount(summary.timeEstimatedCount, "reading")} is estimated.`,
    );
  return caveats;
}

function createSensorEntry(
  sensor: SensorFigures,
  content: ReportContent,
): Entry {
  const { label, segment, readingCount } = sensor;
  const heading = markup`${label}<br><small>${segment.loggerName}</small>`;
  if (readingCount === 0)
    return { heading, lines: ["No readings in this period."] };
  const { tempUnit } = content;
  const findings = METRICS.flatMap((metric) =>
    listFindings({ sensor, metric, tempUnit }),
  );
  const caveats = listCaveats(sensor, content).join(" ");
  return { heading, lines: [...findings, markup`<i>${caveats}</i>`] };
}

function listSectionEntries(
  { sensors, omittedSegments }: SectionFigures,
  content: ReportContent,
): Entry[] {
  const entries = sensors.map((sensor) => createSensorEntry(sensor, content));
  if (omittedSegments.length > 0) {
    const names = omittedSegments.map(
      ({ channel, loggerName }) => `${loggerName} (${CHANNEL_LABELS[channel]})`,
    );
    entries.push({
      heading: "Not included",
      lines: [
        `Also here, but not chosen for this report: ${[...new Set(names)].join(", ")}.`,
      ],
    });
  }
  if (entries.length > 0) return entries;
  return [
    { heading: "No loggers", lines: ["No logger was here in this period."] },
  ];
}

export function renderSummaryPage(content: ReportContent): Markup {
  const { title, reference, createdAt, sections, notes } = content;
  // The first location must start on the first page. Each later one stays together with its name.
  const summaries = sections.map((section, index) => {
    const headings = [
      index === 0 && markup`<h2>Summary</h2>`,
      sections.length > 1 && markup`<h3>${getSectionName(section)}</h3>`,
    ];
    const entries = renderEntries(
      headings,
      listSectionEntries(section, content),
    );
    return index === 0 ? entries : markup`<div class="block">${entries}</div>`;
  });
  return markup`<header>
      <div class="brand">${BRAND_MARK}Stillgrain <span>Report ${reference} · ${formatDateTime(createdAt)}</span></div>
      <h1>${title}</h1>
    </header>
    ${renderFacts(content)}
    ${summaries}
    ${notes && markup`<div class="block"><h3>Notes from the author</h3><p class="notes">${notes}</p></div>`}`;
}
