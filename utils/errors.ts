/** An error with a technical `message` for developers and a `userMessage` for the screen. */
export class AppError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "AppError";
    this.userMessage = userMessage;
  }
}

/** The operation's AbortSignal fired. Screens do not present this as a failure. */
export class CancelledError extends AppError {
  constructor() {
    super("Operation aborted by its signal", "Cancelled.");
    this.name = "CancelledError";
  }
}

// React Native's AbortSignal has no throwIfAborted() and no reason.
export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new CancelledError();
}

/** Returns the userMessage of the first AppError in the cause chain, else a text that quotes the root cause. */
export function getUserMessage(error: unknown): string {
  if (error instanceof AppError) return error.userMessage;
  if (error instanceof Error && error.cause) return getUserMessage(error.cause);
  const detail = error instanceof Error ? error.message : String(error);
  return `Something went wrong: ${detail}`;
}
