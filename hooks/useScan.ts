import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useStore } from "zustand";

import { useServices } from "@/contexts/ServicesContext";
import { findScannedLogger } from "@/database/loggers/scannedLoggers";
import { useStoredQuery } from "@/hooks/useStoredQuery";
import type { Logger } from "@/types/logger.types";
import type { ScanResult, ScanState } from "@/types/scan.types";

/** Scans while the screen is focused. */
export function useScan(): { state: ScanState; retryScan(): void } {
  const { scan } = useServices();
  useFocusEffect(useCallback(() => scan.startScan(), [scan]));
  return { state: useStore(scan.store), retryScan: () => scan.retryScan() };
}

/** Null unless the scanned logger was added before. */
export function useStoredLogger(result: ScanResult): Logger | null {
  const query = useStoredQuery(
    ["scannedLogger", result.bluetoothId, result.serial],
    (db) => findScannedLogger(db, result),
  );
  return query.data ?? null;
}
