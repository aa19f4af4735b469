import { realignAlerts } from "@/database/alerts/alertRealignment";
import type { DatabaseHandle } from "@/database/connection";
import { deleteLocationHistory } from "@/database/locations/locationDeletion";
import {
  deleteLocation,
  insertLocation,
  updateLocation,
} from "@/database/locations/locations";
import { listLocationPlacements } from "@/database/locations/placements";
import { deleteLocationReports } from "@/database/reports/reports";
import type { CoreDependencies } from "@/services/CoreDependencies";
import type { DownloadService } from "@/services/DownloadService";
import type { LinkService } from "@/services/LinkService";
import type { ReportService } from "@/services/ReportService";
import { runWithLoggersStopped } from "@/services/runWithLoggersStopped";
import { getEpochSeconds } from "@/services/timers";
import type { Location, LocationFields } from "@/types/location.types";
import { parseTextField } from "@/utils/textFields";

type Dependencies = Pick<CoreDependencies, "database" | "clock" | "device"> & {
  downloads: DownloadService;
  links: LinkService;
  reports: ReportService;
};

/** What deleting a location does with its loggers and their readings. */
export type LoggerDisposal = "unassign" | "delete";

type LocationInput = Pick<LocationFields, "name"> & Partial<LocationFields>;

function parseLocationInput(input: LocationInput): LocationFields {
  return {
    name: parseTextField("locationName", input.name),
    notes: parseTextField("locationNotes", input.notes ?? "") || null,
    flooringType: input.flooringType ?? null,
    subfloorMaterial: input.subfloorMaterial ?? null,
  };
}

async function listLinkedLoggerIds(
  db: DatabaseHandle,
  locationId: string,
): Promise<string[]> {
  const rows = await listLocationPlacements(db, locationId);
  return [...new Set(rows.map(({ logger }) => logger.id))];
}

async function deleteLocationRows(
  db: DatabaseHandle,
  locationId: string,
  disposal: LoggerDisposal,
): Promise<void> {
  await deleteLocationReports(db, locationId);
  if (disposal === "delete") await deleteLocationHistory(db, locationId);
  const remainingLoggerIds = await listLinkedLoggerIds(db, locationId);
  await deleteLocation(db, locationId);
  for (const loggerId of remainingLoggerIds) await realignAlerts(db, loggerId);
}

export class LocationService {
  constructor(private readonly dependencies: Dependencies) {}

  async createLocation(input: LocationInput): Promise<Location> {
    const { database, clock, device } = this.dependencies;
    const now = getEpochSeconds(clock);
    const location = {
      ...parseLocationInput(input),
      id: device.createId(),
      createdAt: now,
      updatedAt: now,
    };
    await database.write((db) => insertLocation(db, location));
    return location;
  }

  async updateLocation(
    locationId: string,
    input: LocationInput,
  ): Promise<void> {
    const { database, clock } = this.dependencies;
    const changes = {
      ...parseLocationInput(input),
      updatedAt: getEpochSeconds(clock),
    };
    await database.write((db) => updateLocation(db, locationId, changes));
  }

  async deleteLocation(
    locationId: string,
    disposal: LoggerDisposal,
  ): Promise<void> {
    const { database, reports } = this.dependencies;
    await reports.cancelBuild();
    const loggerIds = await database.read((db) =>
      listLinkedLoggerIds(db, locationId),
    );
    await runWithLoggersStopped(this.dependencies, loggerIds, () =>
      database.write((db) => deleteLocationRows(db, locationId, disposal)),
    );
    await reports.removeOrphanedFiles();
  }
}
