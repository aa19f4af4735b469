import Download from "lucide-react-native/icons/download";
import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { Banner } from "@/components/shared/Banner";
import { useServices } from "@/contexts/ServicesContext";
import type { EpochSeconds } from "@/types/common.types";
import { formatProgress } from "@/utils/downloads/downloadText";
import { formatTime } from "@/utils/timeFormat";

function DockedBanner(props: ComponentProps<typeof Banner>): ReactNode {
  return (
    <View className="w-full max-w-3xl self-center px-4 py-2">
      <Banner {...props} />
    </View>
  );
}

/** The progress of the download that precedes an interval change; nothing when none is running. */
export function ApplyProgressBanner({
  loggerId,
}: {
  loggerId: string;
}): ReactNode {
  const { downloads, reportError } = useServices();
  const state = useStore(downloads.store, (states) => states[loggerId]);
  if (state?.status !== "downloading") return null;
  return (
    <DockedBanner
      tone="good"
      icon={Download}
      message={formatProgress(state.progress)}
      action={{
        label: "Cancel",
        onPress: () => downloads.cancel(loggerId).catch(reportError),
      }}
    />
  );
}

interface AppliedBannerProps {
  appliedAt: EpochSeconds;
  onDone(): void;
}

export function AppliedBanner({
  appliedAt,
  onDone,
}: AppliedBannerProps): ReactNode {
  return (
    <DockedBanner
      tone="good"
      message={`Applied at ${formatTime(appliedAt, "HH:mm:ss")}`}
      action={{ label: "Done", onPress: onDone }}
    />
  );
}
