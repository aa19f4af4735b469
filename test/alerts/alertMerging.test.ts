import { createAlertFixture, getTime } from "@/test/alerts/alertFixture";

const LAST_WEEK_DAY = 8;

describe("a breach seen live and then in history", () => {
  async function createMergedBreach() {
    const fixture = await createAlertFixture();
    await fixture.sendLive(getTime("10:07"), [62]);
    await fixture.acknowledgeAll(getTime("10:08"));
    const breachCount = await fixture.download(
      getTime("08:45"),
      [50, 62, 62, 65, 62, 62],
      2,
    );
    await fixture.sendLive(getTime("10:09"), [63]);
    return { fixture, breachCount };
  }

  test("is one event from its start in history", async () => {
    const { fixture } = await createMergedBreach();
    expect(await fixture.listAlerts()).toMatchObject([
      { occurredAt: getTime("09:00"), peak: 65, endedAt: null },
    ]);
  });

  test("notifies once", async () => {
    const { fixture } = await createMergedBreach();
    expect(fixture.notices).toHaveLength(1);
  });

  test("keeps its acknowledgement", async () => {
    const { fixture } = await createMergedBreach();
    expect(await fixture.listAlerts()).toMatchObject([{ acknowledged: true }]);
  });

  test("counts once in the download's summary", async () => {
    const { breachCount } = await createMergedBreach();
    expect(breachCount).toBe(1);
  });
});

test("a downloaded breach does not notify", async () => {
  const fixture = await createAlertFixture();
  await fixture.download(getTime("09:00"), [62, 50, 62]);
  expect(fixture.notices).toEqual([]);
});

test("older history inside the band does not reset a live breach", async () => {
  const fixture = await createAlertFixture();
  await fixture.sendLive(getTime("10:07"), [62]);
  await fixture.download(getTime("09:00", LAST_WEEK_DAY), [50, 50, 50]);
  await fixture.sendLive(getTime("10:08"), [63]);
  expect(await fixture.listAlerts()).toMatchObject([
    { peak: 63, endedAt: null },
  ]);
});

test.each([1, 3])(
  "an older closed breach stays apart from a live one in batches of %i",
  async (batchSize) => {
    const fixture = await createAlertFixture();
    await fixture.sendLive(getTime("10:07"), [62]);
    await fixture.acknowledgeAll(getTime("10:08"));
    await fixture.download(
      getTime("09:00", LAST_WEEK_DAY),
      [64, 65, 50],
      batchSize,
    );
    expect(await fixture.listAlerts()).toMatchObject([
      {
        peak: 65,
        endedAt: getTime("09:30", LAST_WEEK_DAY),
        acknowledged: false,
      },
      { peak: 62, endedAt: null, acknowledged: true },
    ]);
    expect(fixture.notices).toHaveLength(1);
  },
);

test("history that ends three intervals before a live breach merges with it", async () => {
  const fixture = await createAlertFixture();
  await fixture.sendLive(getTime("10:00"), [62]);
  await fixture.download(getTime("09:15"), [62]);
  expect(await fixture.listAlerts()).toHaveLength(1);
});

test("a breach that ends just before an acknowledged one stays new when a batch ends inside it", async () => {
  const fixture = await createAlertFixture();
  await fixture.sendLive(getTime("10:07"), [62]);
  await fixture.acknowledgeAll(getTime("10:08"));
  await fixture.download(getTime("09:45"), [65, 50], 1);
  expect(await fixture.listAlerts()).toMatchObject([
    { peak: 65, acknowledged: false },
    { peak: 62, acknowledged: true },
  ]);
});

test("a live breach that has ended is not repeated by its download", async () => {
  const fixture = await createAlertFixture();
  await fixture.sendLive(getTime("10:07"), [62]);
  await fixture.sendLive(getTime("10:40"), [50]);
  await fixture.download(getTime("10:00"), [50, 62, 62, 50]);
  expect(await fixture.listAlerts()).toMatchObject([
    { occurredAt: getTime("10:07"), endedAt: getTime("10:40") },
  ]);
});

test("a low breach in history does not merge with a high one that follows it live", async () => {
  const fixture = await createAlertFixture({ min: 30, max: 60 });
  await fixture.sendLive(getTime("10:07"), [62]);
  await fixture.download(getTime("10:00"), [28]);
  expect(await fixture.listAlerts()).toMatchObject([
    { bound: "min", endedAt: getTime("10:07") },
    { bound: "max", endedAt: null },
  ]);
});

