import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { css, useReducedMotion } from "react-native-reanimated";

import { STANDARD_EASING } from "@/components/shared/motion";

const STYLES = css.create({
  dimmed: { opacity: 0.3 },
  pulsing: {
    animationName: css.keyframes({ to: { opacity: 0.8 } }),
    animationDuration: 800,
    animationDirection: "alternate",
    animationIterationCount: "infinite",
    animationTimingFunction: STANDARD_EASING,
  },
});

export function LoadingCards(): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[STYLES.dimmed, !isMotionReduced && STYLES.pulsing]}
    >
      <View className="w-full max-w-3xl gap-3 self-center p-4">
        <View className="h-36 rounded-card bg-divider" />
        <View className="h-36 rounded-card bg-divider" />
        <View className="h-16 rounded-card bg-divider" />
      </View>
    </Animated.View>
  );
}
