import { ACCLIMATION_CAVEAT } from "@/constants/acclimation";
import type {
  DatedAcclimation,
  ReportContent,
  SectionFigures,
} from "@/types/report.types";
import { renderCalendarTables } from "@/utils/report/pdf/calendarTable";
import { renderChart } from "@/utils/report/pdf/chartSvg";
import { type Markup, markup } from "@/utils/report/pdf/markup";
import { renderStatisticsTables } from "@/utils/report/pdf/statisticsTables";
import { renderEntries } from "@/utils/report/pdf/tables";
import { getSectionName } from "@/utils/report/reportNames";
import { formatDateTime } from "@/utils/timeFormat";
import { joinMetadata } from "@/utils/valueFormat";

function renderHeading(section: SectionFigures): Markup {
  const { flooringType, subfloorMaterial } = section.location ?? {};
  const construction = joinMetadata(
    flooringType && `${flooringType} flooring`,
    subfloorMaterial && `${subfloorMaterial} subfloor`,
  );
  return markup`<h2>${getSectionName(section)} <small>${construction}</small></h2>`;
}

function renderAcclimation({
  asOf,
  room,
  floorTrend,
  floorDifference,
}: DatedAcclimation): Markup {
  const entries = renderEntries(
    markup`<h3>Acclimation on ${formatDateTime(asOf)}</h3>`,
    [
      { heading: "Room", lines: [room.text] },
      { heading: "Floor", lines: [floorTrend.text] },
      { heading: "Floor and subfloor", lines: [floorDifference.text] },
    ],
  );
  return markup`<div class="block">
    ${entries}
    <p><small>These figures look back from the last reading, and can draw on this location's readings from before the period. ${ACCLIMATION_CAVEAT}</small></p>
  </div>`;
}

/** Renders nothing for a location without readings; the summary says so. */
export async function renderLocationSection(
  section: SectionFigures,
  content: ReportContent,
  yieldToEventLoop: () => Promise<void>,
): Promise<Markup> {
  const blocks: Markup[] = [];
  for (const chart of section.charts) {
    await yieldToEventLoop();
    blocks.push(renderChart(chart, section.sensors, content));
  }
  await yieldToEventLoop();
  blocks.push(...renderStatisticsTables(section.sensors, content.tempUnit));
  if (section.acclimation) blocks.push(renderAcclimation(section.acclimation));
  await yieldToEventLoop();
  blocks.push(...renderCalendarTables(section, content.tempUnit));

  const [firstBlock, ...otherBlocks] = blocks;
  if (!firstBlock) return markup``;
  // A single location follows the summary directly, which puts its RH chart on the first page.
  return markup`<section class="${content.sections.length > 1 && "new-page"}">
    <div class="block">${renderHeading(section)}${firstBlock}</div>
    ${otherBlocks}
  </section>`;
}
