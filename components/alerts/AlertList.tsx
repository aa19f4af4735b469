import { FlashList, type ListRenderItemInfo } from "@shopify/flash-list";
import Bell from "lucide-react-native/icons/bell";
import CheckCheck from "lucide-react-native/icons/check-check";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AlertCard } from "@/components/alerts/AlertCard";
import { NewAlertCard } from "@/components/alerts/NewAlertCard";
import { EmptyState } from "@/components/shared/EmptyState";
import { LIST_DRAW_DISTANCE } from "@/components/shared/lists";
import { QueryContent } from "@/components/shared/QueryContent";
import { ScrollBody } from "@/components/shared/Screen";
import { useAlerts } from "@/hooks/useAlerts";
import type { AlertEvent, AlertFilter } from "@/types/alert.types";

const LIST_PADDING = 16;

function renderAlert({
  item: alert,
}: ListRenderItemInfo<AlertEvent>): ReactElement {
  return (
    <View className="px-4 pb-3">
      {alert.acknowledged ? (
        <AlertCard alert={alert} />
      ) : (
        <NewAlertCard alert={alert} />
      )}
    </View>
  );
}

function NoAlertsState({ acknowledged }: AlertFilter): ReactNode {
  return (
    <ScrollBody>
      {acknowledged ? (
        <EmptyState
          icon={CheckCheck}
          title="No acknowledged alerts"
          helpText="Swipe a new alert to the left, or tap Acknowledge, and it is kept here."
        />
      ) : (
        <EmptyState
          icon={Bell}
          title="No new alerts"
          helpText="One appears here when a reading passes a threshold that you set on its logger."
        />
      )}
    </ScrollBody>
  );
}

export function AlertList(filter: AlertFilter): ReactNode {
  const insets = useSafeAreaInsets();
  const query = useAlerts(filter);
  return (
    <QueryContent query={query}>
      {(alerts) =>
        alerts.length === 0 ? (
          <NoAlertsState {...filter} />
        ) : (
          <FlashList
            drawDistance={LIST_DRAW_DISTANCE}
            data={alerts}
            keyExtractor={({ id }) => String(id)}
            renderItem={renderAlert}
            // By default FlashList would insert a new alert above the visible area.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{
              paddingTop: LIST_PADDING,
              paddingBottom: insets.bottom,
            }}
            onEndReachedThreshold={2}
            onEndReached={() => {
              if (query.hasNextPage) void query.fetchNextPage();
            }}
          />
        )
      }
    </QueryContent>
  );
}
