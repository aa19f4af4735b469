import { type ReactNode, useState } from "react";
import {
  type LayoutRectangle,
  Pressable,
  ScrollView,
  View,
} from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { AppText } from "@/components/shared/AppText";
import { STANDARD_TIMING } from "@/components/shared/motion";
import { MAX_COMPACT_FONT_SCALE } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { useThemeColors } from "@/hooks/useThemeColors";

interface BandFiltersProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  /** Also fires for the option that is already selected. */
  onSelect(value: Value): void;
}

function SelectionBar({ x, width }: LayoutRectangle): ReactNode {
  const colors = useThemeColors();
  const animatedStyle = useAnimatedStyle(() => ({
    width: withTiming(width, STANDARD_TIMING),
    transform: [{ translateX: withTiming(x, STANDARD_TIMING) }],
  }));
  return (
    <Animated.View
      style={[
        {
          position: "absolute",
          bottom: 0,
          left: 0,
          height: 2.5,
          backgroundColor: colors.bandMark,
        },
        animatedStyle,
      ]}
    />
  );
}

/** Underlined text filters for the header band. */
export function BandFilters<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: BandFiltersProps<Value>): ReactNode {
  const { device } = useServices();
  const [layouts, setLayouts] = useState<
    Partial<Record<Value, LayoutRectangle>>
  >({});
  const selectedLayout = layouts[selectedValue];

  function selectOption(value: Value): void {
    device.playHaptic("selection");
    onSelect(value);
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
                setLayouts((previous) => ({ ...previous, [value]: layout }))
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
