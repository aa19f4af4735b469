import type { ReactNode } from "react";
import { View } from "react-native";

import { IntervalField } from "@/components/loggers/IntervalField";
import { Card } from "@/components/shared/Card";
import { ChoiceField } from "@/components/shared/ChoiceField";
import { SelectField } from "@/components/shared/SelectField";
import { TextField } from "@/components/shared/TextField";
import { CHANNEL_LABELS, CHANNELS } from "@/constants/channels";
import type { LoggerDetail } from "@/database/loggers/loggerDetail";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import type { LoggerForm } from "@/hooks/useLoggerForm";

const UNASSIGNED_OPTION = { value: null, label: "Unassigned" };
const CHANNEL_OPTIONS = CHANNELS.map((channel) => ({
  value: channel,
  label: CHANNEL_LABELS[channel],
}));

interface LoggerSettingsCardProps {
  detail: LoggerDetail;
  form: LoggerForm;
}

export function LoggerSettingsCard({
  detail: { logger, locations },
  form: { fields, locationName, nicknameError, editFields },
}: LoggerSettingsCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  const locationOptions = locations.map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  return (
    <Card>
      <TextField
        label="Nickname"
        placeholder="Where it sits, such as By the sink"
        errorMessage={nicknameError}
        value={fields.nickname}
        returnKeyType="done"
        onChangeText={(nickname) => editFields({ nickname })}
      />
      <View className={`gap-3 ${isLargeText ? "" : "flex-row flex-wrap"}`}>
        <View className="min-w-32 max-w-full grow">
          <SelectField
            label="Location"
            valueText={locationName ?? UNASSIGNED_OPTION.label}
            sheetHelpText="A location keeps the readings from the time the logger was there."
            options={[...locationOptions, UNASSIGNED_OPTION]}
            selectedValue={fields.locationId}
            onSelect={(locationId) => editFields({ locationId })}
          />
        </View>
        <View className="min-w-32 grow">
          <IntervalField
            logger={logger}
            intervalMinutes={fields.intervalMinutes}
            onSelect={(intervalMinutes) => editFields({ intervalMinutes })}
          />
        </View>
      </View>
      {fields.channelLabel !== null && (
        <ChoiceField
          label="Where the sensor is placed"
          helpText="Applies to all its readings at this location."
          options={CHANNEL_OPTIONS}
          selectedValue={fields.channelLabel}
          onSelect={(channelLabel) => editFields({ channelLabel })}
        />
      )}
    </Card>
  );
}
