import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { STANDARD_TIMING } from "@/components/shared/motion";

const PULSE_TIMING = { ...STANDARD_TIMING, duration: 800 };

export function LoadingCards(): ReactNode {
  const opacity = useSharedValue(0.3);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.8, PULSE_TIMING), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={animatedStyle}
    >
      <View className="w-full max-w-3xl gap-3 self-center p-4">
        <View className="h-36 rounded-card bg-divider" />
        <View className="h-36 rounded-card bg-divider" />
        <View className="h-16 rounded-card bg-divider" />
      </View>
    </Animated.View>
  );
}
