// Two contexts, so that a drag re-renders the readout and leaves the charts' paths alone.
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useMemo,
  useState,
} from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";

import type { GraphPlot } from "@/database/history/graphView";
import { useReadout } from "@/hooks/useReadout";
import type { EpochSeconds, TimeRange } from "@/types/common.types";
import type { SeriesSegment } from "@/types/reading.types";
import type { Readout } from "@/utils/chart/chartReadout";
import { getZoomedRange, type ZoomRequest } from "@/utils/chart/chartZoom";

interface GraphControls {
  range: TimeRange;
  isZoomed: boolean;
  /** The finger's position during a drag, else null. All charts have the same time axis. */
  dragX: SharedValue<number | null>;
  setCursorTime(time: EpochSeconds): void;
  /** Returns whether the range changes. */
  requestZoom(request: ZoomRequest): boolean;
}

const ControlsContext = createContext<GraphControls | null>(null);
const ReadoutContext = createContext<Readout | null>(null);

export interface GraphInteractionProps {
  plot: GraphPlot;
  segments: SeriesSegment[];
  /** Must keep its identity between renders. */
  onZoomChange(zoomRange: TimeRange | null): void;
}

function areRangesEqual(first: TimeRange, second: TimeRange): boolean {
  return first.from === second.from && first.to === second.to;
}

export function GraphInteractionProvider({
  plot: { range, fullRange },
  segments,
  onZoomChange,
  children,
}: PropsWithChildren<GraphInteractionProps>): ReactNode {
  const [cursorTime, setCursorTime] = useState<EpochSeconds | null>(null);
  const readout = useReadout(segments, range, cursorTime);
  const dragX = useSharedValue<number | null>(null);

  const controls = useMemo(
    (): GraphControls => ({
      range,
      isZoomed: !areRangesEqual(range, fullRange),
      dragX,
      setCursorTime,
      requestZoom(request) {
        const zoomRange = getZoomedRange(range, fullRange, request);
        onZoomChange(zoomRange);
        return !areRangesEqual(zoomRange ?? fullRange, range);
      },
    }),
    [range, fullRange, dragX, onZoomChange],
  );

  return (
    <ControlsContext value={controls}>
      <ReadoutContext value={readout}>{children}</ReadoutContext>
    </ControlsContext>
  );
}

export function useGraphControls(): GraphControls {
  const controls = use(ControlsContext);
  if (!controls)
    throw new Error(
      "useGraphControls was called outside GraphInteractionProvider",
    );
  return controls;
}

export function useGraphReadout(): Readout | null {
  return use(ReadoutContext);
}
