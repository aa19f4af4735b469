import { CLOCK_TOLERANCE_SECONDS } from "@/constants/clock";
import type { ReportContent } from "@/types/report.types";
import { type Markup, markup } from "@/utils/report/pdf/markup";
import { renderEntries } from "@/utils/report/pdf/tables";
import { createFileBaseName } from "@/utils/report/reportNames";
import { formatDuration } from "@/utils/timeFormat";
import { formatCount, joinMetadata } from "@/utils/valueFormat";

const METHOD_TEXTS = {
  "Means and durations":
    "A reading is one sensor's temperature and relative humidity (RH) at one time. It stands for the interval at which it was recorded: means are weighted by those intervals, and durations are their sum, rounded down. “Of the time” means of the time with readings. The first and last day or month of a table may be partial.",
  "Limits and excursions":
    "The limits are those last set in the app for the logger at that location, applied to the whole period. A value equal to a limit is within it. Values are compared in hundredths of a percent or of a degree Celsius, and printed to one decimal. An excursion is an unbroken run of readings beyond one limit.",
  "Gaps and coverage":
    "More than two intervals without a usable reading is a gap. Nothing is filled in, and a gap ends an excursion. Coverage is the share of the logger's time at the location, within the period, that is not in a gap.",
  "Suspect readings":
    "RH from −10 to 0 % or from 100 to 120 % is what a very dry or wet sensor reads. It is counted as 0 or 100 % and marked suspect. RH beyond that is an error code: the reading is in the count and the CSV, and in no graph or statistic.",
  Clocks: `A logger's clock is compared with the phone's when they connect. Its times are corrected when the two differ by more than ${formatDuration(CLOCK_TOLERANCE_SECONDS)}. A logger without a clock is dated from the phone's. A time is marked estimated when a clock restart or unmeasured drift could put it further off than that; a quartz clock drifts by at most about 2 min a month. The values are as recorded.`,
  Estimates:
    "Wood moisture content (MC) is the equilibrium value for each reading's temperature and RH (USDA Wood Handbook, equation 4-5). It ignores species and the time that wood takes to follow the air, is not a meter reading, and is not given for concrete. Dew point uses the Magnus formula.",
  Graphs:
    "A long series is drawn from the lowest and highest reading of each short span, so no peak is lost. Figures come from all readings, never from the drawn points.",
};

/** One block, so that the signature never stands on a page of its own. */
export function renderMethodAndSignature(content: ReportContent): Markup {
  const { author, readingCount, appVersion } = content;
  const entries = Object.entries(METHOD_TEXTS).map(([heading, text]) => ({
    heading,
    lines: [text],
  }));
  return markup`<div class="block">
    <div class="method">${renderEntries(markup`<h2>Method</h2>`, entries)}</div>
    <p class="statement">
      This report states what the loggers recorded. It gives no opinion on cause or fault.
      It was made with Stillgrain ${appVersion}, which does not calibrate sensors.
      The file “${createFileBaseName(content)}.csv” lists the ${formatCount(readingCount, "reading")} of the period, so that the figures can be checked.
    </p>
    <div class="columns signature">
      <dl><dt>Signature</dt><dd>${joinMetadata(author.name, author.company)}</dd></dl>
      <dl><dt>Date</dt></dl>
    </div>
  </div>`;
}
