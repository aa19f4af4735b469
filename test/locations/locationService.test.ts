import { findLocation } from "@/database/locations/locations";
import { getHomeSummary } from "@/database/locations/locationSummaries";
import { createLocationTestApp } from "@/test/locations/locationTestApp";
import {
  seedLocation,
  seedLogger,
  seedPlacement,
} from "@/test/support/databaseFixtures";
import { createTestServices } from "@/test/support/testServices";
import { searchLocations } from "@/utils/search";

test.each([
  ["a name of spaces", { name: "   " }, "Enter a name for the location."],
  [
    "a name of 61 characters",
    { name: "x".repeat(61) },
    "Name can be at most 60 characters.",
  ],
  [
    "notes of 2,001 characters",
    { name: "Hall", notes: "x".repeat(2_001) },
    "Notes can be at most 2,000 characters.",
  ],
])("a location with %s is rejected", async (_, input, userMessage) => {
  const { services } = await createTestServices();
  await expect(services.locations.createLocation(input)).rejects.toMatchObject({
    userMessage,
  });
});

test.each([
  ["accents", "Entrée, Küche"],
  ["60 emoji", "🪵".repeat(60)],
  ["quotes and markup", `O'Neil "<b>"; --`],
])(
  "a name with %s is stored as typed, without surrounding spaces",
  async (_, name) => {
    const { services } = await createTestServices();
    const { id } = await services.locations.createLocation({
      name: ` ${name} `,
    });
    expect(
      await services.database.read((db) => findLocation(db, id)),
    ).toMatchObject({ name, notes: null });
  },
);

test("an edit changes updatedAt and keeps createdAt", async () => {
  const { services, clock, kitchen } = await createLocationTestApp();
  await clock.advance(60_000);
  await services.locations.updateLocation(kitchen.id, {
    name: "Hall",
    flooringType: "plank",
  });
  expect(
    await services.database.read((db) => findLocation(db, kitchen.id)),
  ).toEqual({
    ...kitchen,
    name: "Hall",
    flooringType: "plank",
    updatedAt: kitchen.createdAt + 60,
  });
});

test("locations are ordered by name, with numbers by value", async () => {
  const { services } = await createTestServices();
  for (const name of ["Unit 10", "attic", "Unit 2", "École"])
    await services.locations.createLocation({ name });
  const { summaries } = await services.database.read(getHomeSummary);
  expect(summaries.map(({ location }) => location.name)).toEqual([
    "attic",
    "École",
    "Unit 2",
    "Unit 10",
  ]);
});

test("the home summary's statement count does not grow with locations", async () => {
  async function countStatements(locationCount: number) {
    const {
      services: { database },
      ports,
    } = await createTestServices();
    for (let index = 0; index < locationCount; index++) {
      const { id: locationId } = await seedLocation(database);
      const { id: loggerId } = await seedLogger(database);
      await seedPlacement(database, { locationId, loggerId });
    }
    const executeSpy = jest.spyOn(ports.sqlConnection, "execute");
    await database.read(getHomeSummary);
    return executeSpy.mock.calls.length;
  }
  expect(await countStatements(20)).toBe(await countStatements(1));
});

test.each([
  ["  KITCHEN ", ["Kitchen"]],
  ["entree", ["O’Neil, entrée"]],
  ["entrée  o'neil", ["O’Neil, entrée"]],
  ["oak", ["O’Neil, entrée"]],
  ["centre circle", ["Gym"]],
  ["attic", []],
])("searching for %j finds %j", async (searchText, expectedNames) => {
  const { services, saveSettings, gym } = await createLocationTestApp();
  await services.locations.createLocation({
    name: "O’Neil, entrée",
    notes: "White oak",
  });
  await saveSettings({ locationId: gym.id, nickname: "Centre circle" });
  const { summaries } = await services.database.read(getHomeSummary);
  expect(
    searchLocations(summaries, searchText).map(({ location }) => location.name),
  ).toEqual(expectedNames);
});
