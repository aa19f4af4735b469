import { cubicBezier } from "react-native-reanimated";

import { MOTION_BEZIER } from "@/constants/theme";

/** For Reanimated's CSS animations and transitions. They ignore the reduced-motion setting, so check useReducedMotion. */
export const STANDARD_EASING = cubicBezier(...MOTION_BEZIER);
