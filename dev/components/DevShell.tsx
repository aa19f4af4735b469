import FlaskConical from "lucide-react-native/icons/flask-conical";
import { type ReactNode, useState } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";

import { Icon } from "@/components/shared/Icon";
import type { BrowserSimulator } from "@/dev/browser/browserSimulator";
import { MailComposer } from "@/dev/components/MailComposer";
import { SimulatorPanel } from "@/dev/components/SimulatorPanel";

const MIN_SIDE_BY_SIDE_WIDTH = 900;

// In a browser a bottom sheet is attached to the document body; this aligns it with the frame.
const FRAMED_SHEET_CSS =
  "[data-vaul-drawer] { left: calc(50% - 550px) !important; margin-left: max(0px, 566px - 50%); width: 390px; bottom: max(16px, 50% - 422px) !important; border-radius: 24px; } [data-vaul-drawer]::after { display: none; }";

// A sheet's own backdrop is clipped by a scroll view around it, so its shadow dims the page instead.
const SHEET_BACKDROP_CSS =
  "[data-vaul-overlay] { background: none !important; } [data-vaul-drawer] { box-shadow: 0 0 0 100vmax rgb(0 0 0 / 40%); outline: none; }";

interface DevShellProps {
  simulator: BrowserSimulator;
  children: ReactNode;
}

/** Shows the app in a phone-sized frame beside the simulator panel, or alone with the panel behind a button. */
export function DevShell({ simulator, children }: DevShellProps): ReactNode {
  const isWide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  return (
    <View
      className={`flex-1 items-center justify-center bg-divider ${isWide ? "p-4" : ""}`}
    >
      <View
        className={`w-full flex-1 flex-row gap-4 ${isWide ? "max-h-[844px] max-w-[1100px]" : ""}`}
      >
        <View
          testID="app"
          className={`overflow-hidden ${isWide ? "w-[390px] rounded-3xl" : "flex-1"}`}
        >
          {children}
          <MailComposer />
        </View>
        {isWide && (
          <View className="flex-1 overflow-hidden rounded-3xl">
            <style>{FRAMED_SHEET_CSS}</style>
            <SimulatorPanel simulator={simulator} />
          </View>
        )}
      </View>
      <style>{SHEET_BACKDROP_CSS}</style>
      {!isWide && (
        <Pressable
          role="button"
          aria-label="Open simulator"
          onPress={() => setIsPanelOpen(true)}
          className="absolute left-0 top-1/2 h-14 w-4 items-center justify-center rounded-r-control bg-accent active:opacity-70"
        >
          <Icon icon={FlaskConical} color="onAccent" size={12} />
        </Pressable>
      )}
      {!isWide && isPanelOpen && (
        <View className="absolute inset-0">
          <SimulatorPanel
            simulator={simulator}
            onClose={() => setIsPanelOpen(false)}
          />
        </View>
      )}
    </View>
  );
}
