import type { DatabaseHandle } from "@/database/connection";
import { listLocations } from "@/database/locations/locations";
import { getSegmentPlots } from "@/database/readings/readingPlots";
import {
  summarizeGroups,
  summarizeReadings,
} from "@/database/readings/readingSummaries";
import type { ChartLine, QuantityChart } from "@/types/chart.types";
import type { TimeRange } from "@/types/common.types";
import type { Location } from "@/types/location.types";
import type { Quantity, SeriesSegment } from "@/types/reading.types";
import { hasWoodMoisture } from "@/utils/locations/subfloor";

/** One logger's history can hold both wood and concrete subfloors. */
function listWoodSegments(
  line: ChartLine,
  locations: Location[],
): SeriesSegment[] {
  return line.segments.filter(({ channel, locationId }) => {
    const location = locations.find(({ id }) => id === locationId);
    return hasWoodMoisture(channel, location?.subfloorMaterial ?? null);
  });
}

/** Returns the points and statistics of each quantity, in the order of `quantities`. */
export async function getQuantityCharts(
  db: DatabaseHandle,
  lines: ChartLine[],
  range: TimeRange,
  quantities: readonly Quantity[],
): Promise<QuantityChart[]> {
  const locations = await listLocations(db);
  const allSegments = lines.flatMap((line) => line.segments);
  const plots = await getSegmentPlots(db, allSegments, range, quantities);
  const charts = quantities.map((quantity): QuantityChart => ({
    quantity,
    lines: [],
  }));
  const summaries = await summarizeGroups(
    db,
    lines.map((line) => line.segments),
    range,
    quantities,
  );

  for (const [lineIndex, line] of lines.entries()) {
    const summary = summaries[lineIndex];
    const woodSegments = listWoodSegments(line, locations);
    const woodSummary =
      woodSegments.length === line.segments.length
        ? summary
        : await summarizeReadings(db, woodSegments, range, ["woodMoisture"]);

    for (const { quantity, lines: chartLines } of charts) {
      const isWoodMoisture = quantity === "woodMoisture";
      const segments = isWoodMoisture ? woodSegments : line.segments;
      const statistics = (isWoodMoisture ? woodSummary : summary).statistics[
        quantity
      ];
      const runs = plots
        .filter((plot) => segments.includes(plot.segment))
        .flatMap((plot) => plot.lines[quantity] ?? []);
      if (statistics) chartLines.push({ ...line, segments, runs, statistics });
    }
  }
  return charts;
}
