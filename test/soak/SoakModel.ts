import { MIN_TIME } from "@/constants/time";
import type { Limits } from "@/types/reading.types";

interface Stay {
  from: number;
  locationId: string | null;
  /** The RH limits when the logger left the location. */
  finalLimits?: Limits;
}

/** What the app should know, tracked from the schedule without reading the app's placements or thresholds. */
export class SoakModel {
  limits: Limits = { min: 30, max: 60 };
  readonly stays: Stay[] = [{ from: MIN_TIME, locationId: "job-a" }];
  /** Indexes of the records that the logger held during any download. Only these may be stored. */
  readonly offeredIndexes = new Set<number>();
  /** Indexes of the records that the logger held throughout a completed download. These must be stored. */
  readonly requiredIndexes = new Set<number>();
  /** The RH limits that applied to each stored record when it was saved. */
  readonly judgedRecords = new Map<
    number,
    { recordedAt: number; limits: Limits }
  >();
  readonly liveValues: {
    seriesId: number;
    recordedAt: number;
    rh: number | null;
  }[] = [];
  /** The times of moves and threshold edits, each of which may end a breach. */
  readonly editTimes: number[] = [];

  getStayAt(time: number) {
    return this.stays.findLast(({ from }) => from <= time)!;
  }

  addSavedRecord(seq: number, recordedAt: number) {
    const limits = this.getStayAt(recordedAt).finalLimits ?? this.limits;
    this.judgedRecords.set(seq, { recordedAt, limits });
  }

  editLimits(limits: Limits, time: number) {
    this.limits = limits;
    this.editTimes.push(time);
  }

  moveLogger(locationId: string | null, time: number) {
    const stay = this.stays.at(-1)!;
    if (stay.locationId !== null) stay.finalLimits = this.limits;
    this.stays.push({ from: time, locationId });
    this.editTimes.push(time);
    // A backdated move judges later records again, so a limit that has since been edited no longer binds.
    for (const [seq, record] of this.judgedRecords) {
      if (record.recordedAt >= time && record.limits !== this.limits)
        this.judgedRecords.delete(seq);
    }
  }
}
