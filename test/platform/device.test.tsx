import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getCalendars, getLocales } from "expo-localization";

import { createDevice } from "@/services/platform/device";
import { ForegroundMonitor } from "@/services/platform/ForegroundMonitor";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-keep-awake");
jest.mock("expo-localization");

const device = createDevice(new ForegroundMonitor());

test.each([
  ["US", "fahrenheit", "F", "letter"],
  ["CA", "celsius", "C", "letter"],
  ["DE", "celsius", "C", "a4"],
  [null, null, "C", "a4"],
])(
  "region %s with %s uses %s and %s paper",
  (regionCode, temperatureUnit, tempUnit, paperSize) => {
    getLocales.mockReturnValue([{ regionCode, temperatureUnit }]);
    getCalendars.mockReturnValue([{ timeZone: "Europe/Berlin" }]);

    expect(device.getRegionSettings()).toEqual({
      tempUnit,
      paperSize,
      timeZone: "Europe/Berlin",
    });
  },
);

describe("runAwake", () => {
  const activeTags = new Set();
  activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));

  test("keeps its lock when an overlapping call ends", async () => {
    const lockCount = await device.runAwake(async () => {
      await device.runAwake(async () => {});
      return activeTags.size;
    });

    expect(lockCount).toBe(1);
  });

  test("releases its lock when the work rejects", async () => {
    await expect(
      device.runAwake(() => Promise.reject(new Error("Work failed"))),
    ).rejects.toThrow("Work failed");

    expect(activeTags.size).toBe(0);
  });
});
