// Two contexts, so that a drag re-renders the readout and leaves the charts' paths alone.
import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useMemo,
} from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";

import type { PlotWithReadout } from "@/hooks/useGraphView";
import { useReadout } from "@/hooks/useReadout";
import type { EpochSeconds, TimeRange } from "@/types/common.types";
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

export interface GraphInteraction {
  controls: GraphControls;
  readout: Readout | null;
}

const ControlsContext = createContext<GraphControls | null>(null);
const ReadoutContext = createContext<Readout | null>(null);

export interface GraphInteractionProps {
  plot: PlotWithReadout;
  /** Must keep its identity between renders. */
  onZoomChange(zoomRange: TimeRange | null): void;
}

function areRangesEqual(first: TimeRange, second: TimeRange): boolean {
  return first.from === second.from && first.to === second.to;
}

export function useGraphInteraction({
  plot,
  onZoomChange,
}: GraphInteractionProps): GraphInteraction {
  const { range, fullRange } = plot;
  const [readout, setCursorTime] = useReadout(plot);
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
    [range, fullRange, dragX, setCursorTime, onZoomChange],
  );

  return { controls, readout };
}

export function GraphInteractionProvider({
  controls,
  readout,
  children,
}: PropsWithChildren<GraphInteraction>): ReactNode {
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
