import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import Thermometer from "lucide-react-native/icons/thermometer";
import { type ReactNode, useState } from "react";

import { Banner } from "@/components/shared/Banner";
import { ErrorText } from "@/components/shared/ErrorText";
import { OptionSheet } from "@/components/shared/OptionSheet";
import {
  SettingsGroup,
  SettingsRow,
  SwitchRow,
} from "@/components/shared/SettingsRows";
import { TEMP_UNIT_OPTIONS } from "@/constants/quantities";
import { useNotificationSetting } from "@/hooks/useNotificationSetting";
import { useOpenSystemSettings } from "@/hooks/useOpenSystemSettings";
import { usePreference } from "@/hooks/usePreference";
import { useSetTempUnit } from "@/hooks/useSettingsCommands";
import { getUnitSymbol } from "@/utils/valueFormat";

export function PreferenceRows(): ReactNode {
  const tempUnit = usePreference("tempUnit");
  const setTempUnit = useSetTempUnit();
  const { isOn, permission, setEnabled } = useNotificationSetting();
  const openSystemSettings = useOpenSystemSettings();
  const [isUnitSheetOpen, setIsUnitSheetOpen] = useState(false);

  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon={Thermometer}
          label="Temperature unit"
          valueText={getUnitSymbol("tempC", tempUnit)}
          onPress={() => setIsUnitSheetOpen(true)}
        />
        <SwitchRow
          icon={Bell}
          label="Notifications"
          description="When a live value passes a threshold"
          isOn={isOn}
          onChange={setEnabled.run}
        />
      </SettingsGroup>
      <ErrorText
        message={setTempUnit.errorMessage ?? setEnabled.errorMessage}
      />
      {permission === "denied" && (
        <Banner
          tone="caution"
          icon={BellOff}
          message="Your phone does not allow notifications from Stillgrain. Alerts still appear in the app."
          action={{ label: "Open settings", onPress: openSystemSettings }}
        />
      )}
      {permission === "undetermined" && isOn && (
        <Banner
          tone="neutral"
          message="Notifications need your permission."
          action={{ label: "Allow", onPress: () => setEnabled.run(true) }}
        />
      )}
      <OptionSheet
        isOpen={isUnitSheetOpen}
        title="Temperature unit"
        options={TEMP_UNIT_OPTIONS}
        selectedValue={tempUnit}
        onSelect={setTempUnit.run}
        onClose={() => setIsUnitSheetOpen(false)}
      />
    </>
  );
}
