import { spawnSync } from "node:child_process";

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

/** Runs the Expo CLI offline. Its output is shown only when it fails. */
export function runExpo(cliArguments: string[], projectDirectory = "."): void {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), ...cliArguments],
    {
      cwd: projectDirectory,
      env: { ...process.env, ...OFFLINE_ENVIRONMENT },
      encoding: "utf8",
    },
  );
  if (status === 0) return;
  throw new Error(
    `expo ${cliArguments.join(" ")} exited with status ${status}\n${stdout}${stderr}`,
  );
}
