import Check from "lucide-react-native/icons/check";
import { type ReactNode, useLayoutEffect, useRef } from "react";
import { View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { AlertCard } from "@/components/alerts/AlertCard";
import { AppText } from "@/components/shared/AppText";
import { ErrorText } from "@/components/shared/ErrorText";
import { Icon } from "@/components/shared/Icon";
import { TextButton } from "@/components/shared/TextButton";
import { useAcknowledgeAlert } from "@/hooks/useAcknowledgement";
import type { AlertEvent } from "@/types/alert.types";
import { formatAlertTitle } from "@/utils/alerts/alertText";

// Swipeable clips its content by default, which would cut off the card's shadow.
const CONTAINER_STYLE = { overflow: "visible" } as const;

function renderSwipeHint(): ReactNode {
  return (
    <View
      aria-hidden
      className="ml-2 items-center justify-center gap-1 rounded-card bg-good-wash px-4"
    >
      <Icon icon={Check} color="good" />
      <AppText variant="caption" weight="semibold" color="good">
        Acknowledge
      </AppText>
    </View>
  );
}

/** An alert that a swipe to the left, or its button, acknowledges. */
export function NewAlertCard({ alert }: { alert: AlertEvent }): ReactNode {
  const { run: acknowledge, errorMessage } = useAcknowledgeAlert(alert.id);
  const swipeableRef = useRef<SwipeableMethods>(null);

  // Closes the row after a failed save, and when FlashList recycles it for another alert.
  useLayoutEffect(() => {
    swipeableRef.current?.reset();
  }, [alert.id, errorMessage]);

  return (
    <View className="gap-2">
      <Swipeable
        ref={swipeableRef}
        containerStyle={CONTAINER_STYLE}
        overshootRight={false}
        renderRightActions={renderSwipeHint}
        onSwipeableWillOpen={() => acknowledge()}
      >
        <AlertCard
          alert={alert}
          action={
            <TextButton
              label="Acknowledge"
              accessibleName={`Acknowledge ${formatAlertTitle(alert)}, ${alert.loggerName}`}
              onPress={acknowledge}
            />
          }
        />
      </Swipeable>
      <ErrorText message={errorMessage} />
    </View>
  );
}
