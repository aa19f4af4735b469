import { type ReactNode, useEffect, useRef, useState } from "react";
import {
  type LayoutRectangle,
  Pressable,
  ScrollView,
  View,
} from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { AppText } from "@/components/shared/AppText";
import { STANDARD_EASING } from "@/components/shared/motion";
import { MAX_COMPACT_FONT_SCALE, MOTION_DURATION_MS } from "@/constants/theme";
import { useSelectionHandler } from "@/hooks/useSelectionHandler";
import { useThemeColors } from "@/hooks/useThemeColors";

interface BandFiltersProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  /** Also fires for the option that is already selected. */
  onSelect(value: Value): void;
}

// The bar is scaled from this width, because a transform animates without a layout pass.
const BAR_BASE_WIDTH = 100;

function SelectionBar({ x, width }: LayoutRectangle): ReactNode {
  const colors = useThemeColors();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={{
        position: "absolute",
        bottom: 0,
        left: -BAR_BASE_WIDTH / 2,
        width: BAR_BASE_WIDTH,
        height: 2.5,
        backgroundColor: colors.bandMark,
        transform: [
          { translateX: x + width / 2 },
          { scaleX: width / BAR_BASE_WIDTH },
        ],
        transitionProperty: isMotionReduced ? "none" : "transform",
        transitionDuration: MOTION_DURATION_MS,
        transitionTimingFunction: STANDARD_EASING,
      }}
    />
  );
}

/** Underlined text filters for the header band. */
export function BandFilters<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: BandFiltersProps<Value>): ReactNode {
  const selectOption = useSelectionHandler(onSelect);
  // A ref, so that measuring the other options causes no render.
  const layoutsRef = useRef<Partial<Record<Value, LayoutRectangle>>>({});
  const [selectedLayout, setSelectedLayout] = useState<LayoutRectangle>();
  useEffect(
    () => setSelectedLayout(layoutsRef.current[selectedValue]),
    [selectedValue],
  );

  function recordLayout(value: Value, layout: LayoutRectangle): void {
    layoutsRef.current[value] = layout;
    if (value === selectedValue) setSelectedLayout(layout);
  }

  return (
    <View className="mb-1.5 border-b border-band-button">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {/* A label that changes width moves the others, so the key has all of them measured again. */}
        <View
          key={options.map(({ label }) => label).join()}
          role="tablist"
          className="flex-row gap-3"
        >
          {options.map(({ value, label }) => (
            <Pressable
              key={value}
              role="tab"
              aria-selected={value === selectedValue}
              onPress={() => selectOption(value)}
              onLayout={({ nativeEvent: { layout } }) =>
                recordLayout(value, layout)
              }
              className="min-h-11 min-w-11 items-center justify-center px-1 active:opacity-70"
            >
              <AppText
                weight="semibold"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                color={value === selectedValue ? "onBand" : "onBandMuted"}
              >
                {label}
              </AppText>
            </Pressable>
          ))}
        </View>
        {selectedLayout && <SelectionBar {...selectedLayout} />}
      </ScrollView>
    </View>
  );
}
