import { resolve } from "node:path";

import { InputFileError } from "@/dev/replay/captureFile";

/** Runs a command that takes one path. A wrong argument count or a bad input file sets exit code 1. */
export async function runWithPathArgument(
  usage: string,
  runCommand: (path: string) => void | Promise<void>,
): Promise<void> {
  const [path, ...extraArguments] = process.argv.slice(2);
  if (!path || extraArguments.length > 0) {
    console.error(`Usage: ${usage}`);
    process.exitCode = 1;
    return;
  }
  try {
    // npm runs scripts in the project's root, and keeps the caller's directory in INIT_CWD.
    await runCommand(resolve(process.env.INIT_CWD ?? "", path));
  } catch (error) {
    if (!(error instanceof InputFileError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
