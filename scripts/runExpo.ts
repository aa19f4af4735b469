import { execFileSync } from "node:child_process";

/** Runs the Expo CLI offline. Throws with its stderr when it fails. */
export function runExpo(cliArguments: string[], projectDirectory = "."): void {
  execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), ...cliArguments],
    {
      cwd: projectDirectory,
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
      },
      stdio: "pipe",
    },
  );
}
