import type { SimulatedRecord } from "@/dev/simulator/SimulatedLog";
import type { SimulatedLogger } from "@/dev/simulator/SimulatedLogger";
import { SimulatedRadio } from "@/dev/simulator/SimulatedRadio";
import { createTransport } from "@/services/bluetooth/createTransport";
import { TEST_START_TIME } from "@/test/support/testPorts";
import { VirtualClock } from "@/test/support/VirtualClock";
import type { Clock } from "@/types/ports.types";
import type { Advertisement } from "@/types/radio.types";
import type {
  DiscoveredLogger,
  HistoryBatch,
  HistoryCursor,
  HistoryLoss,
  HistoryProgress,
  HistoryRecord,
  LoggerAddress,
  LoggerLink,
} from "@/types/transport.types";

interface DownloadOptions {
  /** By default each download makes a new connection. */
  link?: LoggerLink;
  cancelAfterCount?: number;
  beforeSave?(batch: HistoryBatch): void;
}

export function createAdvertisement(
  fields: Partial<Advertisement>,
): Advertisement {
  return {
    bluetoothId: "id",
    rssi: -60,
    localName: null,
    manufacturerData: null,
    serviceData: {},
    ...fields,
  };
}

/** Each record's values at the stored precision, for comparing saved records with logged ones. */
export function listValues(records: (HistoryRecord | SimulatedRecord)[]) {
  return records.map(({ measurements }) =>
    measurements
      .map(
        ({ channel, tempC, rh }) =>
          `${channel} ${tempC?.toFixed(2)} ${rh?.toFixed(2)}`,
      )
      .join(),
  );
}

/** The real transport over one simulated logger, with arrays in place of the database. */
export function createDriverFixture<Logger extends SimulatedLogger>(
  createLogger: (clock: Clock) => Logger,
) {
  const clock = new VirtualClock(TEST_START_TIME * 1000);
  const phone = { clockOffsetSeconds: 0 };
  const logger = createLogger(clock);
  const radio = new SimulatedRadio(clock, [logger]);
  const transport = createTransport(radio, {
    getTimeMs: () => clock.getTimeMs() + phone.clockOffsetSeconds * 1000,
    startTimer: (delayMs, onElapsed) => clock.startTimer(delayMs, onElapsed),
  });
  const cursor: HistoryCursor = {
    lastSeq: 0,
    bookmark: null,
    clockReadings: [],
  };
  const savedRecords: HistoryRecord[] = [];
  const losses: HistoryLoss[] = [];
  const progressReports: HistoryProgress[] = [];

  async function scanLoggers() {
    const loggersById = new Map<string, DiscoveredLogger>();
    const stopScan = transport.scan(
      (found) => loggersById.set(found.bluetoothId, found),
      (error) => {
        throw error;
      },
    );
    await clock.advance(1_000);
    stopScan();
    return [...loggersById.values()];
  }

  function openLink(address: LoggerAddress = logger.getAddress()) {
    return clock.runUntilSettled(
      transport.connect(address, {
        signal: new AbortController().signal,
        onIdentified: async () => {},
        onClockRead: async (reading) => void cursor.clockReadings.push(reading),
      }),
    );
  }

  /** Resolves to the records that this download saved. */
  async function downloadHistory(options: DownloadOptions = {}) {
    const link = options.link ?? (await openLink());
    const controller = new AbortController();
    const previousCount = savedRecords.length;
    const saveBatch = async (batch: HistoryBatch) => {
      options.beforeSave?.(batch);
      savedRecords.push(...batch.records);
      if (batch.loss) losses.push(batch.loss);
      cursor.lastSeq = savedRecords.length;
      cursor.bookmark = batch.bookmark;
    };
    const onProgress = (progress: HistoryProgress) => {
      progressReports.push(progress);
      if (progress.receivedCount >= (options.cancelAfterCount ?? Infinity))
        controller.abort();
    };
    try {
      await clock.runUntilSettled(
        link.fetchAfter(cursor, saveBatch, {
          signal: controller.signal,
          onProgress,
        }),
      );
    } finally {
      if (!options.link) await link.close();
    }
    return savedRecords.slice(previousCount);
  }

  function advanceIntervals(intervalCount: number) {
    return clock.advance(intervalCount * logger.getIntervalMinutes() * 60_000);
  }

  return {
    clock,
    phone,
    radio,
    logger,
    cursor,
    savedRecords,
    losses,
    progressReports,
    scanLoggers,
    openLink,
    downloadHistory,
    advanceIntervals,
  };
}
