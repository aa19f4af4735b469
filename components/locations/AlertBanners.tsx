import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";

import { Banner } from "@/components/shared/Banner";
import type { LocationDetail } from "@/database/locationSummaries";
import { useNow } from "@/hooks/useNow";
import { usePreference } from "@/hooks/usePreference";
import { describeOpenAlert } from "@/utils/alerts/openAlertText";
import { formatCount } from "@/utils/valueFormat";

/** The location's open breaches, and a way to its unacknowledged alerts. */
export function AlertBanners({
  detail,
}: {
  detail: LocationDetail;
}): ReactNode {
  const { location, openAlerts, unacknowledgedCount } = detail;
  const navigation = useNavigation();
  const now = useNow();
  const tempUnit = usePreference("tempUnit");
  const action = {
    label: "View",
    onPress: () => navigation.navigate("Alerts", { locationId: location.id }),
  };
  const breachLines = openAlerts.map((alert) =>
    describeOpenAlert(alert, now, tempUnit),
  );

  return (
    <>
      {breachLines.length > 0 && (
        <Banner tone="danger" message={breachLines.join("\n")} />
      )}
      {unacknowledgedCount > 0 && (
        <Banner
          tone="caution"
          icon={Bell}
          message={formatCount(unacknowledgedCount, "new alert")}
          action={action}
        />
      )}
    </>
  );
}
