import { eq } from "drizzle-orm";

import type { DatabaseHandle } from "@/database/connection";
import { definePreparedQuery } from "@/database/preparedQuery";
import { locations } from "@/database/schema";
import type { Location } from "@/types/location.types";

const NAME_COLLATOR = new Intl.Collator(undefined, { numeric: true });

const selectLocations = definePreparedQuery((orm) =>
  orm.select().from(locations),
);

export async function insertLocation(
  db: DatabaseHandle,
  location: Location,
): Promise<void> {
  await db.orm.insert(locations).values(location);
}

export async function findLocation(
  db: DatabaseHandle,
  locationId: string,
): Promise<Location | null> {
  const [location] = await db.orm
    .select()
    .from(locations)
    .where(eq(locations.id, locationId));
  return location ?? null;
}

/** Ordered by name in the phone's locale, which SQLite's collations cannot do. */
export async function listLocations(db: DatabaseHandle): Promise<Location[]> {
  const rows = await selectLocations(db);
  return rows.sort((first, second) =>
    NAME_COLLATOR.compare(first.name, second.name),
  );
}

export async function updateLocation(
  db: DatabaseHandle,
  locationId: string,
  changes: Omit<Location, "id" | "createdAt">,
): Promise<void> {
  await db.orm
    .update(locations)
    .set(changes)
    .where(eq(locations.id, locationId));
}

/** Cascades to the location's placements. Its loggers and their readings stay. */
export async function deleteLocation(
  db: DatabaseHandle,
  locationId: string,
): Promise<void> {
  await db.orm.delete(locations).where(eq(locations.id, locationId));
}
