import { useNavigation } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

import type { HistoryFilter, RouteParams } from "@/types/routes.types";

type HistoryRouteName = "Graph" | "List" | "ReportBuilder";
type OpenHistoryScreen = (
  routeName: HistoryRouteName,
  filter: HistoryFilter,
) => void;

const HISTORY_ROUTE_NAMES: string[] = ["Graph", "List", "ReportBuilder"];

/** Moves between Graph, List and Report Builder. One that is already open is returned to, so the stack stays bounded. */
export function useHistoryNavigation(): OpenHistoryScreen {
  const navigation = useNavigation<NativeStackNavigationProp<RouteParams>>();

  return (routeName, filter) => {
    // A second tap during the transition must not navigate again.
    if (!navigation.isFocused()) return;
    const routeNames = navigation.getState().routes.map((route) => route.name);
    const routeIndex = routeNames.lastIndexOf(routeName);
    const isOpenBelow =
      routeIndex >= 0 &&
      routeNames
        .slice(routeIndex)
        .every((name) => HISTORY_ROUTE_NAMES.includes(name));
    if (isOpenBelow) navigation.popTo(routeName, filter);
    else navigation.push(routeName, filter);
  };
}
