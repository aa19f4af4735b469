import {
  acknowledgeAlert,
  acknowledgeAllAlerts,
  countUnacknowledgedAlerts,
  deleteAlertEvents,
  listAlerts,
  listOpenAlerts,
} from "@/database/alerts/alertEvents";
import { createAlertFixture, getTime } from "@/test/alerts/alertFixture";
import { seedLocation } from "@/test/support/databaseFixtures";
import type { AlertEvent } from "@/types/alert.types";

const NOW = getTime("12:00");

/** Two alerts at A, one at no location, and an open one at B. */
async function createFourAlerts() {
  const fixture = await createAlertFixture();
  for (const id of ["A", "B"]) await seedLocation(fixture.database, { id });
  await fixture.moveLogger("A");
  await fixture.moveLogger(null, getTime("10:00"));
  await fixture.moveLogger("B", getTime("10:30"));
  await fixture.download(getTime("09:00"), [61, 50, 62, 50, 63, 50, 64]);
  return fixture;
}

test("counts unacknowledged alerts by location and in all", async () => {
  const { database } = await createFourAlerts();
  expect(await database.read(countUnacknowledgedAlerts)).toEqual({
    totalCount: 4,
    countByLocationId: { A: 2, B: 1 },
  });
});

test("acknowledging an alert moves only it to the acknowledged list", async () => {
  const fixture = await createFourAlerts();
  const [, { id }] = await fixture.listAlerts();
  await fixture.database.write((db) => acknowledgeAlert(db, id, NOW));
  expect(
    await fixture.database.read((db) =>
      listAlerts(db, { acknowledged: true }, null, 10),
    ),
  ).toMatchObject([{ id }]);
});

test("acknowledging all of a location's alerts leaves the others new", async () => {
  const { database } = await createFourAlerts();
  await database.write((db) => acknowledgeAllAlerts(db, "A", NOW));
  expect(await database.read(countUnacknowledgedAlerts)).toEqual({
    totalCount: 2,
    countByLocationId: { B: 1 },
  });
});

test("an acknowledged breach stays open", async () => {
  const { database, acknowledgeAll } = await createFourAlerts();
  await acknowledgeAll(NOW);
  expect(await database.read((db) => listOpenAlerts(db, "B"))).toMatchObject([
    { value: 64 },
  ]);
});

test("deleting a range keeps an alert that begins at its end", async () => {
  const fixture = await createFourAlerts();
  const range = { from: getTime("09:00"), to: getTime("10:00") };
  await fixture.database.write((db) =>
    deleteAlertEvents(db, fixture.seriesId, range),
  );
  expect(await fixture.listAlerts()).toMatchObject([
    { value: 63 },
    { value: 64 },
  ]);
});

test("a page that ends between two alerts of one time loses and doubles neither", async () => {
  const fixture = await createAlertFixture();
  await fixture.saveThreshold({ metric: "tempC", max: 27 });
  const breachingValue = { tempC: 30, rh: 70 };
  await fixture.download(getTime("09:00"), [
    breachingValue,
    50,
    breachingValue,
    50,
    breachingValue,
  ]);

  const pagedAlerts: AlertEvent[] = [];
  for (let pageIndex = 0; pageIndex < 3; pageIndex++) {
    const afterKey = pagedAlerts.at(-1) ?? null;
    pagedAlerts.push(
      ...(await fixture.database.read((db) =>
        listAlerts(db, { acknowledged: false }, afterKey, 3),
      )),
    );
  }
  expect(pagedAlerts).toHaveLength(6);
  expect(pagedAlerts).toEqual((await fixture.listAlerts()).reverse());
});
