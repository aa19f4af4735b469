import type { ReactNode } from "react";

import { StatusPill } from "@/components/shared/StatusPill";
import type { Tone } from "@/components/shared/tones";
import { useConnectionState } from "@/hooks/useConnectionState";
import type { ConnectionState } from "@/types/logger.types";

const APPEARANCES: Record<ConnectionState, { label: string; tone: Tone }> = {
  disconnected: { label: "Offline", tone: "neutral" },
  connecting: { label: "Connecting", tone: "caution" },
  connected: { label: "Live", tone: "good" },
  downloading: { label: "Downloading", tone: "good" },
};

export function ConnectionPill({ loggerId }: { loggerId: string }): ReactNode {
  const state = useConnectionState(loggerId);
  return <StatusPill {...APPEARANCES[state]} hasDot={state === "connected"} />;
}
