// The phone's whole Bluetooth stack: services, transport, drivers, the adapter and the real BleManager.
import { createTestRadio } from "@/test/platform/testRadio";

import { SIMULATED_LOGGER_FACTORIES } from "@/dev/simulator/simulatedLoggerTable";
import { createTransport } from "@/services/bluetooth/createTransport";
import { createServices } from "@/services/createServices";
import { createTestPorts } from "@/test/support/testPorts";

const LOGGER_KINDS = Object.keys(SIMULATED_LOGGER_FACTORIES);

async function createTestApp() {
  const ports = await createTestPorts();
  const { radio, clock, simulated } = createTestRadio(ports.clock);
  const services = await createServices({
    ...ports,
    transport: createTransport(radio, clock),
  });
  return {
    clock,
    services,
    simulated,
    addLogger: (simulatedLogger) =>
      clock.runUntilSettled(
        services.links.addLogger(
          simulatedLogger.getAddress(),
          new AbortController().signal,
        ),
      ),
    downloadHistory: (logger) =>
      clock.runUntilSettled(services.downloads.download(logger.id)),
  };
}

test("a scan finds every simulated logger", async () => {
  const { services, simulated, clock } = await createTestApp();
  const foundIds = new Set();

  services.transport.scan(
    ({ bluetoothId }) => foundIds.add(bluetoothId),
    jest.fn(),
  );
  await clock.advance(2000);

  expect(foundIds).toEqual(
    new Set(
      Object.values(simulated).map((logger) => logger.getAddress().bluetoothId),
    ),
  );
});

test.each(LOGGER_KINDS)(
  "downloads the records of %s once",
  async (loggerKind) => {
    const { simulated, addLogger, downloadHistory } = await createTestApp();
    simulated[loggerKind].holdRecords(100);
    const logger = await addLogger(simulated[loggerKind]);

    const results = [
      await downloadHistory(logger),
      await downloadHistory(logger),
    ];

    expect(results).toMatchObject([
      { status: "completed", summary: { savedCount: 100 } },
      { status: "completed", summary: { savedCount: 0 } },
    ]);
  },
);

test("a download resumes after a drop", async () => {
  const { simulated, addLogger, downloadHistory } = await createTestApp();
  simulated.floor.holdRecords(1000);
  const logger = await addLogger(simulated.floor);
  simulated.floor.armTransferFault({ kind: "drop", afterRecordCount: 400 });

  const results = [
    await downloadHistory(logger),
    await downloadHistory(logger),
  ];

  expect(results).toMatchObject([
    {
      status: "failed",
      error: { code: "linkDropped" },
      summary: { savedCount: 400 },
    },
    { status: "completed", summary: { savedCount: 600 } },
  ]);
});

test("a refused interval rejects with writeRejected", async () => {
  const { services, simulated, clock, addLogger } = await createTestApp();
  const logger = await addLogger(simulated.floor);
  simulated.floor.rejectNextWrite();
  const options = { signal: new AbortController().signal, isDownload: false };

  const write = services.links.runWithLink(logger.id, options, (link) =>
    link.writeInterval(30),
  );

  await expect(clock.runUntilSettled(write)).rejects.toMatchObject({
    code: "writeRejected",
  });
});
