import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { loadAsync as loadFonts } from "expo-font";
import { useEffect, useState } from "react";

import { FONT_FAMILIES } from "@/constants/theme";
import type { Services } from "@/services/createServices";

type StartupState =
  | { status: "loading" }
  | { status: "ready"; services: Services }
  | { status: "failed"; error: unknown; retry(): void };

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
};

/** Loads the fonts and starts the services, which opens and migrates the database. */
export function useStartup(
  startServices: () => Promise<Services>,
): StartupState {
  const [state, setState] = useState<StartupState>({ status: "loading" });
  const isLoading = state.status === "loading";

  useEffect(() => {
    if (!isLoading) return;
    Promise.all([startServices(), loadFonts(FONT_SOURCES)]).then(
      ([services]) => setState({ status: "ready", services }),
      (error: unknown) =>
        setState({
          status: "failed",
          error,
          retry: () => setState({ status: "loading" }),
        }),
    );
  }, [isLoading, startServices]);

  return state;
}
