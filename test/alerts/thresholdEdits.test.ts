import { listThresholds } from "@/database/alerts/thresholds";
import { listSeriesSegments } from "@/database/locations/seriesSegments";
import { createAlertFixture, getTime } from "@/test/alerts/alertFixture";

const EDIT_TIME = getTime("10:10");

async function createOpenBreach() {
  const fixture = await createAlertFixture();
  await fixture.sendLive(getTime("10:07"), [62]);
  return fixture;
}

test("editing the breached limit keeps the old event's limit and starts a new event", async () => {
  const fixture = await createOpenBreach();
  await fixture.saveThreshold({ max: 61 }, EDIT_TIME);
  await fixture.sendLive(EDIT_TIME, [62]);
  expect(await fixture.listAlerts()).toMatchObject([
    { limit: 60, endedAt: EDIT_TIME, endReason: "limitChange" },
    { limit: 61, endedAt: null },
  ]);
});

test("a download across a limit edit adds no third event", async () => {
  const fixture = await createOpenBreach();
  await fixture.saveThreshold({ max: 61 }, EDIT_TIME);
  await fixture.sendLive(getTime("10:11"), [62]);
  await fixture.download(getTime("09:45"), [62, 62, 62]);
  expect(await fixture.listAlerts()).toMatchObject([
    { limit: 60, occurredAt: getTime("09:45") },
    { limit: 61, occurredAt: getTime("10:11") },
  ]);
});

test.each([
  {
    description: "saving the threshold unchanged",
    change: { max: 60, enabled: true },
  },
  { description: "editing the other limit", change: { min: 30 } },
  {
    description: "editing the other metric",
    change: { metric: "tempC", max: 27 } as const,
  },
])("$description leaves the open breach untouched", async ({ change }) => {
  const fixture = await createOpenBreach();
  const expectedBreaches = await fixture.listBreaches();
  await fixture.saveThreshold(change, EDIT_TIME);
  await fixture.sendLive(EDIT_TIME, [62]);
  expect(await fixture.listBreaches()).toEqual(expectedBreaches);
});

test.each([
  { description: "disabling the threshold", change: { enabled: false } },
  { description: "clearing the limit", change: { max: null } },
])(
  "$description ends the open breach without a reading",
  async ({ change }) => {
    const fixture = await createOpenBreach();
    await fixture.saveThreshold(change, EDIT_TIME);
    expect(await fixture.listAlerts()).toMatchObject([{ endedAt: EDIT_TIME }]);
  },
);

test("a threshold added after a download creates no back-dated event", async () => {
  const fixture = await createAlertFixture({});
  await fixture.download(getTime("09:30"), [62, 50, 62]);
  await fixture.saveThreshold({ max: 60 }, EDIT_TIME);
  await fixture.download(getTime("10:15"), [62]);
  expect(await fixture.listAlerts()).toMatchObject([
    { occurredAt: getTime("10:15") },
  ]);
});

test("history is shown against the latest limits", async () => {
  const { database, logger, saveThreshold } = await createAlertFixture();
  await saveThreshold({ max: 55 }, EDIT_TIME);
  const [segment] = await database.read((db) =>
    listSeriesSegments(db, { kind: "logger", loggerId: logger.id }),
  );
  expect(segment.limits).toEqual({ rh: { min: null, max: 55 } });
});

test("a change keeps the fields that it omits", async () => {
  const { database, logger, saveThreshold } = await createAlertFixture({
    min: 30.25,
    max: 60,
  });
  await saveThreshold({ max: 55 });
  const [rhThreshold] = await database.read((db) =>
    listThresholds(db, logger.id),
  );
  expect(rhThreshold).toMatchObject({ min: 30.25, max: 55, enabled: true });
});

test("a change that conflicts with the stored other limit is refused", async () => {
  const { saveThreshold } = await createAlertFixture();
  await expect(saveThreshold({ min: 60 })).rejects.toMatchObject({
    userMessage: "Ambient RH min must be below RH max.",
  });
});

test("history that recovered under the old limit is not merged into the old limit's event", async () => {
  const fixture = await createOpenBreach();
  await fixture.saveThreshold({ max: 47 }, EDIT_TIME);
  await fixture.download(getTime("09:45"), [62, 55]);
  expect(await fixture.listAlerts()).toMatchObject([
    { limit: 47, occurredAt: getTime("09:45") },
    { limit: 60, occurredAt: getTime("10:07") },
  ]);
});
