import {
  useNavigation,
  useNavigationState,
  useRoute,
} from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/shared/AppText";
import { HeaderButton } from "@/components/shared/HeaderButton";
import { MAX_COMPACT_FONT_SCALE } from "@/constants/theme";

export interface HeaderBandProps {
  title: string;
  /** Small capitals above the title. */
  overline?: string;
  subtitle?: string;
  /** HeaderButton elements. */
  headerActions?: ReactNode;
  /** A BandFilters element. */
  filters?: ReactNode;
}

export function HeaderBand({
  title,
  overline,
  subtitle,
  headerActions,
  filters,
}: HeaderBandProps): ReactNode {
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const route = useRoute();
  const isRootScreen = useNavigationState(
    (state) => state.routes[0].key === route.key,
  );

  function goBack(): void {
    // A second tap during the transition must not pop the screen below.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <View
      className="bg-band"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View className="w-full max-w-3xl self-center px-4">
        <View className="min-h-[68px] flex-row items-center gap-2.5 py-3">
          {!isRootScreen && (
            <HeaderButton icon={ArrowLeft} label="Back" onPress={goBack} />
          )}
          <View className="flex-1">
            {!!overline && (
              <AppText
                variant="label"
                color="onBandMuted"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {overline}
              </AppText>
            )}
            <AppText
              role="heading"
              variant="title"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              color="onBand"
              numberOfLines={2}
            >
              {title}
            </AppText>
            {!!subtitle && (
              <AppText
                variant="caption"
                color="onBandMuted"
                numberOfLines={2}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {subtitle}
              </AppText>
            )}
          </View>
          {headerActions}
        </View>
        {filters}
      </View>
    </View>
  );
}
