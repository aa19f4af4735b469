import { z } from "zod/v3";

import {
  ANCHOR_LENGTH,
  type Anchor,
  findAnchorIndex,
  findFirstUnsavedIndex,
  type KeyedRecord,
} from "@/services/bluetooth/drivers/shared/overlap";
import { addSensorChannel } from "@/services/bluetooth/drivers/shared/sensorChannel";
import {
  type DriverRecord,
  type HistoryRequest,
  MAX_BATCH_RECORD_COUNT,
} from "@/services/bluetooth/LoggerDriver";
import type { Measurement } from "@/types/reading.types";
import type { HistoryLoss } from "@/types/transport.types";
import { throwIfAborted } from "@/utils/errors";

const MAX_CONSECUTIVE_STEP_INTERVALS = 1.5;

const bookmarkSchema = z.object({
  keys: z.array(z.string()).min(1),
  time: z.number(),
  intervalSeconds: z.number().positive(),
  isTimeEstimated: z.boolean(),
  /** The number of records saved since the last download that started at the log's oldest record. */
  savedCount: z.number(),
  /** The logPosition of the clock reading that preceded the last saved record. */
  clockLogPosition: z.string().nullable(),
});

export type Bookmark = z.infer<typeof bookmarkSchema>;

export interface LogRecord
  extends KeyedRecord, Omit<DriverRecord, "measurements"> {
  measurement: Measurement;
}

type Timing = Pick<Anchor, "time" | "intervalSeconds">;

export function isConsecutive(previous: Timing, next: Timing): boolean {
  const intervalSeconds = Math.max(
    previous.intervalSeconds,
    next.intervalSeconds,
  );
  return (
    next.time - previous.time <=
    MAX_CONSECUTIVE_STEP_INTERVALS * intervalSeconds
  );
}

/** A change restarts the recording timer, so the step can span both intervals. */
function followsIntervalChange(previous: Timing, next: Timing): boolean {
  return (
    previous.intervalSeconds !== next.intervalSeconds &&
    next.time - previous.time <= previous.intervalSeconds + next.intervalSeconds
  );
}

function findLoss(
  anchor: Anchor | null,
  firstRecord: LogRecord,
): HistoryLoss | null {
  if (!anchor || isConsecutive(anchor, firstRecord)) return null;
  if (followsIntervalChange(anchor, firstRecord)) return null;
  return { kind: "span", span: { from: anchor.time, to: firstRecord.time } };
}

function advanceBookmark(
  previous: Bookmark | null,
  records: LogRecord[],
): Bookmark {
  const {
    time,
    intervalSeconds,
    isTimeEstimated = false,
    clockAnchors,
  } = records[records.length - 1];
  const keys = [...(previous?.keys ?? []), ...records.map(({ key }) => key)];
  return {
    keys: keys.slice(-ANCHOR_LENGTH),
    time,
    intervalSeconds,
    isTimeEstimated,
    savedCount: (previous?.savedCount ?? 0) + records.length,
    clockLogPosition: clockAnchors?.before?.logPosition ?? null,
  };
}

function toDriverRecord(record: LogRecord): DriverRecord {
  const { time, isTimeEstimated, clockAnchors, intervalSeconds, measurement } =
    record;
  return {
    time,
    isTimeEstimated,
    clockAnchors,
    intervalSeconds,
    measurements: [addSensorChannel(measurement)],
  };
}

/** Hands over one download's records in batches, each with the anchor after it as its bookmark. */
export class BatchWriter {
  bookmark: Bookmark | null;
  /** Records handed over in this download. */
  writtenCount = 0;
  /** The log was erased or overrun, so the next batch does not follow the saved records. */
  isAnchorLost = false;

  constructor(private readonly request: HistoryRequest) {
    this.bookmark =
      request.bookmark === null
        ? null
        : bookmarkSchema.parse(JSON.parse(request.bookmark));
  }

  /** `records` are oldest first, and start at or before the anchor, or else at the log's oldest record. */
  async writeUnsavedRecords(records: LogRecord[]): Promise<void> {
    const anchorIndex = findAnchorIndex(records, this.bookmark);
    this.isAnchorLost = anchorIndex === null;
    const startIndex =
      anchorIndex === null
        ? findFirstUnsavedIndex(records, this.bookmark)
        : anchorIndex + 1;
    await this.writeRecords(records.slice(startIndex));
  }

  /** `records` are new and oldest first. After an abort, only the first batch is written. */
  async writeRecords(records: LogRecord[]): Promise<void> {
    for (
      let start = 0;
      start < records.length;
      start += MAX_BATCH_RECORD_COUNT
    ) {
      if (start > 0) throwIfAborted(this.request.signal);
      await this.writeBatch(
        records.slice(start, start + MAX_BATCH_RECORD_COUNT),
      );
    }
  }

  private async writeBatch(records: LogRecord[]): Promise<void> {
    const bookmark = advanceBookmark(
      this.isAnchorLost ? null : this.bookmark,
      records,
    );
    await this.request.onBatch({
      records: records.map(toDriverRecord),
      bookmark: JSON.stringify(bookmark),
      loss: this.isAnchorLost ? findLoss(this.bookmark, records[0]) : null,
    });
    this.bookmark = bookmark;
    this.writtenCount += records.length;
    this.isAnchorLost = false;
  }
}
