import { insertLocation, updateLocation } from "@/database/locations";
import type { CoreDependencies } from "@/services/CoreDependencies";
import { getEpochSeconds } from "@/services/timers";
import type { Location, LocationFields } from "@/types/location.types";
import { parseTextField } from "@/utils/textFields";

type Dependencies = Pick<CoreDependencies, "database" | "clock" | "device">;

type LocationInput = Pick<LocationFields, "name"> & Partial<LocationFields>;

function parseLocationInput(input: LocationInput): LocationFields {
  return {
    name: parseTextField("locationName", input.name),
    notes: parseTextField("locationNotes", input.notes ?? "") || null,
    flooringType: input.flooringType ?? null,
    subfloorMaterial: input.subfloorMaterial ?? null,
  };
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
}
