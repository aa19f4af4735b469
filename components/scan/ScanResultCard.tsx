import type { ReactNode } from "react";
import { View } from "react-native";

import { LOGGER_ICONS } from "@/components/loggers/loggerIcons";
import { AdvertisedValues } from "@/components/scan/AdvertisedValues";
import { SignalStrength } from "@/components/scan/SignalStrength";
import { AppText } from "@/components/shared/AppText";
import { Banner } from "@/components/shared/Banner";
import { BusyText } from "@/components/shared/BusyText";
import { ErrorText } from "@/components/shared/ErrorText";
import { RowCard } from "@/components/shared/RowCard";
import { StatusPill } from "@/components/shared/StatusPill";
import { LOGGER_MODELS } from "@/constants/loggerModels";
import { MINUTE_SECONDS } from "@/constants/time";
import { useNow } from "@/hooks/useNow";
import { useStoredLogger } from "@/hooks/useScan";
import type { ScanResult } from "@/types/scan.types";
import { getLoggerName } from "@/utils/loggers/loggerName";
import { formatAge } from "@/utils/timeFormat";
import { joinMetadata } from "@/utils/valueFormat";

interface ScanResultCardProps {
  result: ScanResult;
  isConnecting: boolean;
  errorMessage: string | null;
  onPress(): void;
}

export function ScanResultCard({
  result,
  isConnecting,
  errorMessage,
  onPress,
}: ScanResultCardProps): ReactNode {
  const { model, serial, rssi, measurements, notice, lastSeenAt } = result;
  const storedLogger = useStoredLogger(result);
  const now = useNow();
  const isStale = now - lastSeenAt >= MINUTE_SECONDS;
  return (
    <RowCard
      icon={LOGGER_ICONS[model]}
      tone={isStale ? "neutral" : "good"}
      title={LOGGER_MODELS[model].label}
      metadata={joinMetadata(
        serial,
        isStale && `last seen ${formatAge(lastSeenAt, now)}`,
      )}
      trailing={
        rssi === null || isStale ? null : <SignalStrength rssi={rssi} />
      }
      onPress={onPress}
    >
      {isConnecting && <BusyText message="Connecting…" />}
      <ErrorText message={errorMessage} />
      {measurements.length > 0 && (
        <AdvertisedValues measurements={measurements} />
      )}
      {storedLogger && (
        <View className="flex-row items-center gap-2">
          <StatusPill label="Already added" tone="good" />
          <AppText variant="caption" color="muted" className="flex-1">
            {getLoggerName(storedLogger)}
          </AppText>
        </View>
      )}
      {notice !== null && <Banner tone="caution" message={notice} />}
    </RowCard>
  );
}
