import { Platform } from "react-native";
import { type BleManager, State } from "react-native-ble-plx";

import { hasAndroidPermissions } from "@/services/platform/radio/androidPermissions";
import type { Unsubscribe } from "@/types/common.types";
import type { RadioState } from "@/types/radio.types";
import { CancelledError } from "@/utils/errors";
import { LoggerError } from "@/utils/loggerError";

const RADIO_STATES: Record<State, RadioState> = {
  [State.Unknown]: "unknown",
  [State.Resetting]: "unknown",
  [State.Unsupported]: "unsupported",
  [State.Unauthorized]: "unauthorized",
  [State.PoweredOff]: "off",
  [State.PoweredOn]: "on",
};

const STATE_ERROR_CODES = {
  off: "bluetoothOff",
  unauthorized: "permissionDenied",
  unsupported: "bluetoothUnsupported",
} as const;

/** Also reports the current state, asynchronously. */
export function subscribeToState(
  manager: BleManager,
  listener: (state: RadioState) => void,
): Unsubscribe {
  const subscription = manager.onStateChange(
    (state) => listener(RADIO_STATES[state]),
    true,
  );
  return () => subscription.remove();
}

/** iOS reports "unknown" until the manager has started and the user has answered the permission prompt. */
export function waitForKnownState(
  manager: BleManager,
  signal?: AbortSignal,
): Promise<Exclude<RadioState, "unknown">> {
  return new Promise((resolve, reject) => {
    const unsubscribe = subscribeToState(manager, (state) => {
      if (state === "unknown") return;
      unsubscribe();
      signal?.removeEventListener("abort", handleAbort);
      resolve(state);
    });
    function handleAbort(): void {
      unsubscribe();
      reject(new CancelledError());
    }
    signal?.addEventListener("abort", handleAbort);
  });
}

/** Rejects with a LoggerError unless Bluetooth is on and permitted. */
export async function assertRadioReady(
  manager: BleManager,
  signal?: AbortSignal,
): Promise<void> {
  const state = await waitForKnownState(manager, signal);
  if (state !== "on") {
    throw new LoggerError(STATE_ERROR_CODES[state], `Radio state is ${state}`);
  }
  // Android's state reflects only the adapter, not the permissions.
  if (Platform.OS === "android" && !(await hasAndroidPermissions())) {
    throw new LoggerError(
      "permissionDenied",
      `Bluetooth permissions for API level ${Platform.Version} are not granted`,
    );
  }
}
