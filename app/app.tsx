import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { Navigator } from "@/app/navigator";
import { BackgroundErrorBanner } from "@/components/shared/BackgroundErrorBanner";
import { ErrorBoundary } from "@/components/shared/ErrorBoundary";
import { FatalErrorScreen } from "@/components/shared/FatalErrorScreen";
import { QueryProvider } from "@/contexts/QueryContext";
import { ServicesProvider } from "@/contexts/ServicesContext";
import { ThemeProvider } from "@/contexts/ThemeContext";
import { useStartup } from "@/hooks/useStartup";
import type { Services } from "@/services/createServices";

interface AppProps {
  /** Calls createServices with the entry point's ports. Must keep its identity between renders. */
  startServices(): Promise<Services>;
}

function AppContent({ startServices }: AppProps): ReactNode {
  const startup = useStartup(startServices);
  if (startup.status === "loading") return <View className="flex-1 bg-band" />;
  if (startup.status === "failed") {
    return (
      <FatalErrorScreen
        title="Your data could not be opened"
        error={startup.error}
        onRetry={startup.retry}
      />
    );
  }
  return (
    <ServicesProvider services={startup.services}>
      <QueryProvider>
        <ErrorBoundary>
          <Navigator />
          <BackgroundErrorBanner />
        </ErrorBoundary>
      </QueryProvider>
    </ServicesProvider>
  );
}

export function App({ startServices }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="light" />
        <ThemeProvider>
          <AppContent startServices={startServices} />
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
