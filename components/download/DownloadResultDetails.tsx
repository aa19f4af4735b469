import { useNavigation } from "@react-navigation/native";
import type { LucideIcon } from "lucide-react-native";
import Bell from "lucide-react-native/icons/bell";
import Clock from "lucide-react-native/icons/clock";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { View } from "react-native";

import { FailureBanner } from "@/components/loggers/FailureBanner";
import { AppText } from "@/components/shared/AppText";
import { Banner } from "@/components/shared/Banner";
import { Button } from "@/components/shared/Button";
import type { Tone } from "@/components/shared/tones";
import { useNow } from "@/hooks/useNow";
import type { DownloadResult } from "@/types/download.types";
import {
  formatSavedCount,
  listSummaryNotes,
  type SummaryNote,
} from "@/utils/downloads/downloadText";
import { formatDateRange } from "@/utils/timeFormat";

const NOTE_APPEARANCES: Record<
  SummaryNote["kind"],
  { icon: LucideIcon; tone: Tone }
> = {
  breach: { icon: Bell, tone: "danger" },
  loss: { icon: TriangleAlert, tone: "caution" },
  clock: { icon: Clock, tone: "neutral" },
};

interface DownloadResultDetailsProps {
  result: DownloadResult;
  onRetry(): void;
}

export function DownloadResultDetails({
  result,
  onRetry,
}: DownloadResultDetailsProps): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const { status, summary } = result;
  const viewAlertsAction = {
    label: "View",
    onPress: () => navigation.navigate("Alerts", {}),
  };
  return (
    <>
      <View accessible aria-live="polite" className="gap-0.5">
        <AppText variant="title">
          {formatSavedCount(summary.savedCount)}
        </AppText>
        {summary.span && (
          <AppText color="muted">
            Recorded {formatDateRange(summary.span, now)}
          </AppText>
        )}
        {status === "completed" && !summary.span && (
          <AppText color="muted">
            You already have everything on this logger.
          </AppText>
        )}
        {status !== "completed" && summary.savedCount > 0 && (
          <AppText color="muted">
            They are kept. The rest is still on the logger.
          </AppText>
        )}
      </View>
      {listSummaryNotes(summary, now).map(({ kind, text }, index) => (
        <Banner
          key={index}
          {...NOTE_APPEARANCES[kind]}
          message={text}
          action={kind === "breach" ? viewAlertsAction : undefined}
        />
      ))}
      {status === "failed" && <FailureBanner error={result.error} />}
      {status !== "completed" && (
        <Button
          label={status === "failed" ? "Retry" : "Resume"}
          onPress={onRetry}
        />
      )}
    </>
  );
}
