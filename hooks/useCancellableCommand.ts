import { useEffect, useRef, useState } from "react";

import { type Command, useCommand } from "@/hooks/useCommand";
import type { JobOptions } from "@/types/job.types";

export interface JobState {
  /** Null until a running job first reports progress. */
  percent: number | null;
  /** True from cancel() until the job has stopped. */
  isCancelling: boolean;
  cancel(): void;
}

export type CancellableCommand<Input> = Command<Input> & JobState;

/** A command for a long job, with progress. Unmounting cancels it. */
export function useCancellableCommand<Input = void>(
  execute: (job: JobOptions, input: Input) => Promise<unknown>,
): CancellableCommand<Input> {
  const abortControllerRef = useRef<AbortController>(null);
  const [percent, setPercent] = useState<number | null>(null);
  const [isCancelling, setIsCancelling] = useState(false);

  const command = useCommand((input: Input) => {
    abortControllerRef.current = new AbortController();
    setPercent(null);
    setIsCancelling(false);
    const job: JobOptions = {
      signal: abortControllerRef.current.signal,
      onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
    };
    return execute(job, input);
  });

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function cancel(): void {
    setIsCancelling(true);
    abortControllerRef.current?.abort();
  }

  return {
    ...command,
    percent: command.isRunning ? percent : null,
    isCancelling: isCancelling && command.isRunning,
    cancel,
  };
}
