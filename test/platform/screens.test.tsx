// Renders every screen with React Native's own components, which reject code that a browser accepts.
import { act, render, screen } from "@testing-library/react-native";

import { App } from "@/app/app";
import { LocationsScreen } from "@/app/locations";
import { ErrorState } from "@/components/shared/ErrorState";
import { LoadingCards } from "@/components/shared/LoadingCards";
import { moveLogger } from "@/database/placements";
import { TEST_START_TIME } from "@/test/support/testPorts";
import { createTestServices } from "@/test/support/testServices";

// TanStack Query's timers would otherwise keep Jest running.
jest.useFakeTimers({
  doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
});

function getHistoryFilter({ locationId }) {
  return { scope: { kind: "location", locationId }, range: "7d" };
}

const ROUTES = [
  ["Locations", () => undefined],
  ["LocationForm", ({ locationId }) => ({ locationId })],
  ["LocationDetail", ({ locationId }) => ({ locationId })],
  ["Scan", ({ locationId }) => ({ locationId })],
  ["LoggerDetail", ({ loggerId }) => ({ loggerId })],
  ["Live", ({ loggerId }) => ({ loggerId })],
  [
    "Download",
    (ids) => ({
      loggerIds: [ids.loggerId],
      scope: getHistoryFilter(ids).scope,
    }),
  ],
  ["Graph", getHistoryFilter],
  ["List", getHistoryFilter],
  ["ReportBuilder", getHistoryFilter],
  ["Reports", () => undefined],
  ["ReportDetail", ({ reportId }) => ({ reportId })],
  ["Alerts", () => ({})],
  ["Settings", () => undefined],
  ["Restore", () => undefined],
];

async function createAppWithHistory() {
  const { services, clock, simulated, addLogger } = await createTestServices();
  const { id: locationId } = await services.locations.createLocation({
    name: "Kitchen",
  });
  simulated.floor.holdRecords(100);
  const { id: loggerId } = await addLogger(simulated.floor);
  await services.database.write((db) =>
    moveLogger(
      db,
      { loggerId, locationId, channelLabel: null },
      TEST_START_TIME,
    ),
  );
  await clock.runUntilSettled(services.downloads.download(loggerId));
  const { id: reportId } = await clock.runUntilSettled(
    services.reports.buildReport({ locationIds: [locationId], range: "all" }),
  );
  return { services, clock, ids: { locationId, loggerId, reportId } };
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

test.each(ROUTES)(
  "%s renders without an error",
  async (routeName, getParams) => {
    const consoleError = jest.spyOn(console, "error").mockClear();
    const { services, clock, ids } = await createAppWithHistory();
    render(<App startServices={async () => services} />, {
      unstable_validateStringsRenderedWithinText: true,
    });
    await advanceTimers(clock);
    const { navigation } = screen.UNSAFE_getByType(LocationsScreen).props;

    act(() => navigation.navigate(routeName, getParams(ids)));
    await advanceTimers(clock);

    expect(navigation.getState().routes.at(-1).name).toBe(routeName);
    expect(consoleError).not.toHaveBeenCalled();
    expect(screen.UNSAFE_queryAllByType(ErrorState).length).toBe(0);
    expect(screen.UNSAFE_queryAllByType(LoadingCards).length).toBe(0);
    expect(services.backgroundErrors.getState().error).toBeNull();
  },
);
