import { type ReactNode, useDeferredValue } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { DoubleTapGuard } from "@/components/shared/DoubleTapGuard";
import {
  HeaderBand,
  type HeaderBandProps,
} from "@/components/shared/HeaderBand";

interface ScreenFrameProps extends HeaderBandProps {
  /** A ScrollBody or a FixedBody, then optionally an ActionBar. */
  children: ReactNode;
}

/** The frame of every screen: the header band above a canvas that shrinks for the keyboard. */
export function Screen({
  children,
  ...headerProps
}: ScreenFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  // Navigation renders synchronously, so the body mounts in a later render that React can split into short tasks.
  const isBodyMounted = useDeferredValue(true, false);
  return (
    // Edge-to-edge Android no longer resizes the window, so both platforms need padding.
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <HeaderBand {...headerProps} />
      <View
        className="flex-1 bg-canvas"
        style={{ paddingLeft: insets.left, paddingRight: insets.right }}
      >
        {isBodyMounted && children}
      </View>
      <DoubleTapGuard />
    </KeyboardAvoidingView>
  );
}

type ScrollBodyProps = Pick<
  ScrollViewProps,
  "children" | "onLayout" | "onScroll" | "scrollEventThrottle"
>;

/** A scrolling stack of cards. */
export function ScrollBody({
  children,
  ...scrollProps
}: ScrollBodyProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      {...scrollProps}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
    >
      <View className="w-full max-w-3xl grow gap-3 self-center p-4">
        {children}
      </View>
    </ScrollView>
  );
}

/** Fills the screen without scrolling, for a list that scrolls and pads itself. */
export function FixedBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="w-full max-w-3xl flex-1 self-center">{children}</View>
  );
}
