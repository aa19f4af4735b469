import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { CancelledError, getUserMessage } from "@/utils/errors";

export interface Command<Input> {
  /** Ignored while a run is in progress, so a double tap acts once. */
  run(input: Input): void;
  isRunning: boolean;
  /** The last run's failure in the user's words; null after success or cancellation. */
  errorMessage: string | null;
}

/** Wraps a user-triggered async action with its busy and error state. */
export function useCommand<Input = void>(
  execute: (input: Input) => Promise<unknown>,
): Command<Input> {
  const { device } = useServices();
  // A ref, because two taps can arrive before the next render.
  const isRunningRef = useRef(false);
  const mutation = useMutation({
    mutationFn: async (input: Input) => {
      try {
        await execute(input);
      } catch (error) {
        if (!(error instanceof CancelledError)) throw error;
      } finally {
        isRunningRef.current = false;
      }
    },
    onError: () => device.playHaptic("error"),
  });

  function run(input: Input): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutation.mutate(input);
  }

  return {
    run,
    isRunning: mutation.isPending,
    errorMessage: mutation.error && getUserMessage(mutation.error),
  };
}
