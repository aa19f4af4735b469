import BluetoothSearching from "lucide-react-native/icons/bluetooth-searching";
import type { ReactNode } from "react";

import { Banner } from "@/components/shared/Banner";
import { useIsConnected, useLinkFailure } from "@/hooks/useConnectionState";

/** Renders nothing while the logger is connected. */
export function LiveConnectionBanner({
  loggerId,
}: {
  loggerId: string;
}): ReactNode {
  const isConnected = useIsConnected(loggerId);
  const hasFailed = useLinkFailure(loggerId) !== null;
  if (isConnected) return null;
  return (
    <Banner
      tone={hasFailed ? "caution" : "neutral"}
      icon={BluetoothSearching}
      message={hasFailed ? "Disconnected – reconnecting" : "Connecting…"}
    />
  );
}
