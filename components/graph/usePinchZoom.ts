import { useLayoutEffect, useMemo } from "react";
import { Gesture, type PinchGesture } from "react-native-gesture-handler";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { useGraphControls } from "@/components/graph/GraphInteractionContext";
import type { ChartLayout } from "@/utils/chart/chartLayout";

/** Stretches the lines by `scale` about startX, then moves that point to currentX. */
export interface PinchTransform {
  scale: number;
  startX: number;
  currentX: number;
}

interface PinchZoom {
  gesture: PinchGesture;
  transform: SharedValue<PinchTransform>;
}

const IDENTITY_TRANSFORM: PinchTransform = { scale: 1, startX: 0, currentX: 0 };

/** Previews a pinch on the UI thread, and requests the span it shows on release. */
export function usePinchZoom({ getTime, plotArea }: ChartLayout): PinchZoom {
  const { range, requestZoom } = useGraphControls();
  const transform = useSharedValue(IDENTITY_TRANSFORM);

  // The preview stays until the new range is drawn.
  useLayoutEffect(() => transform.set(IDENTITY_TRANSFORM), [range, transform]);

  const gesture = useMemo(() => {
    const commitZoom = ({ scale, startX, currentX }: PinchTransform): void => {
      const hasRangeChanged = requestZoom({
        scale,
        anchorTime: getTime(startX),
        anchorRatio:
          (currentX - plotArea.left) / (plotArea.right - plotArea.left),
      });
      if (!hasRangeChanged) transform.set(IDENTITY_TRANSFORM);
    };

    return Gesture.Pinch()
      .onStart(({ focalX }) => {
        "worklet";
        transform.set({ scale: 1, startX: focalX, currentX: focalX });
      })
      .onUpdate(({ scale, focalX, numberOfPointers }) => {
        "worklet";
        // When one finger lifts, the focal point jumps to the other.
        if (numberOfPointers < 2) return;
        transform.set({ ...transform.get(), scale, currentX: focalX });
      })
      .onEnd((_event, hasSucceeded) => {
        "worklet";
        if (hasSucceeded) scheduleOnRN(commitZoom, transform.get());
        else transform.set(IDENTITY_TRANSFORM);
      });
  }, [getTime, plotArea, requestZoom, transform]);

  return { gesture, transform };
}
