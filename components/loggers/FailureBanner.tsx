import BluetoothOff from "lucide-react-native/icons/bluetooth-off";
import type { ReactNode } from "react";

import { Banner } from "@/components/shared/Banner";
import { useOpenSystemSettings } from "@/hooks/useOpenSystemSettings";
import { getUserMessage } from "@/utils/errors";
import { LoggerError } from "@/utils/loggerError";

/** A failure in the user's words, with a link to the system settings for a denied permission. */
export function FailureBanner({ error }: { error: unknown }): ReactNode {
  const openSystemSettings = useOpenSystemSettings();
  const errorCode = error instanceof LoggerError ? error.code : null;
  if (errorCode === "bluetoothOff")
    return (
      <Banner tone="caution" icon={BluetoothOff} message="Turn on Bluetooth" />
    );
  return (
    <Banner
      tone="danger"
      message={getUserMessage(error)}
      action={
        errorCode === "permissionDenied"
          ? { label: "Open settings", onPress: openSystemSettings }
          : undefined
      }
    />
  );
}
