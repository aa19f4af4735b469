import BluetoothSearching from "lucide-react-native/icons/bluetooth-searching";
import type { ReactNode } from "react";

import { ScanResultCard } from "@/components/scan/ScanResultCard";
import { BusyText } from "@/components/shared/BusyText";
import { EmptyState } from "@/components/shared/EmptyState";
import { SectionTitle } from "@/components/shared/SectionTitle";
import type { AddLoggerCommand } from "@/hooks/useAddLogger";
import type { ScanResult } from "@/types/scan.types";

interface ScanResultsProps {
  results: ScanResult[];
  addLogger: AddLoggerCommand;
}

export function ScanResults({
  results,
  addLogger,
}: ScanResultsProps): ReactNode {
  if (results.length === 0) {
    return (
      <EmptyState
        icon={BluetoothSearching}
        title="Looking for loggers"
        helpText="Hold the phone within a few steps of the logger."
      >
        <BusyText message="Searching…" />
      </EmptyState>
    );
  }
  return (
    <>
      <SectionTitle
        title="Nearby"
        count={results.length}
        action={<BusyText message="Searching…" />}
      />
      {results.map((result) => {
        const isSelected = result.bluetoothId === addLogger.bluetoothId;
        return (
          <ScanResultCard
            key={result.bluetoothId}
            result={result}
            isConnecting={isSelected && addLogger.isRunning}
            errorMessage={isSelected ? addLogger.errorMessage : null}
            onPress={() => addLogger.run(result)}
          />
        );
      })}
    </>
  );
}
