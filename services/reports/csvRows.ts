// The CSV's inner loop. It joins cached texts and skips decoding, because it runs millions of times.
import {
  type ReadingColumns,
  unpackAttributes,
} from "@/database/readings/readingColumns";
import type { TempUnit } from "@/types/preferences.types";
import type { Metric } from "@/types/reading.types";
import { formatRowEnd, formatValueCell } from "@/utils/report/csvFormat";
import { memoizeFormatter } from "@/utils/report/memoizeFormatter";
import { createTimestampFormatter } from "@/utils/report/timestampFormat";

/** One formatter should serve a whole file, so that its caches fill once. */
export function createCsvRowFormatter(
  tempUnit: TempUnit,
): (sensorCells: string, columns: ReadingColumns) => string {
  function createCellFormatter(
    metric: Metric,
  ): (hundredths: number | null) => string {
    return memoizeFormatter(
      (hundredths) => `,${formatValueCell(hundredths, metric, tempUnit)}`,
    );
  }

  const formatTimestamp = createTimestampFormatter();
  const formatTemperature = createCellFormatter("tempC");
  const formatRh = createCellFormatter("rh");
  const formatAttributes = memoizeFormatter(
    (packed: number) => `,${formatRowEnd(unpackAttributes(packed))}`,
  );
  return (sensorCells, columns) => {
    const { times, tempHundredths, rhHundredths, packedAttributes } = columns;
    const rowStart = `${sensorCells},`;
    let text = "";
    for (let index = 0; index < times.length; index++) {
      text += rowStart;
      text += formatTimestamp(times[index]);
      text += formatTemperature(tempHundredths[index]);
      text += formatRh(rhHundredths[index]);
      text += formatAttributes(packedAttributes[index]);
    }
    return text;
  };
}
