import type { Acclimation } from "@/types/acclimation.types";
import type { QuantityChart } from "@/types/chart.types";
import type {
  EpochSeconds,
  RangeSelection,
  TimeRange,
} from "@/types/common.types";
import type { ClockCorrection, RecordLoss } from "@/types/download.types";
import type {
  CalendarUnit,
  Coverage,
  LimitSummary,
  PeriodSummary,
  ReadingSummary,
  StoredReading,
} from "@/types/history.types";
import type { Location } from "@/types/location.types";
import type { Logger } from "@/types/logger.types";
import type { PaperSize } from "@/types/ports.types";
import type { ReportAuthor, TempUnit } from "@/types/preferences.types";
import type {
  Channel,
  Metric,
  SeriesSegment,
  TimedMeasurement,
} from "@/types/reading.types";

/** A built report. Its paths are FileStore paths inside `reports/<id>/`. */
export interface Report extends TimeRange {
  id: string;
  /** A short code in the PDF and in both file names. Unlike the id, it survives a restore. */
  reference: string;
  title: string;
  locationIds: string[];
  pdfPath: string;
  csvPath: string;
  readingCount: number;
  /** The size of both files together. */
  sizeBytes: number;
  createdAt: EpochSeconds;
}

/** What a report's file paths are made from. */
export type ReportIdentity = Pick<
  Report,
  "id" | "reference" | "title" | "createdAt"
>;

/** Which readings a report holds. */
export interface ReportSelection {
  locationIds: string[];
  /** Adds the readings that this logger recorded while it was at no location. */
  unplacedLoggerId?: string;
  excludedLoggerIds?: string[];
  hiddenChannels?: Channel[];
  range: RangeSelection;
}

/** What the user types about one job. */
export interface ReportText {
  title: string;
  client: string;
  notes: string;
}

export interface ReportOptions extends ReportText {
  author: ReportAuthor;
  tempUnit: TempUnit;
  includesGraphs: boolean;
}

/** The author and the unit default to the preferences, and a blank title to one made from the locations. */
export type ReportRequest = ReportSelection & Partial<ReportOptions>;

/** What a CSV row says about a reading besides its time and values. */
export type ReadingAttributes = Pick<
  StoredReading,
  "intervalSeconds" | "quality" | "isTimeEstimated" | "source"
>;

/** One series during one placement. */
export interface ReportSensor {
  segment: SeriesSegment;
  logger: Logger;
  readingCount: number;
}

export interface ReportSection {
  /** Null for readings recorded at no location. */
  location: Location | null;
  sensors: ReportSensor[];
  /** The segments in the range that the logger and channel filters leave out. */
  omittedSegments: SeriesSegment[];
}

/** A ReportSelection resolved against the stored data. */
export interface ReportSource {
  sections: ReportSection[];
  /** Finite whenever readingCount is above 0. */
  period: TimeRange;
  readingCount: number;
}

export interface SensorFigures extends ReportSensor {
  /** Tells the sensor apart from the others of its section. */
  label: string;
  summary: ReadingSummary;
  /** Null for a metric without limits. */
  limitSummaries: Record<Metric, LimitSummary | null>;
  periodSummaries: PeriodSummary[];
  coverage: Coverage;
  /** The first and last reading in the period that are not error codes. */
  firstReading: TimedMeasurement | null;
  lastReading: TimedMeasurement | null;
  clockCorrections: ClockCorrection[];
  recordLosses: RecordLoss[];
}

export interface DatedAcclimation extends Acclimation {
  asOf: EpochSeconds;
}

export interface SectionFigures extends ReportSection {
  sensors: SensorFigures[];
  /** The unit of each sensor's periodSummaries. */
  calendarUnit: CalendarUnit;
  charts: QuantityChart[];
  acclimation: DatedAcclimation | null;
}

/** Everything that the PDF shows. */
export interface ReportContent
  extends ReportSource, ReportOptions, ReportIdentity {
  sections: SectionFigures[];
  timeZone: string;
  paperSize: PaperSize;
  appVersion: string;
}
