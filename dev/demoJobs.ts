// Demo jobs. Their history is downloaded from simulated loggers through the real drivers.
import { DAY_SECONDS, MINUTE_SECONDS } from "@/constants/time";
import { saveThresholds } from "@/database/alerts/thresholds";
import { moveLogger } from "@/database/locations/placements";
import { findLoggerBySerial, updateLogger } from "@/database/loggers/loggers";
import { type Climate, createClimate } from "@/dev/simulator/climate";
import {
  type OpenProfileModel,
  SimulatedOpenLogger,
} from "@/dev/simulator/openProfile/SimulatedOpenLogger";
import type { SimulatedLogger } from "@/dev/simulator/SimulatedLogger";
import type { Services } from "@/services/createServices";
import { getEpochSeconds } from "@/services/timers";
import type { ThresholdChange } from "@/types/alert.types";
import type { EpochSeconds } from "@/types/common.types";
import type { LocationFields } from "@/types/location.types";
import type { Clock } from "@/types/ports.types";
import { AppError } from "@/utils/errors";

interface DemoLogger {
  model: OpenProfileModel;
  serial: string;
  nickname: string;
  intervalMinutes: number;
}

interface DemoJob {
  location: LocationFields;
  dayCount: number;
  hasLeak: boolean;
  loggers: DemoLogger[];
}

const DEMO_JOBS: DemoJob[] = [
  {
    location: {
      name: "Kitchen",
      notes: "White oak plank over plywood",
      flooringType: "plank",
      subfloorMaterial: "wood",
    },
    dayCount: 90,
    hasLeak: true,
    loggers: [
      {
        model: "floor",
        serial: "FL-730152",
        nickname: "By the sink",
        intervalMinutes: 15,
      },
      {
        model: "ambientV2",
        serial: "A2-004417",
        nickname: "Pantry wall",
        intervalMinutes: 30,
      },
    ],
  },
  {
    location: {
      name: "Gym, north court",
      notes: "Maple strip on sleepers",
      flooringType: "strip",
      subfloorMaterial: "wood",
    },
    dayCount: 150,
    hasLeak: false,
    loggers: [
      {
        model: "floor",
        serial: "FL-730688",
        nickname: "Centre circle",
        intervalMinutes: 60,
      },
      {
        model: "ambientV1",
        serial: "A1-052960",
        nickname: "Scoreboard",
        intervalMinutes: 60,
      },
    ],
  },
  {
    location: {
      name: "Showroom",
      notes: "Walnut plank on a slab",
      flooringType: "plank",
      subfloorMaterial: "concrete",
    },
    dayCount: 12,
    hasLeak: false,
    loggers: [
      {
        model: "ambientV2",
        serial: "A2-009035",
        nickname: "Front desk",
        intervalMinutes: 15,
      },
    ],
  },
];

const AMBIENT_THRESHOLDS: ThresholdChange[] = [
  { channel: "ambient", metric: "rh", min: 30, max: 50 },
  { channel: "ambient", metric: "tempC", min: 15.56, max: 26.67 },
];

const FLOOR_THRESHOLDS: ThresholdChange[] = [
  { channel: "floor", metric: "rh", min: 30, max: 50 },
  { channel: "subfloor", metric: "rh", max: 60 },
];

/** A slow leak that reaches the subfloor 24 days ago and the floor 6 days later. */
function createLeak(now: EpochSeconds): Climate["rhOffsets"] {
  const getTimeDaysAgo = (dayCount: number): EpochSeconds =>
    now - dayCount * DAY_SECONDS;
  return {
    subfloor: [
      [getTimeDaysAgo(24), 0],
      [getTimeDaysAgo(17), 15],
      [getTimeDaysAgo(9), 27],
      [getTimeDaysAgo(2), 33],
    ],
    floor: [
      [getTimeDaysAgo(18), 0],
      [getTimeDaysAgo(8), 9],
      [now, 16],
    ],
  };
}

/** The demo jobs' simulated loggers, keyed by serial and out of range until the jobs are loaded. */
export function createDemoLoggers(
  clock: Clock,
): Record<string, SimulatedLogger> {
  const loggersBySerial: Record<string, SimulatedLogger> = {};
  for (const [jobIndex, job] of DEMO_JOBS.entries()) {
    const climate = createClimate(100 * (jobIndex + 1));
    for (const { model, serial, intervalMinutes } of job.loggers) {
      loggersBySerial[serial] = new SimulatedOpenLogger(clock, model, {
        serial,
        intervalMinutes,
        climate,
      });
      loggersBySerial[serial].setHidden(true);
    }
  }
  return loggersBySerial;
}

async function addDemoLogger(
  services: Services,
  simulated: SimulatedLogger,
  nickname: string,
  locationId: string,
): Promise<void> {
  const { id: loggerId, model } = await services.links.addLogger(
    simulated.getAddress(),
    new AbortController().signal,
  );
  const now = getEpochSeconds(services.clock);
  await services.database.write(async (db) => {
    await updateLogger(db, loggerId, { nickname, wasEverPlaced: false });
    await moveLogger(db, { loggerId, locationId, channelLabel: null }, now);
    await saveThresholds(
      db,
      loggerId,
      model === "floor" ? FLOOR_THRESHOLDS : AMBIENT_THRESHOLDS,
      now,
    );
  });
  const result = await services.downloads.download(loggerId);
  if (result.status === "failed") throw result.error;
}

export async function loadDemoJobs(
  services: Services,
  loggersBySerial: Record<string, SimulatedLogger>,
): Promise<void> {
  for (const serial of Object.keys(loggersBySerial)) {
    if (await services.database.read((db) => findLoggerBySerial(db, serial))) {
      throw new AppError(
        `Demo logger ${serial} already exists`,
        "The demo jobs are already loaded. Delete all data to load them again.",
      );
    }
  }
  for (const job of DEMO_JOBS) {
    const location = await services.locations.createLocation(job.location);
    for (const { serial, nickname, intervalMinutes } of job.loggers) {
      const simulated = loggersBySerial[serial];
      simulated.setHidden(false);
      if (job.hasLeak)
        simulated.setClimate({
          rhOffsets: createLeak(getEpochSeconds(services.clock)),
        });
      simulated.holdRecords(
        (job.dayCount * DAY_SECONDS) / (intervalMinutes * MINUTE_SECONDS),
      );
      await addDemoLogger(services, simulated, nickname, location.id);
    }
  }
}
