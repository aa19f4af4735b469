import type { SimulatedLogger } from "@/dev/simulator/SimulatedLogger";
import { createSimulatedLoggers } from "@/dev/simulator/simulatedLoggerTable";
import { SimulatedRadio } from "@/dev/simulator/SimulatedRadio";
import { createTransport } from "@/services/bluetooth/createTransport";
import { connectLogger } from "@/services/connectLogger";
import { createServices } from "@/services/createServices";
import { createTestPorts } from "@/test/support/testPorts";

/** The real services and transport over simulated loggers, in-memory SQLite and a virtual clock. */
export async function createTestServices(startTime?: number) {
  const testPorts = await createTestPorts(startTime);
  const { clock, device } = testPorts;
  const simulated = createSimulatedLoggers(clock);
  const radio = new SimulatedRadio(clock, Object.values(simulated));
  const ports = { ...testPorts, transport: createTransport(radio, clock) };

  const app = {
    /** Replaced by restartApp(), so do not destructure it before a restart. */
    services: await createServices(ports),
    ports,
    clock,
    radio,
    simulated,

    /** Stores a simulated logger as a first connection does, then disconnects. */
    async addLogger(simulatedLogger: SimulatedLogger) {
      const { link, logger } = await clock.runUntilSettled(
        connectLogger(
          app.services,
          simulatedLogger.getAddress(),
          new AbortController().signal,
        ),
      );
      await link.close();
      return logger;
    },

    /** Creates new services on the same storage. The old ones stay in the background, without links. */
    async restartApp() {
      device.setForeground(false);
      device.foregroundListeners.clear();
      await clock.runUntilSettled(app.services.downloads.cancelAll());
      app.services = await createServices(ports);
      return app.services;
    },
  };
  return app;
}

export type TestApp = Awaited<ReturnType<typeof createTestServices>>;
