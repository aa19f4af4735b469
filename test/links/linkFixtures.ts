import { SimulatedOpenLogger } from "@/dev/simulator/openProfile/SimulatedOpenLogger";
import { createTestServices, type TestApp } from "@/test/support/testServices";

/** An app with one stored, disconnected ambient logger. */
export async function createAppWithLogger() {
  const app = await createTestServices();
  const simulatedLogger = app.simulated.ambientV2;
  const { id: loggerId } = await app.addLogger(simulatedLogger);
  const { links } = app.services;
  return {
    ...app,
    links,
    simulatedLogger,
    loggerId,
    connectSpy: jest.spyOn(app.ports.transport, "connect"),
    getStatus: () => links.store.getState()[loggerId],

    /** Holds the link as a screen does, and waits for the first attempt. */
    async holdLink() {
      const releaseLink = links.holdLinks([loggerId], "single");
      await app.clock.advance(0);
      return releaseLink;
    },
  };
}

export async function addAmbientLoggers(app: TestApp, loggerCount: number) {
  const loggerIds: string[] = [];
  for (let index = 0; index < loggerCount; index++) {
    const simulatedLogger = new SimulatedOpenLogger(app.clock, "ambientV2", {
      serial: `A2-10000${index}`,
    });
    app.radio.loggers.push(simulatedLogger);
    loggerIds.push((await app.addLogger(simulatedLogger)).id);
  }
  return loggerIds;
}
