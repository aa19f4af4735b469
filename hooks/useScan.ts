import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useStore } from "zustand";

import { useServices } from "@/contexts/ServicesContext";
import { findLoggerBySerial } from "@/database/loggers";
import { useStoredQuery } from "@/hooks/useStoredQuery";
import type { Logger } from "@/types/logger.types";
import type { ScanState } from "@/types/scan.types";

/** Scans while the screen is focused. */
export function useScan(): { state: ScanState; retryScan(): void } {
  const { scan } = useServices();
  useFocusEffect(useCallback(() => scan.startScan(), [scan]));
  return { state: useStore(scan.store), retryScan: () => scan.retryScan() };
}

/** The logger that was already added with `serial`, if any. */
export function useStoredLogger(serial: string): Logger | null {
  const query = useStoredQuery(["loggerBySerial", serial], (db) =>
    findLoggerBySerial(db, serial),
  );
  return query.data ?? null;
}
