import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import type { ReactNode } from "react";
import { Pressable } from "react-native";

import {
  useGraphControls,
  useGraphReadout,
} from "@/components/graph/GraphInteractionContext";
import { Icon } from "@/components/shared/Icon";
import { canZoomIn, createZoomStep } from "@/utils/chart/chartZoom";

const ZOOM_ICONS = { in: ZoomIn, out: ZoomOut } as const;

/** Zooms about the moment that the readout shows. */
export function ZoomButton({
  direction,
}: {
  direction: "in" | "out";
}): ReactNode {
  const { range, isZoomed, requestZoom } = useGraphControls();
  const anchorTime = useGraphReadout()?.time ?? range.to;
  const isEnabled = direction === "in" ? canZoomIn(range) : isZoomed;
  return (
    <Pressable
      role="button"
      aria-label={`Zoom ${direction}`}
      disabled={!isEnabled}
      onPress={() => requestZoom(createZoomStep(direction, anchorTime))}
      className="size-11 items-center justify-center active:opacity-70"
    >
      <Icon
        icon={ZOOM_ICONS[direction]}
        color={isEnabled ? "accent" : "divider"}
      />
    </Pressable>
  );
}
