// Renders a chart with the native SVG and gesture components, which the browser tests do not reach.
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from "@testing-library/react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";

import { App } from "@/app/app";
import { LocationsScreen } from "@/app/locations";
import { createTestServices } from "@/test/support/testServices";

// TanStack Query's timers would otherwise keep Jest running.
jest.useFakeTimers({
  doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
});

beforeEach(async () => {
  const { services, clock, simulated, addLogger } = await createTestServices();
  simulated.floor.holdRecords(100);
  const { id: loggerId } = await addLogger(simulated.floor);
  await clock.runUntilSettled(services.downloads.download(loggerId));
  render(<App startServices={async () => services} />);
  const { props } = await waitFor(() =>
    screen.UNSAFE_getByType(LocationsScreen),
  );
  act(() =>
    props.navigation.navigate("Graph", {
      scope: { kind: "logger", loggerId },
      range: "all",
    }),
  );
  fireEvent(await screen.findByTestId("graph-content"), "layout", {
    nativeEvent: { layout: { width: 330 } },
  });
  await screen.findAllByTestId("readout-time");
});

function getRhChart() {
  return within(screen.getByTestId("chart-rh"));
}

function fireGesture(handlerName: string, events: object[]) {
  const gestures = getRhChart()
    .UNSAFE_getByType(GestureDetector)
    .props.gesture.toGestureArray();
  return act(async () =>
    fireGestureHandler(
      gestures.find((gesture) => gesture.handlerName === handlerName),
      events,
    ),
  );
}

function getReadoutText() {
  return getRhChart().getByTestId("readout-time").props.children.join("");
}

test("a floor logger's chart has two lines", () => {
  expect(getRhChart().getAllByTestId("series-line")).toHaveLength(2);
});

test("a drag moves the readout", async () => {
  const initialText = getReadoutText();

  await fireGesture("PanGestureHandler", [
    { x: 200 },
    { x: 150 },
    { x: 100 },
    { x: 100 },
  ]);

  await waitFor(() => expect(getReadoutText()).not.toBe(initialText));
});

test("a pinch zooms in", async () => {
  const events = [1, 1, 3, 3].map((scale) => ({ scale, focalX: 150 }));

  await fireGesture("PinchGestureHandler", events);

  expect(await screen.findByText("Reset zoom")).toBeOnTheScreen();
});