describe("when history ends in a breach", () => {
  test("a live value beyond the limit continues the event and notifies", async () => {
    const fixture = await createAlertFixture();
    await fixture.download(getTime("09:45"), [62, 62]);
    await fixture.sendLive(getTime("10:07"), [63]);
    expect(await fixture.listAlerts()).toMatchObject([
      { occurredAt: getTime("09:45"), peak: 63 },
    ]);
    expect(fixture.notices).toMatchObject([{ value: 63 }]);
  });

  test("a live value inside the band ends the event without notifying", async () => {
    const fixture = await createAlertFixture();
    await fixture.download(getTime("09:45"), [62, 62]);
    await fixture.sendLive(getTime("10:07"), [50]);
    expect(await fixture.listAlerts()).toMatchObject([
      { endedAt: getTime("10:07") },
    ]);
    expect(fixture.notices).toEqual([]);
  });
});

describe("when a download shows a recovery between two connections", () => {
  async function createSplitBreach() {
    const fixture = await createAlertFixture();
    await fixture.sendLive(getTime("09:07"), [62]);
    await fixture.acknowledgeAll(getTime("09:08"));
    await fixture.sendLive(getTime("10:07"), [70]);
    await fixture.download(getTime("09:15"), [63, 50, 50, 66]);
    return fixture;
  }

  test("each breach has its own start and peak", async () => {
    const fixture = await createSplitBreach();
    expect(await fixture.listAlerts()).toMatchObject([
      { occurredAt: getTime("09:07"), peak: 63, endedAt: getTime("09:30") },
      { occurredAt: getTime("10:00"), peak: 70, endedAt: null },
    ]);
  });

  test("the first breach's acknowledgement does not hide the second", async () => {
    const fixture = await createSplitBreach();
    expect(await fixture.listAlerts()).toMatchObject([
      { acknowledged: true },
      { acknowledged: false },
    ]);
  });

  test("the second breach notifies at its next live value", async () => {
    const fixture = await createSplitBreach();
    await fixture.sendLive(getTime("10:08"), [69, 69]);
    expect(fixture.notices).toHaveLength(2);
  });

  test("a breach that has notified does not notify again", async () => {
    const fixture = await createAlertFixture();
    await fixture.download(getTime("09:00"), [62]);
    await fixture.sendLive(getTime("10:07"), [70]);
    await fixture.download(getTime("09:15"), [63, 50, 50, 66]);
    await fixture.sendLive(getTime("10:08"), [71]);
    expect(fixture.notices).toHaveLength(1);
  });

  test("the breaches before a live recovery are all found", async () => {
    const fixture = await createAlertFixture();
    await fixture.sendLive(getTime("09:07"), [62]);
    await fixture.sendLive(getTime("10:07"), [50]);
    await fixture.download(getTime("09:15"), [63, 50, 66, 50]);
    expect(await fixture.listAlerts()).toMatchObject([
      { endedAt: getTime("09:30") },
      { endedAt: getTime("10:00") },
    ]);
  });
});

describe("with an uncorrected clock offset of 100 s", () => {
  test("a record from just before a live breach does not end it", async () => {
    const fixture = await createAlertFixture();
    await fixture.sendLive(getTime("10:00:30"), [62]);
    await fixture.download(getTime("10:01:40"), [50]);
    await fixture.sendLive(getTime("10:02"), [62]);
    expect(await fixture.listAlerts()).toHaveLength(1);
  });

  test("a record beyond the other limit just after a live breach is its own event", async () => {
    const fixture = await createAlertFixture({ min: 30, max: 60 });
    await fixture.sendLive(getTime("10:00:30"), [28]);
    await fixture.download(getTime("10:01:40"), [100]);
    expect(await fixture.listAlerts()).toMatchObject([
      { bound: "min" },
      { bound: "max", occurredAt: getTime("10:01:40") },
    ]);
  });

  test("a record from just before a live recovery does not repeat the breach", async () => {
    const fixture = await createAlertFixture();
    await fixture.sendLive(getTime("09:55"), [62]);
    await fixture.sendLive(getTime("10:00:30"), [50]);
    await fixture.download(getTime("10:01:40"), [62]);
    expect(await fixture.listAlerts()).toHaveLength(1);
  });

  test("a live value continues a breach whose first record is dated later", async () => {
    const fixture = await createAlertFixture();
    await fixture.download(getTime("10:01:40"), [62]);
    await fixture.sendLive(getTime("10:00:30"), [62]);
    expect(await fixture.listAlerts()).toHaveLength(1);
  });

  test("history dated early still merges with the live breach", async () => {
    const fixture = await createAlertFixture();
    await fixture.sendLive(getTime("10:14:30"), [62]);
    await fixture.download(getTime("09:58:20"), [62]);
    expect(await fixture.listAlerts()).toHaveLength(1);
  });
});
