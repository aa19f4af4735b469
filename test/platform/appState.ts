import { AppState } from "react-native";

/** Calls the listener that was last added to the React Native preset's AppState mock. */
export function emitAppState(appState) {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;
  listener(appState);
}
