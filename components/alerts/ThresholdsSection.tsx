import Bell from "lucide-react-native/icons/bell";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { LimitFields } from "@/components/alerts/LimitFields";
import { AppText } from "@/components/shared/AppText";
import { Card } from "@/components/shared/Card";
import { OptionSheet } from "@/components/shared/OptionSheet";
import { SwitchRow } from "@/components/shared/SettingsRows";
import { TextButton } from "@/components/shared/TextButton";
import { CHANNEL_LABELS } from "@/constants/channels";
import { THRESHOLD_PRESETS } from "@/constants/thresholds";
import type { ThresholdsForm } from "@/hooks/useThresholdsForm";
import type { Channel } from "@/types/reading.types";
import { acceptsPreset } from "@/utils/alerts/thresholdForm";

const PRESET_OPTIONS = THRESHOLD_PRESETS.map((preset) => ({
  ...preset,
  value: preset,
}));

interface ChannelCardProps {
  form: ThresholdsForm;
  displayChannel: Channel;
  onChoosePreset(): void;
}

function ChannelCard({
  form,
  displayChannel,
  onChoosePreset,
}: ChannelCardProps): ReactNode {
  const rows = form.rows.filter((row) => row.displayChannel === displayChannel);
  const isEnabled = rows.every(({ enabled }) => enabled);
  const hasLimits = rows.some(
    ({ texts }) => texts.min !== "" || texts.max !== "",
  );

  function setEnabled(enabled: boolean): void {
    for (const row of rows) form.editThreshold(row, { enabled });
  }

  return (
    <Card>
      <View className="-my-2 min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-2">
        <AppText role="heading" variant="label" color="muted">
          {CHANNEL_LABELS[displayChannel]} thresholds
        </AppText>
        {acceptsPreset({ displayChannel }) && (
          <TextButton label="Use a preset" onPress={onChoosePreset} />
        )}
      </View>
      {rows.map((row) => (
        <LimitFields
          key={row.metric}
          fields={row}
          onEdit={(edit) => form.editThreshold(row, edit)}
        />
      ))}
      {(hasLimits || !isEnabled) && (
        <View className="-my-2">
          <SwitchRow
            icon={Bell}
            label={`Use ${displayChannel} thresholds`}
            description={
              isEnabled
                ? undefined
                : "Off: no alerts, and no limits on graphs or reports."
            }
            isOn={isEnabled}
            onChange={setEnabled}
          />
        </View>
      )}
    </Card>
  );
}

/** One card of limits for each channel of a logger. */
export function ThresholdsSection({
  form,
}: {
  form: ThresholdsForm;
}): ReactNode {
  const [isPresetSheetOpen, setIsPresetSheetOpen] = useState(false);
  const displayChannels = [
    ...new Set(form.rows.map((row) => row.displayChannel)),
  ];
  return (
    <View className="gap-3">
      {displayChannels.map((displayChannel) => (
        <ChannelCard
          key={displayChannel}
          form={form}
          displayChannel={displayChannel}
          onChoosePreset={() => setIsPresetSheetOpen(true)}
        />
      ))}
      <AppText variant="caption" color="muted" className="px-1">
        Alerts come while the app is open and connected, or with a download.
      </AppText>
      <OptionSheet
        isOpen={isPresetSheetOpen}
        title="Use a preset"
        helpText="If the flooring maker gives its own range, use that. A preset leaves the subfloor alone."
        options={PRESET_OPTIONS}
        onSelect={form.applyPreset}
        onClose={() => setIsPresetSheetOpen(false)}
      />
    </View>
  );
}
