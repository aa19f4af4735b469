// The whole app on React Native's own components, with the styles that NativeWind compiles for a phone.
import { execFileSync } from "node:child_process";

import { act, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";

import { App } from "@/app/app";
import { LocationsScreen } from "@/app/locations";
import { createTestServices } from "@/test/support/testServices";

// TanStack Query's timers would otherwise keep Jest running.
jest.useFakeTimers({
  doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
});

const NATIVE_CSS = execFileSync(
  process.execPath,
  [
    require.resolve("tailwindcss/lib/cli.js"),
    "--input",
    "app/global.css",
    "--no-autoprefixer",
  ],
  {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    encoding: "utf8",
    stdio: "pipe",
  },
);

/** One location with one logger, its readings, an alert and a report. */
async function createJob({ services, clock, simulated, addLogger }) {
  const { id: locationId } = await services.locations.createLocation({
    name: "Kitchen",
  });
  simulated.floor.holdRecords(100);
  const { id: loggerId } = await addLogger(simulated.floor);
  await services.loggers.saveSettings(loggerId, {
    locationId,
    nickname: "By the sink",
    thresholdChanges: [{ channel: "floor", metric: "rh", max: 10 }],
  });
  await clock.runUntilSettled(services.downloads.download(loggerId));
  const { id: reportId } = await clock.runUntilSettled(
    services.reports.buildReport({ locationIds: [locationId], range: "all" }),
  );
  return { locationId, loggerId, reportId };
}

/** Several rounds, because a finished query can mount a component that starts another. */
async function advanceTimers(clock) {
  for (let round = 0; round < 6; round++) {
    await act(async () => {
      await clock.advance(500);
      jest.advanceTimersByTime(500);
    });
  }
}

/** `getParams` receives the job's locationId, loggerId and reportId. */
export async function renderScreen(routeName, getParams = () => undefined) {
  const app = await createTestServices();
  const ids = await createJob(app);
  setupAllComponents();
  registerCSS(NATIVE_CSS, { inlineRem: 16 });
  render(<App startServices={async () => app.services} />, {
    unstable_validateStringsRenderedWithinText: true,
  });
  await advanceTimers(app.clock);
  const { navigation } = screen.UNSAFE_getByType(LocationsScreen).props;
  act(() => navigation.navigate(routeName, getParams(ids)));
  await advanceTimers(app.clock);
  return app;
}
