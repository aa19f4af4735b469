import BluetoothOff from "lucide-react-native/icons/bluetooth-off";
import type { ReactNode } from "react";

import { FailureBanner } from "@/components/loggers/FailureBanner";
import { Button } from "@/components/shared/Button";
import { EmptyState } from "@/components/shared/EmptyState";
import { ErrorState } from "@/components/shared/ErrorState";
import { useOpenSystemSettings } from "@/hooks/useOpenSystemSettings";
import { getUserMessage } from "@/utils/errors";
import { LoggerError } from "@/utils/loggerError";

interface ScanFailureProps {
  error: unknown;
  onRetry(): void;
}

export function ScanFailure({ error, onRetry }: ScanFailureProps): ReactNode {
  const openSystemSettings = useOpenSystemSettings();
  const errorCode = error instanceof LoggerError ? error.code : null;

  if (errorCode === "bluetoothOff") {
    return (
      <>
        <FailureBanner error={error} />
        <EmptyState
          icon={BluetoothOff}
          tone="caution"
          title="Bluetooth is off"
          helpText="The search starts as soon as it is on again."
        >
          <Button label="Retry" onPress={onRetry} />
        </EmptyState>
      </>
    );
  }
  if (errorCode === "permissionDenied") {
    return (
      <EmptyState
        icon={BluetoothOff}
        tone="caution"
        title="Bluetooth is not allowed"
        helpText={getUserMessage(error)}
      >
        <Button label="Open settings" onPress={openSystemSettings} />
        <Button label="Retry" variant="secondary" onPress={onRetry} />
      </EmptyState>
    );
  }
  return (
    <ErrorState title="The search stopped" error={error} onRetry={onRetry} />
  );
}
