import { useMemo } from "react";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import { scheduleOnRN } from "react-native-worklets";

import { useGraphControls } from "@/components/graph/GraphInteractionContext";
import type { ChartLayout } from "@/utils/chart/chartLayout";
import { createZoomStep } from "@/utils/chart/chartZoom";

const TOUCH_SLOP = 8;

/** A tap, a long press or a horizontal drag moves the readout; a double tap zooms in. */
export function useCursorGesture({ getTime }: ChartLayout): ComposedGesture {
  const { dragX, setCursorTime, requestZoom } = useGraphControls();

  return useMemo(() => {
    const moveCursor = (x: number): void => setCursorTime(getTime(x));

    // It fails on vertical movement, which leaves that to the scroll view.
    const drag = Gesture.Pan()
      .maxPointers(1)
      .activeOffsetX([-TOUCH_SLOP, TOUCH_SLOP])
      .failOffsetY([-2 * TOUCH_SLOP, 2 * TOUCH_SLOP])
      .onUpdate(({ x }) => {
        "worklet";
        dragX.set(x);
        scheduleOnRN(moveCursor, x);
      })
      .onFinalize(() => {
        "worklet";
        dragX.set(null);
      });
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(TOUCH_SLOP)
      .onStart(({ x }) => moveCursor(x));
    const longPress = Gesture.LongPress()
      .runOnJS(true)
      .onStart(({ x }) => moveCursor(x));
    const doubleTap = Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(3 * TOUCH_SLOP)
      .onStart(({ x }) => requestZoom(createZoomStep("in", getTime(x))));

    return Gesture.Simultaneous(drag, tap, longPress, doubleTap);
  }, [dragX, getTime, requestZoom, setCursorTime]);
}
