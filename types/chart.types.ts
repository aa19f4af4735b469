import type { PlotLine, QuantityStatistics } from "@/types/history.types";
import type { Channel, Quantity, SeriesSegment } from "@/types/reading.types";

/** One sensor on one channel: a line in a chart and a row in its legend. */
export interface ChartLine {
  id: string;
  /** The channel, followed by the logger's name when several loggers share the channel. */
  label: string;
  channel: Channel;
  loggerId: string;
  loggerName: string;
  isChannelShared: boolean;
  /** Selects the colour, dash pattern and marker. */
  styleIndex: number;
  segments: SeriesSegment[];
}

export interface PlottedLine extends ChartLine {
  /** Values in °C or %. Each run is unbroken; a gap starts a new run. */
  runs: PlotLine[];
}

export interface SummarizedLine extends PlottedLine {
  /** Computed from all readings, not from the plotted points. */
  statistics: QuantityStatistics;
}

export interface QuantityChart {
  quantity: Quantity;
  /** Only the lines that have a value of the quantity. */
  lines: SummarizedLine[];
}

/** A rectangle in SVG coordinates. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}
