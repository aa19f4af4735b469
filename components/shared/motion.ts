import { Easing, type WithTimingConfig } from "react-native-reanimated";

import { MOTION_BEZIER, MOTION_DURATION_MS } from "@/constants/theme";

/** Reanimated skips timing animations by default when the system asks for reduced motion. */
export const STANDARD_TIMING: WithTimingConfig = {
  duration: MOTION_DURATION_MS,
  easing: Easing.bezier(...MOTION_BEZIER),
};
