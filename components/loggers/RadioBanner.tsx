import BluetoothOff from "lucide-react-native/icons/bluetooth-off";
import type { ReactNode } from "react";

import { Banner } from "@/components/shared/Banner";
import { useRadioFailure } from "@/hooks/useConnectionState";
import { useOpenSystemSettings } from "@/hooks/useOpenSystemSettings";

/** Says what the user must change before the loggers can connect; otherwise renders nothing. */
export function RadioBanner({
  loggerIds,
}: {
  loggerIds: readonly string[];
}): ReactNode {
  const failure = useRadioFailure(loggerIds);
  const openSystemSettings = useOpenSystemSettings();
  if (!failure) return null;
  return (
    <Banner
      tone="caution"
      icon={BluetoothOff}
      message={failure.userMessage}
      action={
        failure.code === "permissionDenied"
          ? { label: "Open settings", onPress: openSystemSettings }
          : undefined
      }
    />
  );
}
