import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactNode, useEffect, useState } from "react";

import { AlertsScreen } from "@/app/alerts";
import { DownloadScreen } from "@/app/download";
import { GraphScreen } from "@/app/graph";
import { ListScreen } from "@/app/list";
import { LiveScreen } from "@/app/live";
import { LocationDetailScreen } from "@/app/location-detail";
import { LocationFormScreen } from "@/app/location-form";
import { LocationsScreen } from "@/app/locations";
import { LoggerDetailScreen } from "@/app/logger-detail";
import { ReportBuilderScreen } from "@/app/report-builder";
import { ReportDetailScreen } from "@/app/report-detail";
import { ReportsScreen } from "@/app/reports";
import { RestoreScreen } from "@/app/restore";
import { ScanScreen } from "@/app/scan";
import { SettingsScreen } from "@/app/settings";
import { useServices } from "@/contexts/ServicesContext";
import { useThemeColors } from "@/hooks/useThemeColors";
import type { RouteParams } from "@/types/routes.types";

const Stack = createNativeStackNavigator<RouteParams>();

export function Navigator(): ReactNode {
  const { notifier } = useServices();
  const colors = useThemeColors();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    return notifier.onNotificationPress(() =>
      navigationRef.navigate("Alerts", {}),
    );
  }, [isReady, notifier, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background: colors.canvas },
      }}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Locations" component={LocationsScreen} />
        <Stack.Screen name="LocationForm" component={LocationFormScreen} />
        <Stack.Screen name="LocationDetail" component={LocationDetailScreen} />
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="LoggerDetail" component={LoggerDetailScreen} />
        <Stack.Screen name="Live" component={LiveScreen} />
        <Stack.Screen name="Download" component={DownloadScreen} />
        <Stack.Screen
          name="Graph"
          component={GraphScreen}
          // The full-screen back swipe of iOS 26 would compete with dragging the readout.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="List" component={ListScreen} />
        <Stack.Screen name="ReportBuilder" component={ReportBuilderScreen} />
        <Stack.Screen name="Reports" component={ReportsScreen} />
        <Stack.Screen name="ReportDetail" component={ReportDetailScreen} />
        <Stack.Screen name="Alerts" component={AlertsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
