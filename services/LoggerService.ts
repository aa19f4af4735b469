import { realignAlerts } from "@/database/alerts/alertRealignment";
import { saveThresholds } from "@/database/alerts/thresholds";
import type { DatabaseHandle } from "@/database/connection";
import {
  deletePlacement,
  listLoggerPlacements,
  moveLogger,
  updateChannelLabel,
  updatePlacementSpan,
} from "@/database/locations/placements";
import {
  deleteLogger,
  getLogger,
  updateLogger,
} from "@/database/loggers/loggers";
import type { AlertService } from "@/services/AlertService";
import type { CoreDependencies } from "@/services/CoreDependencies";
import type { DownloadService } from "@/services/DownloadService";
import type { LinkService } from "@/services/LinkService";
import { runWithLoggersStopped } from "@/services/runWithLoggersStopped";
import { getEpochSeconds } from "@/services/timers";
import type { ThresholdChange } from "@/types/alert.types";
import type { EpochSeconds, TimeRange } from "@/types/common.types";
import type { Placement } from "@/types/location.types";
import type { Channel } from "@/types/reading.types";
import { AppError, CancelledError, getUserMessage } from "@/utils/errors";
import { isOpenPlacement } from "@/utils/locations/placementRules";
import { createIntervalUpdate } from "@/utils/loggers/loggerMemory";
import { parseTextField } from "@/utils/textFields";

type Dependencies = Pick<CoreDependencies, "database" | "clock"> & {
  alerts: AlertService;
  downloads: DownloadService;
  links: LinkService;
};

/** The settings that are stored on the phone. An omitted field keeps its value. */
export interface LoggerSettings {
  nickname?: string;
  /** Null unassigns the logger. */
  locationId?: string | null;
  /** When a change of locationId takes effect; see LoggerMove.time for the default. */
  moveTime?: EpochSeconds;
  channelLabel?: Channel | null;
  thresholdChanges?: ThresholdChange[];
}

async function writeSettings(
  db: DatabaseHandle,
  loggerId: string,
  settings: LoggerSettings,
  now: EpochSeconds,
): Promise<void> {
  const { nickname, locationId, moveTime, channelLabel } = settings;
  const placement = (await listLoggerPlacements(db, loggerId)).find(
    isOpenPlacement,
  );
  const isMove =
    locationId !== undefined && locationId !== (placement?.locationId ?? null);

  // The move comes first, so that the closed placement keeps the previous settings.
  if (isMove)
    await moveLogger(
      db,
      { loggerId, locationId, channelLabel: null, time: moveTime },
      now,
    );
  if (channelLabel !== undefined)
    await updateChannelLabel(db, loggerId, channelLabel);
  if (nickname !== undefined)
    await updateLogger(db, loggerId, {
      nickname: parseTextField("nickname", nickname) || null,
    });
  await saveThresholds(db, loggerId, settings.thresholdChanges ?? [], now);
  if (isMove) await realignAlerts(db, loggerId);
}

export class LoggerService {
  constructor(private readonly dependencies: Dependencies) {}

  /** Saves in one transaction and needs no link. */
  async saveSettings(
    loggerId: string,
    settings: LoggerSettings,
  ): Promise<void> {
    const { database, clock, alerts } = this.dependencies;
    await database.write((db) =>
      writeSettings(db, loggerId, settings, getEpochSeconds(clock)),
    );
    await alerts.requestPermissionIfNeeded(settings.thresholdChanges ?? []);
  }

  /** Stores the interval once the logger has accepted it. A log that the change erases is downloaded first. */
  async changeInterval(
    loggerId: string,
    intervalMinutes: number,
    signal?: AbortSignal,
  ): Promise<void> {
    const { database, clock, links } = this.dependencies;
    const logger = await database.read((db) => getLogger(db, loggerId));
    if (logger.intervalMinutes === intervalMinutes) return;
    if (logger.intervalChangeErasesLog) {
      await this.downloadBeforeErase(loggerId);
      // A long download misses the records that were logged while it ran.
      await this.downloadBeforeErase(loggerId);
    }
    await links.runWithLink(loggerId, { signal }, (link) =>
      link.writeInterval(intervalMinutes),
    );
    await database.write(async (db) => {
      const currentLogger = await getLogger(db, loggerId);
      const changes = createIntervalUpdate(
        currentLogger,
        intervalMinutes,
        getEpochSeconds(clock),
      );
      await updateLogger(db, loggerId, changes);
    });
  }

  async correctPlacement(placement: Placement, span: TimeRange): Promise<void> {
    const { database, clock } = this.dependencies;
    await database.write(async (db) => {
      await updatePlacementSpan(
        db,
        { ...placement, ...span },
        getEpochSeconds(clock),
      );
      await realignAlerts(db, placement.loggerId);
    });
  }

  async deletePlacement(placement: Placement): Promise<void> {
    await this.dependencies.database.write(async (db) => {
      await deletePlacement(db, placement.id);
      await realignAlerts(db, placement.loggerId);
    });
  }

  async forgetLogger(loggerId: string): Promise<void> {
    await runWithLoggersStopped(this.dependencies, [loggerId], () =>
      this.dependencies.database.write((db) => deleteLogger(db, loggerId)),
    );
  }

  private async downloadBeforeErase(loggerId: string): Promise<void> {
    const result = await this.dependencies.downloads.download(loggerId);
    if (result.status === "cancelled") throw new CancelledError();
    if (result.status === "failed")
      throw new AppError(
        `Download before the interval change of logger ${loggerId} failed`,
        `Its history could not be downloaded first. ${getUserMessage(result.error)}`,
        { cause: result.error },
      );
  }
}
