import { useEffect, useRef, useState } from "react";
import { createStore, type StoreApi } from "zustand";

import { type Command, useCommand } from "@/hooks/useCommand";
import type { JobOptions } from "@/types/job.types";

interface JobProgressState {
  /** Null until the job first reports progress. */
  percent: number | null;
  isCancelling: boolean;
}

export interface JobState {
  /** Describes the latest run. A store, so that progress re-renders only its subscribers and not the whole screen. */
  progressStore: StoreApi<JobProgressState>;
  cancel(): void;
}

export type CancellableCommand<Input> = Command<Input> & JobState;

const INITIAL_PROGRESS: JobProgressState = {
  percent: null,
  isCancelling: false,
};

/** A command for a long job, with progress. Unmounting cancels it. */
export function useCancellableCommand<Input = void>(
  execute: (job: JobOptions, input: Input) => Promise<unknown>,
): CancellableCommand<Input> {
  const abortControllerRef = useRef<AbortController>(null);
  const [progressStore] = useState(() => createStore(() => INITIAL_PROGRESS));

  const command = useCommand((input: Input) => {
    abortControllerRef.current = new AbortController();
    progressStore.setState(INITIAL_PROGRESS);
    const job: JobOptions = {
      signal: abortControllerRef.current.signal,
      onProgress: (fraction) =>
        progressStore.setState({ percent: Math.floor(fraction * 100) }),
    };
    return execute(job, input);
  });

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function cancel(): void {
    progressStore.setState({ isCancelling: true });
    abortControllerRef.current?.abort();
  }

  return { ...command, progressStore, cancel };
}
