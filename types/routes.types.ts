import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { RangeSelection } from "@/types/common.types";
import type { Channel, ReadingScope } from "@/types/reading.types";

/** The range and filter that Graph, List and Report Builder pass to each other. */
export interface HistoryFilter {
  scope: ReadingScope;
  range: RangeSelection;
  /** Restricts a location's history to one logger. */
  loggerId?: string;
  hiddenChannels?: Channel[];
}

export type RouteParams = {
  Locations: undefined;
  LocationForm: { locationId?: string };
  LocationDetail: { locationId: string };
  Scan: { locationId?: string };
  /** `locationId` is the location from which the logger was scanned. */
  LoggerDetail: { loggerId: string; locationId?: string };
  Live: { loggerId: string };
  /** `scope` is what List shows afterwards. */
  Download: { loggerIds: string[]; scope: ReadingScope };
  Graph: HistoryFilter;
  List: HistoryFilter;
  ReportBuilder: HistoryFilter | undefined;
  Reports: undefined;
  ReportDetail: { reportId: string };
  Alerts: { locationId?: string };
  Settings: undefined;
  Restore: undefined;
};

export type ScreenProps<Route extends keyof RouteParams> =
  NativeStackScreenProps<RouteParams, Route>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation() by declaration merging
    interface RootParamList extends RouteParams {}
  }
}
