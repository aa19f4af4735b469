import { BottomSheet } from "@expo/ui/community/bottom-sheet";
import { createContext, type ReactNode, use, useEffect, useRef } from "react";
import { Keyboard, ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/shared/AppText";
import { Button, type ButtonProps } from "@/components/shared/Button";
import { ButtonRow } from "@/components/shared/ButtonRow";
import { useThemeColors } from "@/hooks/useThemeColors";

// Android's sheet is at most this wide, but @expo/ui gives its content the window's width.
const MAX_CONTENT_WIDTH = 640;
// Of the safe area's height. The rest holds the system's drag handle, also in landscape.
const MAX_CONTENT_HEIGHT_RATIO = 0.85;

/** Dismisses the sheet, then runs `afterClose`: iOS cannot present another modal until the dismissal ends. */
type CloseSheet = (afterClose?: () => void) => void;

const CloseSheetContext = createContext<CloseSheet | null>(null);

export function useCloseSheet(): CloseSheet {
  const closeSheet = use(CloseSheetContext);
  if (!closeSheet) throw new Error("useCloseSheet was called outside Sheet");
  return closeSheet;
}

export interface SheetProps {
  isOpen: boolean;
  title: string;
  helpText?: string;
  /** The button beside Cancel. Its onPress runs after onClose, with the props it had when pressed. */
  action?: ButtonProps;
  cancelLabel?: string;
  /** Fires for every dismissal, confirmed or not, and must set isOpen to false. */
  onClose(): void;
  children?: ReactNode;
}

/** A bottom sheet for a picker or, without children, a confirmation. */
export function Sheet({
  isOpen,
  title,
  helpText,
  action,
  cancelLabel = "Cancel",
  onClose,
  children,
}: SheetProps): ReactNode {
  const colors = useThemeColors();
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeAreaHeight = windowHeight - insets.top - insets.bottom;
  const sheetRef = useRef<BottomSheet>(null);
  const afterCloseRef = useRef<() => void>(undefined);

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  function closeSheet(afterClose?: () => void): void {
    afterCloseRef.current = afterClose;
    sheetRef.current?.close();
  }

  function handleClose(): void {
    const afterClose = afterCloseRef.current;
    afterCloseRef.current = undefined;
    onClose();
    afterClose?.();
  }

  if (!isOpen) return null;
  return (
    <BottomSheet
      ref={sheetRef}
      enablePanDownToClose
      backgroundStyle={{
        backgroundColor: colors.surface,
        padding: 0,
        paddingTop: 8,
      }}
      onClose={handleClose}
    >
      <View
        className="mx-auto w-full pt-3"
        style={{
          maxWidth: MAX_CONTENT_WIDTH,
          maxHeight: safeAreaHeight * MAX_CONTENT_HEIGHT_RATIO,
        }}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          // Without it, Android's sheet takes the vertical drags.
          nestedScrollEnabled
        >
          <View className="gap-2 px-4">
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {!!helpText && <AppText color="muted">{helpText}</AppText>}
            <CloseSheetContext value={closeSheet}>{children}</CloseSheetContext>
          </View>
        </ScrollView>
        <View className="p-4">
          <ButtonRow>
            <Button
              label={cancelLabel}
              variant="secondary"
              onPress={closeSheet}
            />
            {action && (
              <Button {...action} onPress={() => closeSheet(action.onPress)} />
            )}
          </ButtonRow>
        </View>
      </View>
    </BottomSheet>
  );
}
