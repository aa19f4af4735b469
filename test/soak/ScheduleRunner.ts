import assert from "node:assert/strict";

import { DAY_SECONDS } from "@/constants/time";
import { SimulatedSht43 } from "@/dev/simulator/sensirion/SimulatedSht43";
import { createClimate } from "@/dev/simulator/climate";
import type { SimulatedLogger } from "@/dev/simulator/SimulatedLogger";
import { SIMULATED_LOGGER_FACTORIES } from "@/dev/simulator/simulatedLoggerTable";
import { getEpochSeconds } from "@/services/timers";
import {
  LOCATION_IDS,
  LOG_GEOMETRY,
  type Schedule,
  type Step,
} from "@/test/soak/schedule";
import { SoakModel } from "@/test/soak/SoakModel";
import { seedLocation } from "@/test/support/databaseFixtures";
import { injectSqlFaults } from "@/test/support/sqlFaults";
import type { TestApp } from "@/test/support/testServices";
import type { Limits } from "@/types/reading.types";
import { AppError } from "@/utils/errors";

const RECORDS_PER_SECOND = 200;

/** A fault may fail an action, but only with an error that has a message for the user. */
function assertAppError(error: unknown): void {
  if (error instanceof AppError) return;
  if (error instanceof Error && error.cause) return assertAppError(error.cause);
  throw error;
}

function addRange(indexes: Set<number>, startIndex: number, endIndex: number) {
  for (let index = startIndex; index < endIndex; index++) indexes.add(index);
}

/** Plays one schedule against the real services and keeps the model in step. */
export class ScheduleRunner {
  readonly model = new SoakModel();
  readonly logger: SimulatedLogger;
  loggerId = "";
  addedAt = 0;
  private statementsUntilFault = Infinity;
  private hasCrashed = false;
  private lastSeq = 0;
  private intervalChoices: number[] = [];
  private readonly errors: unknown[] = [];

  constructor(
    readonly app: TestApp,
    readonly schedule: Schedule,
  ) {
    const { logScale = 1 } = schedule;
    this.logger = SIMULATED_LOGGER_FACTORIES[schedule.loggerKind](app.clock, {
      capacity: (LOG_GEOMETRY.capacity + 1) * logScale - 1,
      eraseBlockSize: LOG_GEOMETRY.eraseBlockSize * logScale,
      climate: createClimate(schedule.climateSeed),
    });
    this.logger.setClockDrift(schedule.driftPpm);
    app.radio.loggers.splice(0, Infinity, this.logger);
    app.radio.updateSettings({ recordsPerSecond: RECORDS_PER_SECOND });
    injectSqlFaults(
      app.ports.sqlConnection,
      (sql) =>
        sql !== "ROLLBACK" &&
        (this.hasCrashed || this.statementsUntilFault-- === 0),
    );
  }

  async runSchedule() {
    for (const step of this.schedule.earlierSteps) await this.runStep(step);
    await this.addLogger();
    for (const step of this.schedule.steps) {
      await this.runStep(step).catch(assertAppError);
      this.trackSavedRecords();
    }
    await this.runCleanDownload();
    this.trackSavedRecords();
  }

  private async runStep(step: Step): Promise<unknown> {
    const { logger } = this;
    switch (step.kind) {
      case "waitIntervals":
        return this.waitInBackground(
          step.intervalCount * logger.getIntervalMinutes() * 60 +
            step.extraSeconds,
        );
      case "waitDays":
        return this.waitInBackground(step.dayCount * DAY_SECONDS);
      case "watchLive":
        return this.watchLive(step.seconds);
      case "changeClimate":
        return logger.setClimate({ meanRh: step.meanRh });
      case "download":
        logger.armTransferFault(step.fault);
        return this.app.clock.runUntilSettled(this.startDownload());
      case "cancelDownload":
      case "crashDuringDownload":
        void this.startDownload();
        await this.app.clock.advance(step.afterMs);
        return step.kind === "cancelDownload"
          ? this.cancelDownload()
          : this.crashAndRestart();
      case "restartApp":
        return this.crashAndRestart();
      case "changeInterval":
        return this.changeInterval(step.choiceIndex);
      case "editThreshold":
        return this.editThreshold(step.limits);
      case "move":
        return this.moveLogger(step.locationId, step.backdateSeconds);
      case "failStatement":
        this.statementsUntilFault = step.afterStatementCount;
        return;
      case "rejectedWrite":
        return logger.rejectNextWrite(step.target);
      case "clockOffset":
        return logger.setClockOffset(step.offsetSeconds);
      case "batteryChange":
        return logger.changeBattery();
      case "logReset":
        return logger.resetLog();
      case "changeBluetoothId":
        return logger.changeBluetoothId();
    }
  }

