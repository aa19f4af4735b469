import {
  createLocationTestApp,
  createRhMaxChange,
} from "@/test/locations/locationTestApp";
import { CancelledError } from "@/utils/errors";

test("an accepted interval reaches the logger and is stored", async () => {
  const app = await createLocationTestApp();
  await app.changeInterval(30);
  expect(app.simulatedLogger.getIntervalMinutes()).toBe(30);
  expect(await app.findLogger()).toMatchObject({ intervalMinutes: 30 });
});

test("a rejected interval keeps the stored one", async () => {
  const app = await createLocationTestApp();
  app.simulatedLogger.rejectNextWrite();
  await expect(app.changeInterval(30)).rejects.toMatchObject({
    code: "writeRejected",
  });
  expect(await app.findLogger()).toMatchObject({ intervalMinutes: 60 });
});

test("nickname, location and thresholds save while the logger is out of range", async () => {
  const app = await createLocationTestApp();
  app.simulatedLogger.setHidden(true);
  await app.saveSettings({
    nickname: " Hall ",
    locationId: app.gym.id,
    thresholdChanges: createRhMaxChange(60),
  });
  expect(await app.listSegmentsAt(app.gym)).toMatchObject([
    { loggerName: "Hall", limits: { rh: { max: 60 } } },
  ]);
});

describe("a logger whose log is erased by an interval change", () => {
  test("is downloaded before the change", async () => {
    const app = await createLocationTestApp("sensirion");
    await app.changeInterval(30);
    expect(app.simulatedLogger.log.getRecordCount()).toBe(0);
    expect(await app.findLogger()).toMatchObject({
      intervalMinutes: 30,
      lastSeq: 96,
      recordCount: 0,
    });
  });

  test("keeps its log when the interval is unchanged", async () => {
    const app = await createLocationTestApp("sensirion");
    await app.changeInterval(60);
    expect(app.simulatedLogger.log.getRecordCount()).toBe(96);
  });

  test("keeps its log when the download fails", async () => {
    const app = await createLocationTestApp("sensirion");
    app.simulatedLogger.armTransferFault({
      kind: "drop",
      afterRecordCount: 20,
    });
    await expect(app.changeInterval(30)).rejects.toMatchObject({
      userMessage: expect.stringContaining("could not be downloaded first"),
    });
    expect(app.simulatedLogger.log.getRecordCount()).toBe(96);
  });

  test("keeps its log when the download is cancelled", async () => {
    const app = await createLocationTestApp("sensirion");
    app.simulatedLogger.armTransferFault({
      kind: "stall",
      afterRecordCount: 20,
    });
    app.clock.startTimer(3_000, () =>
      app.services.downloads.cancel(app.logger.id),
    );
    await expect(app.changeInterval(30)).rejects.toThrow(CancelledError);
    expect(app.simulatedLogger.log.getRecordCount()).toBe(96);
  });

  test("keeps its log when the signal aborts during the download", async () => {
    const app = await createLocationTestApp("sensirion");
    const abortController = new AbortController();
    app.services.downloads.store.subscribe(() => abortController.abort());
    await expect(
      app.changeInterval(30, abortController.signal),
    ).rejects.toThrow(CancelledError);
    expect(app.simulatedLogger.log.getRecordCount()).toBe(96);
  });
});
