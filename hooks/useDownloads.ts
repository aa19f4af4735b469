import type { UseQueryResult } from "@tanstack/react-query";
import { useCallback, useLayoutEffect } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useServices } from "@/contexts/ServicesContext";
import { getLogger } from "@/database/loggers/loggers";
import { type Command, useCommand } from "@/hooks/useCommand";
import { useStoredQuery } from "@/hooks/useStoredQuery";
import type { DownloadState } from "@/types/download.types";
import type { Logger } from "@/types/logger.types";

const QUEUED_STATE: DownloadState = { status: "queued" };
const RUNNING_STATUSES: DownloadState["status"][] = [
  "queued",
  "connecting",
  "downloading",
];

interface Downloads {
  isRunning: boolean;
  completedCount: number;
  cancelCommand: Command<void>;
  retry(loggerId: string): void;
}

/** Starts the downloads on mount and cancels them on unmount. `loggerIds` must keep its identity. */
export function useDownloads(loggerIds: readonly string[]): Downloads {
  const { downloads, device } = useServices();
  const { isRunning, completedCount } = useStore(
    downloads.store,
    useShallow((states) => {
      const statuses = loggerIds.map(
        (id) => (states[id] ?? QUEUED_STATE).status,
      );
      return {
        isRunning: statuses.some((status) => RUNNING_STATUSES.includes(status)),
        completedCount: statuses.filter((status) => status === "completed")
          .length,
      };
    }),
  );

  const startDownloads = useCallback(
    async (ids: readonly string[]) => {
      const results = await downloads.downloadAll(ids);
      if (results.some(({ status }) => status === "cancelled")) return;
      device.playHaptic(
        results.some(({ status }) => status === "failed") ? "error" : "success",
      );
    },
    [downloads, device],
  );
  const cancelDownloads = useCallback(
    () => Promise.all(loggerIds.map((id) => downloads.cancel(id))),
    [downloads, loggerIds],
  );
  const cancelCommand = useCommand(cancelDownloads);

  // A layout effect, so that the previous download's result is never painted.
  useLayoutEffect(() => {
    void startDownloads(loggerIds);
    return () => void cancelDownloads();
  }, [startDownloads, cancelDownloads, loggerIds]);

  return {
    isRunning,
    completedCount,
    cancelCommand,
    retry: (loggerId) => void startDownloads([loggerId]),
  };
}

export function useDownloadState(loggerId: string): DownloadState {
  const { downloads } = useServices();
  return useStore(
    downloads.store,
    (states) => states[loggerId] ?? QUEUED_STATE,
  );
}

export type LoggerIdentity = Pick<
  Logger,
  "id" | "model" | "serial" | "nickname"
>;

/** Leaves out the fields that each saved batch changes, which would re-render the screen. */
export function useDownloadLoggers(
  loggerIds: readonly string[],
): UseQueryResult<LoggerIdentity[]> {
  return useStoredQuery(
    ["downloadLoggers", loggerIds],
    (db) => Promise.all(loggerIds.map((loggerId) => getLogger(db, loggerId))),
    (loggers) =>
      loggers.map(({ id, model, serial, nickname }) => ({
        id,
        model,
        serial,
        nickname,
      })),
  );
}
