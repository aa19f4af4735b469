import fc from "fast-check";

import {
  type AlertFixture,
  createAlertFixture,
  getTime,
  INTERVAL_SECONDS,
} from "@/test/alerts/alertFixture";

const LIMITS = { min: 30, max: 60 };
const START_TIME = getTime("00:00");
const LIVE_DELAY_SECONDS = 420;
const PROPERTY_OPTIONS = { seed: 20_260_615, numRuns: 30 };

const rhArbitrary = fc.constantFrom(
  20,
  28,
  30,
  30.5,
  31,
  45,
  59,
  59.5,
  60,
  62,
  65,
  70,
);

/** The logger records while away, then sends live values before and after they are downloaded. */
const visitArbitrary = fc.record({
  recordedValues: fc.array(rhArbitrary, { minLength: 1, maxLength: 10 }),
  liveValuesBefore: fc.array(rhArbitrary, { maxLength: 3 }),
  liveValuesAfter: fc.array(rhArbitrary, { maxLength: 2 }),
  batchSize: fc.integer({ min: 1, max: 7 }),
  restartsApp: fc.boolean(),
});
type Visit =
  typeof visitArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function listAlertsWithoutIds(fixture: AlertFixture) {
  return (await fixture.listAlerts()).map((alert) => ({
    ...alert,
    id: 0,
    loggerId: "",
  }));
}

async function runVisits(visits: Visit[]) {
  const fixture = await createAlertFixture(LIMITS);
  let recordTime = START_TIME;
  let breachCount = 0;
  for (const visit of visits) {
    const nextRecordTime =
      recordTime + visit.recordedValues.length * INTERVAL_SECONDS;
    const liveTime = nextRecordTime - INTERVAL_SECONDS + LIVE_DELAY_SECONDS;
    await fixture.sendLive(liveTime, visit.liveValuesBefore);
    if (visit.restartsApp) await fixture.restartApp();
    breachCount += await fixture.download(
      recordTime,
      visit.recordedValues,
      visit.batchSize,
    );
    await fixture.sendLive(liveTime + 60, visit.liveValuesAfter);
    recordTime = nextRecordTime;
  }
  return {
    alerts: await listAlertsWithoutIds(fixture),
    breachCount,
    noticeCount: fixture.notices.length,
  };
}

/** The three-state machine, written independently of the rule. */
function computeExpectedAlerts(values: number[]) {
  const alerts = [];
  let openAlert: {
    bound: string;
    occurredAt: number;
    endedAt: number | null;
    peak: number;
  } | null = null;
  for (const [index, value] of values.entries()) {
    const time = START_TIME + index * INTERVAL_SECONDS;
    const isAbove = openAlert?.bound === "max";
    if (
      openAlert &&
      (isAbove ? value <= LIMITS.max - 1 : value >= LIMITS.min + 1)
    ) {
      openAlert.endedAt = time;
      openAlert = null;
    }
    if (openAlert) {
      openAlert.peak = isAbove
        ? Math.max(openAlert.peak, value)
        : Math.min(openAlert.peak, value);
    } else if (value > LIMITS.max || value < LIMITS.min) {
      openAlert = {
        bound: value > LIMITS.max ? "max" : "min",
        occurredAt: time,
        endedAt: null,
        peak: value,
      };
      alerts.push(openAlert);
    }
  }
  return alerts;
}

test.each([1, 7, 1_000])(
  "a history in batches of %i gives the state machine's events",
  async (batchSize) => {
    const values = fc.sample(rhArbitrary, {
      ...PROPERTY_OPTIONS,
      numRuns: 200,
    });
    const fixture = await createAlertFixture(LIMITS);
    await fixture.download(START_TIME, values, batchSize);
    expect(await fixture.listAlerts()).toMatchObject(
      computeExpectedAlerts(values),
    );
  },
);

test("events and notifications do not depend on batch size or restarts", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(visitArbitrary, { minLength: 1, maxLength: 4 }),
      async (visits) => {
        const uninterruptedVisits = visits.map((visit) => ({
          ...visit,
          batchSize: 1_000,
          restartsApp: false,
        }));
        expect(await runVisits(visits)).toEqual(
          await runVisits(uninterruptedVisits),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test("seeing some records live before their download doubles and misses no breach", async () => {
  const recordsArbitrary = fc.array(
    fc.record({ value: rhArbitrary, isSeenLive: fc.boolean() }),
    {
      minLength: 5,
      maxLength: 20,
    },
  );
  await fc.assert(
    fc.asyncProperty(
      recordsArbitrary,
      fc.integer({ min: 1, max: 20 }),
      async (records, batchSize) => {
        const fixture = await createAlertFixture(LIMITS);
        for (const [index, { value, isSeenLive }] of records.entries()) {
          if (isSeenLive)
            await fixture.sendLive(START_TIME + index * INTERVAL_SECONDS, [
              value,
            ]);
        }
        const values = records.map(({ value }) => value);
        await fixture.download(START_TIME, values, batchSize);
        expect(await fixture.listAlerts()).toMatchObject(
          computeExpectedAlerts(values),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});
