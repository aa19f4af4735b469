// Behaviour of the shared controls that differs between a phone and a browser.
import { fireEvent, render, screen } from "@testing-library/react-native";
import Bell from "lucide-react-native/icons/bell";
import {
  AccessibilityInfo,
  Dimensions,
  Platform,
  ScrollView,
  StyleSheet,
} from "react-native";

import { CustomRangeSheet } from "@/components/readings/CustomRangeSheet";
import { Calendar } from "@/components/shared/Calendar";
import { ErrorText } from "@/components/shared/ErrorText";
import { SwitchRow } from "@/components/shared/SettingsRows";
import { Sheet } from "@/components/shared/Sheet";
import { ServicesProvider } from "@/contexts/ServicesContext";
import { TEST_START_TIME } from "@/test/support/testPorts";
import { createTestServices } from "@/test/support/testServices";

// The calendar opens on the month of the system time.
jest.useFakeTimers({
  now: TEST_START_TIME * 1000,
  doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
});

/** Hermes on iOS splits a zone name such as "GMT+2" and reports its digits as another field. */
function simulateHermesDateParts() {
  const { formatToParts } = Intl.DateTimeFormat.prototype;
  return jest
    .spyOn(Intl.DateTimeFormat.prototype, "formatToParts")
    .mockImplementation(function (date) {
      return [
        ...formatToParts.call(this, date),
        { type: "minute", value: "2" },
      ];
    });
}

describe("with the date parts of Hermes on iOS", () => {
  let formatToParts;
  beforeEach(() => {
    formatToParts = simulateHermesDateParts();
  });
  afterEach(() => formatToParts.mockRestore());

  test.each([
    ["5", "12"],
    ["12", "5"],
  ])("tapping days %s and %s selects exactly that range", async (...days) => {
    const { services } = await createTestServices();
    render(
      <ServicesProvider services={services}>
        <CustomRangeSheet initialRange={null} />
      </ServicesProvider>,
    );

    // An accessibility click, because fireEvent ignores a press below the sheet's host, whose pointerEvents is "none".
    for (const name of days)
      fireEvent(screen.getByRole("button", { name }), "click", {});

    expect(screen.getByText(/ – /)).toHaveTextContent("5 Jun – 12 Jun");
  });
});

test("calendar days stay under 20 pt at the largest text size", () => {
  const fontScale = 3;
  Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } });

  render(<Calendar mode="single" />);

  const { fontSize } = StyleSheet.flatten(screen.getByText("28").props.style);
  expect(fontSize * fontScale).toBeLessThan(20);
});

test("a sheet's content takes part in Android's nested scrolling", () => {
  render(<Sheet isOpen title="Location" />);

  expect(screen.UNSAFE_getByType(ScrollView).props.nestedScrollEnabled).toBe(
    true,
  );
});

test("a switch passes its name to the native view", () => {
  render(<SwitchRow icon={Bell} label="Notifications" isOn />);

  expect(screen.getByLabelText("Notifications")).toHaveProp(
    "accessibilityLabel",
    "Notifications",
  );
});

test("an error is announced explicitly only on iOS, which has no live regions", () => {
  render(<ErrorText message="Enter a name." />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    Platform.OS === "ios" ? [["Enter a name."]] : [],
  );
});
