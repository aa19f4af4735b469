import { type ReactNode, useReducer } from "react";
import { Switch, View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/shared/AppText";
import { Card } from "@/components/shared/Card";
import { phoneStore } from "@/dev/browser/phoneState";
import type {
  RadioSettings,
  SimulatedRadio,
} from "@/dev/simulator/SimulatedRadio";

interface PanelSwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

function PanelSwitch({ label, isOn, onChange }: PanelSwitchProps): ReactNode {
  return (
    <View className="min-h-8 w-56 flex-row items-center gap-2">
      <Switch aria-label={label} value={isOn} onValueChange={onChange} />
      <AppText variant="caption" weight="semibold">
        {label}
      </AppText>
    </View>
  );
}

export function PhoneControls({ radio }: { radio: SimulatedRadio }): ReactNode {
  const phone = useStore(phoneStore);
  const [, forceRender] = useReducer(
    (renderCount: number) => renderCount + 1,
    0,
  );
  const settings = radio.getSettings();

  function updateRadio(changes: Partial<RadioSettings>): void {
    radio.updateSettings(changes);
    forceRender();
  }

  return (
    <Card className="flex-row flex-wrap gap-x-3 p-3.5">
      <PanelSwitch
        label="Bluetooth"
        isOn={settings.isPoweredOn}
        onChange={(isPoweredOn) => updateRadio({ isPoweredOn })}
      />
      <PanelSwitch
        label="Bluetooth permission"
        isOn={settings.isPermissionGranted}
        onChange={(isPermissionGranted) => updateRadio({ isPermissionGranted })}
      />
      <PanelSwitch
        label="Hide all loggers"
        isOn={settings.areLoggersHidden}
        onChange={(areLoggersHidden) => updateRadio({ areLoggersHidden })}
      />
      <PanelSwitch
        label="App in the foreground"
        isOn={phone.isForeground}
        onChange={(isForeground) => phoneStore.setState({ isForeground })}
      />
      <PanelSwitch
        label="Mail account"
        isOn={phone.hasMailAccount}
        onChange={(hasMailAccount) => phoneStore.setState({ hasMailAccount })}
      />
      <PanelSwitch
        label="Refuse notifications"
        isOn={phone.refusesNotifications}
        onChange={(refusesNotifications) =>
          phoneStore.setState({ refusesNotifications })
        }
      />
    </Card>
  );
}
