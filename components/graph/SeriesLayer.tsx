import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";

import { ChartSvg } from "@/components/graph/ChartSvg";
import type { PinchTransform } from "@/components/graph/usePinchZoom";
import type { ChartPath } from "@/utils/chart/chartShapes";

interface SeriesLayerProps {
  width: number;
  height: number;
  /** Stretched lines are hidden to the left of it, where the value labels are. */
  clipX: number;
  paths: ChartPath[];
  pinchTransform: SharedValue<PinchTransform>;
}

/** The lines of a chart, in a layer of their own so that a pinch can stretch them. */
export function SeriesLayer({
  width,
  height,
  clipX,
  paths,
  pinchTransform,
}: SeriesLayerProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const { scale, startX, currentX } = pinchTransform.get();
    return {
      transform: [{ translateX: currentX - scale * startX }, { scaleX: scale }],
    };
  });
  return (
    <View
      className="absolute inset-y-0 right-0 overflow-hidden"
      style={{ left: clipX }}
    >
      <Animated.View
        style={[
          { width, marginLeft: -clipX, transformOrigin: "left" },
          animatedStyle,
        ]}
      >
        <ChartSvg width={width} height={height} paths={paths} />
      </Animated.View>
    </View>
  );
}
