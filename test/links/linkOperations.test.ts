import { deleteLogger, findLoggerBySerial } from "@/database/loggers/loggers";
import { createAppWithLogger } from "@/test/links/linkFixtures";
import { CancelledError } from "@/utils/errors";
import { LoggerError } from "@/utils/loggerError";

let app: Awaited<ReturnType<typeof createAppWithLogger>>;

beforeEach(async () => {
  app = await createAppWithLogger();
});

function readSerial(signal?: AbortSignal) {
  return app.clock.runUntilSettled(
    app.links.runWithLink(
      app.loggerId,
      { signal },
      async (link) => link.serial,
    ),
  );
}

function findStoredLogger(serial: string) {
  return app.services.database.read((db) => findLoggerBySerial(db, serial));
}

describe("runWithLink", () => {
  test("connects and returns the result of the work", async () => {
    expect(await readSerial()).toBe(app.simulatedLogger.serial);
  });

  test("reuses a held link", async () => {
    await app.holdLink();
    await readSerial();
    expect(app.connectSpy).toHaveBeenCalledTimes(1);
  });

  test("replaces a held link that has timed out", async () => {
    await app.holdLink();
    const timeoutError = new LoggerError("timeout", "No frame received");
    await expect(
      app.links.runWithLink(app.loggerId, {}, () =>
        Promise.reject(timeoutError),
      ),
    ).rejects.toBe(timeoutError);
    await readSerial();
    expect(app.connectSpy).toHaveBeenCalledTimes(2);
  });

  test("rejects when the logger is out of range", async () => {
    app.simulatedLogger.setHidden(true);
    await expect(readSerial()).rejects.toMatchObject({ code: "outOfRange" });
  });

  test("makes a new attempt instead of reporting an earlier failure", async () => {
    app.simulatedLogger.setHidden(true);
    await expect(readSerial()).rejects.toThrow();
    app.simulatedLogger.setHidden(false);
    expect(await readSerial()).toBe(app.simulatedLogger.serial);
  });

  test("rejects with CancelledError when aborted while connecting", async () => {
    app.radio.updateSettings({ connectDelayMs: 5_000 });
    const abortController = new AbortController();
    app.clock.startTimer(1_000, () => abortController.abort());
    await expect(readSerial(abortController.signal)).rejects.toThrow(
      CancelledError,
    );
  });

  test("the state is downloading only while a download's work runs", async () => {
    const stateDuringWork = await app.clock.runUntilSettled(
      app.links.runWithLink(
        app.loggerId,
        { isDownload: true },
        async () => app.getStatus()?.state,
      ),
    );
    expect(stateDuringWork).toBe("downloading");
    expect(app.getStatus()?.state).toBe("connected");
  });
});

describe("runDisconnected", () => {
  test("a held link is closed before the work starts", async () => {
    await app.holdLink();
    const wasConnected = await app.links.runDisconnected(
      [app.loggerId],
      async () => app.simulatedLogger.isConnected(),
    );
    expect(wasConnected).toBe(false);
  });

  test("a hold during the work opens no link", async () => {
    await app.links.runDisconnected("all", async () => {
      await app.holdLink();
      expect(app.connectSpy).not.toHaveBeenCalled();
    });
  });

  test("a held link reopens after the work fails", async () => {
    await app.holdLink();
    const failure = new Error("Injected failure");
    await expect(
      app.links.runDisconnected("all", () => Promise.reject(failure)),
    ).rejects.toBe(failure);
    await app.clock.advance(0);
    expect(app.getStatus()?.state).toBe("connected");
  });

  test("an attempt in progress does not restore a deleted logger", async () => {
    app.radio.updateSettings({ connectDelayMs: 500 });
    await app.holdLink();
    await app.links.runDisconnected([app.loggerId], () =>
      app.services.database.write((db) => deleteLogger(db, app.loggerId)),
    );
    await app.clock.advance(60_000);
    expect(await findStoredLogger(app.simulatedLogger.serial)).toBeNull();
  });
});

describe("addLogger", () => {
  function addLogger(
    simulatedLogger = app.simulated.floor,
    signal = new AbortController().signal,
  ) {
    return app.clock.runUntilSettled(
      app.links.addLogger(simulatedLogger.getAddress(), signal),
    );
  }

  test("the next hold reuses its link", async () => {
    const logger = await addLogger();
    app.links.holdLinks([logger.id], "single");
    await app.clock.advance(60_000);
    expect(app.simulated.floor.isConnected()).toBe(true);
    expect(app.connectSpy).toHaveBeenCalledTimes(1);
  });

  test("returns the stored logger for one that is already connected", async () => {
    await app.holdLink();
    const logger = await addLogger(app.simulatedLogger);
    expect(logger.id).toBe(app.loggerId);
    expect(app.getStatus()?.state).toBe("connected");
  });

  test("stores nothing when aborted while connecting", async () => {
    app.radio.updateSettings({ connectDelayMs: 5_000 });
    const abortController = new AbortController();
    app.clock.startTimer(1_000, () => abortController.abort());
    await expect(
      addLogger(app.simulated.floor, abortController.signal),
    ).rejects.toThrow(CancelledError);
    expect(await findStoredLogger(app.simulated.floor.serial)).toBeNull();
  });
});
