import { attachFakeBlePlxModule } from "@/test/platform/fakeBlePlxModule";

import { PermissionsAndroid } from "react-native";
import { BleManager } from "react-native-ble-plx";

import { createSimulatedLoggers } from "@/dev/simulator/simulatedLoggerTable";
import { SimulatedRadio } from "@/dev/simulator/SimulatedRadio";
import { ForegroundMonitor } from "@/services/platform/ForegroundMonitor";
import { BlePlxRadio } from "@/services/platform/radio/BlePlxRadio";
import { TEST_START_TIME } from "@/test/support/testPorts";
import { VirtualClock } from "@/test/support/VirtualClock";

// BleManager is a singleton until it is destroyed.
afterEach(() => new BleManager().destroy());

/** The real adapter and the library's real BleManager over the fake native module. */
export function createTestRadio(
  clock = new VirtualClock(TEST_START_TIME * 1000),
) {
  jest.spyOn(PermissionsAndroid, "check").mockResolvedValue(true);
  jest
    .spyOn(PermissionsAndroid, "requestMultiple")
    .mockImplementation(async (permissions) =>
      Object.fromEntries(
        permissions.map((permission) => [permission, "granted"]),
      ),
    );
  const simulated = createSimulatedLoggers(clock);
  const simulatedRadio = new SimulatedRadio(clock, Object.values(simulated));
  const nativeModule = attachFakeBlePlxModule(simulatedRadio);
  const foreground = new ForegroundMonitor();
  const radio = new BlePlxRadio(() => new BleManager(), clock, foreground);

  function connectFloorLogger(signal = new AbortController().signal) {
    return clock.runUntilSettled(
      radio.connect(simulated.floor.getAddress().bluetoothId, signal),
    );
  }
  return {
    radio,
    clock,
    foreground,
    nativeModule,
    simulated,
    simulatedRadio,
    connectFloorLogger,
  };
}
