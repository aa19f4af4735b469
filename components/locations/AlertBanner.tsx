import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";

import { Banner } from "@/components/shared/Banner";
import type { LocationDetail } from "@/database/locationSummaries";
import { useNow } from "@/hooks/useNow";
import { usePreference } from "@/hooks/usePreference";
import { describeOpenAlert } from "@/utils/alerts/openAlertText";
import { formatCount } from "@/utils/valueFormat";

/** One banner for the location's open breaches or, without any, for its unacknowledged alerts. */
export function AlertBanner({ detail }: { detail: LocationDetail }): ReactNode {
  const { location, openAlerts, unacknowledgedCount } = detail;
  const navigation = useNavigation();
  const now = useNow();
  const tempUnit = usePreference("tempUnit");
  const action = {
    label: "View",
    onPress: () => navigation.navigate("Alerts", { locationId: location.id }),
  };

  if (openAlerts.length > 0) {
    const lines = openAlerts.map((alert) =>
      describeOpenAlert(alert, now, tempUnit),
    );
    return <Banner tone="danger" message={lines.join("\n")} action={action} />;
  }
  if (unacknowledgedCount === 0) return null;
  return (
    <Banner
      tone="caution"
      icon={Bell}
      message={formatCount(unacknowledgedCount, "new alert")}
      action={action}
    />
  );
}
