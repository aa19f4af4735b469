import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";

import { AboutText } from "@/components/settings/AboutText";
import { DeleteAllDataRow } from "@/components/settings/DeleteAllDataRow";
import { PreferenceRows } from "@/components/settings/PreferenceRows";
import { Screen, ScrollBody } from "@/components/shared/Screen";
import { SettingsGroup, SettingsRow } from "@/components/shared/SettingsRows";
import type { ScreenProps } from "@/types/routes.types";

export function SettingsScreen({
  navigation,
}: ScreenProps<"Settings">): ReactNode {
  return (
    <Screen title="Settings">
      <ScrollBody>
        <PreferenceRows />
        <SettingsGroup>
          <SettingsRow
            icon={FileText}
            label="Reports"
            description="Open, send or delete past reports"
            onPress={() => navigation.navigate("Reports")}
          />
        </SettingsGroup>
        <DeleteAllDataRow onDeleted={() => navigation.popTo("Locations")} />
        <AboutText />
      </ScrollBody>
    </Screen>
  );
}