  private async addLogger() {
    const { services } = this.app;
    for (const id of LOCATION_IDS)
      await seedLocation(services.database, { id });
    const storedLogger = await this.app.addLogger(this.logger);
    this.loggerId = storedLogger.id;
    this.addedAt = storedLogger.addedAt;
    this.intervalChoices = storedLogger.supportedIntervalMinutes;
    await services.loggers.saveSettings(this.loggerId, {
      locationId: this.model.stays[0].locationId,
    });
    await this.editThreshold(this.model.limits);
    this.observeServices();
  }

  private observeServices() {
    const { downloads, live, backgroundErrors } = this.app.services;
    const { model, logger } = this;
    let endIndexAtStart = 0;
    downloads.store.subscribe((states) => {
      const state = states[this.loggerId]!;
      const oldestIndex = logger.log.getOldestIndex();
      addRange(model.offeredIndexes, oldestIndex, logger.log.getEndIndex());
      if (state.status === "queued")
        endIndexAtStart = logger.getDownloadableEndIndex();
      if (state.status === "completed")
        addRange(model.requiredIndexes, oldestIndex, endIndexAtStart);
      if (state.status === "failed") this.errors.push(state.error);
    });
    live.store.subscribe((valuesBySeriesId) => {
      for (const [seriesId, value] of Object.entries(valuesBySeriesId)) {
        model.liveValues.push({ ...value!, seriesId: Number(seriesId) });
      }
    });
    backgroundErrors.subscribe(({ error }) => this.errors.push(error));
  }

  private trackSavedRecords() {
    // Reads SQLite directly, so that an armed statement fault is left for the app.
    const [result] = this.app.ports.sqlConnection.sqlite.exec(
      `SELECT DISTINCT seq, recorded_at FROM readings WHERE seq > ${this.lastSeq} ORDER BY seq`,
    );
    for (const [seq, recordedAt] of (result?.values ?? []) as number[][]) {
      this.model.addSavedRecord(seq, recordedAt);
      this.lastSeq = seq;
    }
  }

  private async waitInBackground(seconds: number) {
    this.app.ports.device.setForeground(false);
    await this.app.clock.advance(seconds * 1000);
    this.app.ports.device.setForeground(true);
  }

  private async watchLive(seconds: number) {
    const releaseLink = this.app.services.links.holdLinks(
      [this.loggerId],
      "single",
    );
    await this.app.clock.advance(seconds * 1000);
    releaseLink();
  }

  private startDownload() {
    return this.app.services.downloads.download(this.loggerId);
  }

  private cancelDownload() {
    return this.app.clock.runUntilSettled(
      this.app.services.downloads.cancelAll(),
    );
  }

  /** Every statement fails until the old services have stopped, as if the process had been killed. */
  private async crashAndRestart() {
    this.hasCrashed = true;
    await this.cancelDownload();
    this.hasCrashed = false;
    this.statementsUntilFault = Infinity;
    await this.app.restartApp();
    this.observeServices();
  }

  private async changeInterval(choiceIndex: number) {
    const minutes =
      this.intervalChoices[choiceIndex % this.intervalChoices.length];
    if (minutes === undefined) return;
    const { log } = this.logger;
    const { eraseCount } = log.state;
    const oldestIndex = log.getOldestIndex();
    const endIndex = this.logger.getDownloadableEndIndex();
    await this.app.clock.runUntilSettled(
      this.app.services.loggers.changeInterval(this.loggerId, minutes),
    );
    // The app may erase a log only after saving it. The completed download requires the older records.
    if (log.state.eraseCount > eraseCount && endIndex > oldestIndex) {
      this.model.offeredIndexes.add(endIndex - 1);
      this.model.requiredIndexes.add(endIndex - 1);
    }
  }

  private async editThreshold(limits: Limits) {
    const { channels } = this.logger.log.geometry;
    await this.app.services.loggers.saveSettings(this.loggerId, {
      thresholdChanges: channels.map((channel) => ({
        channel,
        metric: "rh",
        ...limits,
      })),
    });
    this.model.editLimits(limits, getEpochSeconds(this.app.clock));
  }

  private async moveLogger(locationId: string | null, backdateSeconds: number) {
    const stay = this.model.stays.at(-1)!;
    if (locationId === stay.locationId) return;
    const moveTime = Math.max(
      stay.from,
      getEpochSeconds(this.app.clock) - backdateSeconds,
    );
    await this.app.services.loggers.saveSettings(this.loggerId, {
      locationId,
      moveTime,
    });
    this.model.moveLogger(locationId, moveTime);
  }

  private async runCleanDownload() {
    this.statementsUntilFault = Infinity;
    this.logger.armTransferFault(null);
    this.logger.state.pendingRejection = null;
    const { logger } = this;
    await this.waitInBackground(1);
    while (logger instanceof SimulatedSht43 && logger.hasPageFullFault())
      await this.waitInBackground(logger.getIntervalMinutes() * 60);
    const result = await this.app.clock.runUntilSettled(this.startDownload());
    if (result.status === "failed") throw result.error;
    assert.equal(result.status, "completed");
    this.errors.forEach(assertAppError);
  }
}
