import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";

import { Banner } from "@/components/shared/Banner";
import { useOpenAlerts } from "@/hooks/useLocationQueries";
import { useNow } from "@/hooks/useNow";
import { usePreference } from "@/hooks/usePreference";
import type { LocationSummary } from "@/types/location.types";
import { describeOpenAlert } from "@/utils/alerts/openAlertText";
import { formatCount } from "@/utils/valueFormat";

function BreachBanner({ locationId }: { locationId: string }): ReactNode {
  const now = useNow();
  const tempUnit = usePreference("tempUnit");
  const breachLines = useOpenAlerts(locationId).map((alert) =>
    describeOpenAlert(alert, now, tempUnit),
  );
  if (breachLines.length === 0) return null;
  return <Banner tone="danger" message={breachLines.join("\n")} />;
}

/** The location's open breaches, and a way to its unacknowledged alerts. */
export function AlertBanners({
  detail: { location, unacknowledgedCount },
}: {
  detail: LocationSummary;
}): ReactNode {
  const navigation = useNavigation();
  const action = {
    label: "View",
    onPress: () => navigation.navigate("Alerts", { locationId: location.id }),
  };

  return (
    <>
      <BreachBanner locationId={location.id} />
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
