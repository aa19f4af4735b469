import { LoggerError, type LoggerErrorCode } from "@/utils/loggerError";

const MAX_ATTEMPT_COUNT = 3;

export function hasErrorCode(
  error: unknown,
  code: LoggerErrorCode,
): error is LoggerError {
  return error instanceof LoggerError && error.code === code;
}

export async function retryOnError<T>(
  code: LoggerErrorCode,
  work: () => Promise<T>,
): Promise<T> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await work();
    } catch (error) {
      if (attempt === MAX_ATTEMPT_COUNT || !hasErrorCode(error, code))
        throw error;
    }
  }
}

/** Replaces the general text of a pairingRequired error with the family's own steps. */
export async function runWithPairingAdvice<T>(
  userMessage: string,
  work: () => Promise<T>,
): Promise<T> {
  try {
    return await work();
  } catch (error) {
    if (!hasErrorCode(error, "pairingRequired")) throw error;
    throw new LoggerError(error.code, error.message, {
      cause: error,
      userMessage,
    });
  }
}

/** A logger can clamp or ignore an interval without reporting an error. */
export function assertIntervalApplied(
  actualMinutes: number | null,
  expectedMinutes: number,
): void {
  if (actualMinutes === expectedMinutes) return;
  throw new LoggerError(
    "writeRejected",
    `Interval reads back as ${actualMinutes} min; expected ${expectedMinutes}`,
  );
}
