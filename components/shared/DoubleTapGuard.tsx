import { useFocusEffect } from "@react-navigation/native";
import { type ReactNode, useCallback, useState } from "react";
import { View } from "react-native";

import { DOUBLE_TAP_TIMEOUT_MS } from "@/constants/time";
import { useServices } from "@/contexts/ServicesContext";

/** Covers a screen that has just gained focus, so that the second tap of a double tap does not press one of its controls. */
export function DoubleTapGuard(): ReactNode {
  const { clock } = useServices();
  const [isBlocking, setIsBlocking] = useState(true);
  useFocusEffect(
    useCallback(() => {
      const cancelTimer = clock.startTimer(DOUBLE_TAP_TIMEOUT_MS, () =>
        setIsBlocking(false),
      );
      return () => {
        cancelTimer();
        setIsBlocking(true);
      };
    }, [clock]),
  );
  return (
    isBlocking && <View collapsable={false} className="absolute inset-0" />
  );
}
