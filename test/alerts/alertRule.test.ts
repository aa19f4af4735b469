import { createAlertFixture, getTime } from "@/test/alerts/alertFixture";
import { parseLimit } from "@/utils/alerts/thresholdRules";

const START_TIME = getTime("09:00");

function createTemperatures(...temperatures: number[]) {
  return temperatures.map((tempC) => ({ tempC, rh: 45 }));
}

describe.each(["sendLive", "download"] as const)(
  "the alert rule through %s",
  (method) => {
    test.each([
      { values: [60], expectedCount: 0 },
      { values: [60.01], expectedCount: 1 },
      { values: [62, 63], expectedCount: 1 },
      { values: [62, 59.5, 62], expectedCount: 1 },
      { values: [62, 59, 62], expectedCount: 2 },
      { values: [62, 28, 62], expectedCount: 3 },
      { values: [30], expectedCount: 0 },
      { values: [28, 30.5, 28], expectedCount: 1 },
      { values: [28, 31, 28], expectedCount: 2 },
    ])(
      "RH $values against 30–60 gives $expectedCount events",
      async ({ values, expectedCount }) => {
        const fixture = await createAlertFixture({ min: 30, max: 60 });
        await fixture[method](START_TIME, values);
        expect(await fixture.listAlerts()).toHaveLength(expectedCount);
      },
    );

    test("crossing the other limit is a new breach in a band narrower than the hysteresis", async () => {
      const fixture = await createAlertFixture({ min: 59.5, max: 60 });
      await fixture[method](START_TIME, [60.1, 59.4]);
      expect(await fixture.listAlerts()).toMatchObject([
        { bound: "max" },
        { bound: "min" },
      ]);
    });

    test("a value exactly 1 inside a fractional limit resets the breach", async () => {
      const fixture = await createAlertFixture({ max: 32.3 });
      await fixture[method](START_TIME, [33, 31.3, 33]);
      expect(await fixture.listAlerts()).toHaveLength(2);
    });

    test("an event keeps its first value and its peak", async () => {
      const fixture = await createAlertFixture({ min: 30, max: 60 });
      await fixture[method](START_TIME, [61, 67, 63, 29, 22, 25]);
      expect(await fixture.listAlerts()).toMatchObject([
        { limit: 60, value: 61, peak: 67 },
        { limit: 30, value: 29, peak: 22 },
      ]);
    });

    test("a disabled threshold raises no alert", async () => {
      const fixture = await createAlertFixture({ max: 60, enabled: false });
      await fixture[method](START_TIME, [90]);
      expect(await fixture.listAlerts()).toEqual([]);
    });

    test("a clamped RH of 104 raises one alert at 100", async () => {
      const fixture = await createAlertFixture();
      await fixture[method](START_TIME, [50, 104, 50]);
      expect(await fixture.listAlerts()).toMatchObject([
        { value: 100, peak: 100 },
      ]);
    });

    test("an error code raises no alert for either metric", async () => {
      const fixture = await createAlertFixture();
      await fixture.saveThreshold({ metric: "tempC", min: 15 });
      await fixture[method](START_TIME, [45, { tempC: 0, rh: 655.3 }, 45.2]);
      expect(await fixture.listAlerts()).toEqual([]);
    });

    test("a missing value or an error code does not end a breach", async () => {
      const fixture = await createAlertFixture();
      await fixture[method](START_TIME, [
        62,
        { tempC: 21, rh: null },
        -100,
        62,
      ]);
      expect(await fixture.listAlerts()).toHaveLength(1);
    });

    test("the temperature of a reading without RH counts", async () => {
      const fixture = await createAlertFixture({ metric: "tempC", max: 27 });
      await fixture[method](START_TIME, [{ tempC: 28, rh: null }]);
      expect(await fixture.listAlerts()).toMatchObject([
        { metric: "tempC", value: 28 },
      ]);
    });

    test("a max of 80 °F passes 26.67 °C and alerts at 26.73 °C", async () => {
      const fixture = await createAlertFixture({
        metric: "tempC",
        max: parseLimit("80", "tempC", "F"),
      });
      await fixture[method](START_TIME, createTemperatures(26.67, 26.73));
      expect(await fixture.listAlerts()).toMatchObject([{ value: 26.73 }]);
    });

    test("a min of 64.4 °F passes 18.00 °C", async () => {
      const fixture = await createAlertFixture({
        metric: "tempC",
        min: parseLimit("64.4", "tempC", "F"),
      });
      await fixture[method](START_TIME, createTemperatures(18));
      expect(await fixture.listAlerts()).toEqual([]);
    });

    test("a limit of 0 is a limit", async () => {
      const fixture = await createAlertFixture({ metric: "tempC", min: 0 });
      await fixture[method](START_TIME, createTemperatures(-0.5));
      expect(await fixture.listAlerts()).toMatchObject([
        { bound: "min", limit: 0 },
      ]);
    });
  },
);

test("an event runs from its first reading to the one that recovers", async () => {
  const fixture = await createAlertFixture();
  await fixture.download(START_TIME, [50, 62, 59.5, 50]);
  expect(await fixture.listAlerts()).toMatchObject([
    { occurredAt: getTime("09:15"), endedAt: getTime("09:45") },
  ]);
});

test("the state survives a restart", async () => {
  const fixture = await createAlertFixture();
  await fixture.sendLive(START_TIME, [62, 63]);
  await fixture.restartApp();
  await fixture.sendLive(getTime("09:05"), [62, 59.5, 61, 58.9, 61]);
  expect(await fixture.listAlerts()).toHaveLength(2);
  expect(fixture.notices).toHaveLength(2);
});

test("live values within one second keep their order", async () => {
  const fixture = await createAlertFixture();
  for (const value of [62, 59, 62, 63])
    await fixture.sendLive(START_TIME, [value]);
  expect(await fixture.listAlerts()).toMatchObject([
    { peak: 62, endedAt: START_TIME },
    { peak: 63, endedAt: null },
  ]);
});

test.each([
  { state: "inside the band", firstValue: 50, laterValues: [51, 49] },
  { state: "in a breach", firstValue: 63, laterValues: [63, 62, 59.5] },
])(
  "a live value that changes nothing $state writes nothing",
  async ({ firstValue, laterValues }) => {
    const fixture = await createAlertFixture();
    await fixture.sendLive(START_TIME, [firstValue]);
    const onChange = jest.fn();
    fixture.database.onChange(onChange);
    await fixture.sendLive(START_TIME + 2, laterValues);
    expect(onChange).not.toHaveBeenCalled();
  },
);

test("one batch can hold more breaches than one statement inserts", async () => {
  const fixture = await createAlertFixture({ min: 30, max: 60 });
  const values = Array.from({ length: 1_200 }, (_, index) =>
    index % 2 ? 20 : 70,
  );
  expect(await fixture.download(START_TIME, values)).toBe(1_200);
  expect(await fixture.listAlerts()).toHaveLength(1_200);
});
