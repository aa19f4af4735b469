// React Native rejects or ignores code and styles that a browser accepts.
import { act, fireEvent, screen } from "@testing-library/react-native";
import { colorScheme } from "nativewind";
import { getWarnings } from "react-native-css-interop/test";

import { DARK_COLORS, LIGHT_COLORS } from "@/constants/theme";
import { renderScreen } from "@/test/platform/phoneApp";

function getHistoryFilter({ locationId }) {
  return { scope: { kind: "location", locationId }, range: "7d" };
}

function getDownloadParams({ loggerId }) {
  return { loggerIds: [loggerId], scope: { kind: "logger", loggerId } };
}

/** A route, text that the screen shows once it has loaded, and the route's params. */
const SCREENS = [
  ["Locations", "Kitchen", () => undefined],
  ["LocationForm", "Delete location", ({ locationId }) => ({ locationId })],
  ["LocationDetail", "Acclimation", ({ locationId }) => ({ locationId })],
  ["Scan", "Already added", ({ locationId }) => ({ locationId })],
  ["LoggerDetail", "Kitchen", ({ loggerId }) => ({ loggerId })],
  ["Live", /^Updated/, ({ loggerId }) => ({ loggerId })],
  ["Download", "View list", getDownloadParams],
  ["Graph", "Mean", getHistoryFilter],
  ["List", /^Floor · By the sink/, getHistoryFilter],
  ["ReportBuilder", "By the sink", getHistoryFilter],
  ["Reports", /report: Kitchen/, () => undefined],
  ["ReportDetail", /report: Kitchen/, ({ reportId }) => ({ reportId })],
  ["Alerts", /By the sink/, () => ({})],
  ["Settings", "Temperature unit", () => undefined],
  ["Restore", "Choose a file", () => undefined],
];

const consoleError = jest.spyOn(console, "error");

beforeEach(() => {
  consoleError.mockClear();
  colorScheme.set("light");
});

test.each(SCREENS)(
  "%s renders without an error or an unsupported style",
  async (routeName, expectedText, getParams) => {
    const { services } = await renderScreen(routeName, getParams);

    expect(screen.getAllByText(expectedText)[0]).toBeVisible();
    expect(consoleError).not.toHaveBeenCalled();
    expect([...getWarnings()]).toEqual([]);
    expect(services.backgroundErrors.getState().error).toBeNull();
  },
);

test("Graph draws its lines once its content is measured", async () => {
  await renderScreen("Graph", getHistoryFilter);

  fireEvent(screen.getByTestId("graph-content"), "layout", {
    nativeEvent: { layout: { width: 330 } },
  });

  expect(screen.getAllByTestId("series-line")[0]).toBeOnTheScreen();
  expect(consoleError).not.toHaveBeenCalled();
});

test("a switch is centred in its row", async () => {
  await renderScreen("Settings");

  expect(screen.getByLabelText("Notifications")).toHaveStyle({
    alignSelf: "center",
  });
});

test("colour classes follow a change to dark mode", async () => {
  await renderScreen("Locations");
  expect(screen.getByTestId("location-card")).toHaveStyle({
    backgroundColor: LIGHT_COLORS.surface.toLowerCase(),
  });

  act(() => colorScheme.set("dark"));

  expect(screen.getByTestId("location-card")).toHaveStyle({
    backgroundColor: DARK_COLORS.surface.toLowerCase(),
  });
});
