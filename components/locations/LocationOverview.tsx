import { useNavigation } from "@react-navigation/native";
import Bluetooth from "lucide-react-native/icons/bluetooth";
import ChartLine from "lucide-react-native/icons/chart-line";
import Download from "lucide-react-native/icons/download";
import FileText from "lucide-react-native/icons/file-text";
import List from "lucide-react-native/icons/list";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";

import { AcclimationCard } from "@/components/locations/AcclimationCard";
import { AlertBanners } from "@/components/locations/AlertBanners";
import { CombinedView } from "@/components/locations/CombinedView";
import { EstimatesCard } from "@/components/locations/EstimatesCard";
import { PastLoggers } from "@/components/locations/PastLoggers";
import { LoggerRow } from "@/components/loggers/LoggerRow";
import { RadioBanner } from "@/components/loggers/RadioBanner";
import { ActionBar } from "@/components/shared/ActionBar";
import { ActionTiles } from "@/components/shared/ActionTiles";
import { AppText } from "@/components/shared/AppText";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { EmptyState } from "@/components/shared/EmptyState";
import { ScrollBody } from "@/components/shared/Screen";
import { SectionTitle } from "@/components/shared/SectionTitle";
import { TextButton } from "@/components/shared/TextButton";
import type { LocationDetail } from "@/database/locations/locationSummaries";
import { useLoggerLinks } from "@/hooks/useLoggerLinks";
import { useNow } from "@/hooks/useNow";
import type { Sensor } from "@/types/location.types";
import type { ReadingScope } from "@/types/reading.types";
import { getDefaultRange } from "@/utils/locations/locationStatus";

function HistoryTiles({
  scope,
  sensors,
}: {
  scope: ReadingScope;
  sensors: Sensor[];
}): ReactNode {
  const { navigate } = useNavigation();
  const filter = { scope, range: getDefaultRange(sensors, useNow()) };
  return (
    <ActionTiles
      tiles={[
        {
          icon: ChartLine,
          label: "Graph",
          onPress: () => navigate("Graph", filter),
        },
        { icon: List, label: "List", onPress: () => navigate("List", filter) },
        {
          icon: FileText,
          label: "Report",
          onPress: () => navigate("ReportBuilder", filter),
        },
      ]}
    />
  );
}

/** The body of Location Detail. Keeps the location's loggers connected. */
export function LocationOverview({
  detail,
}: {
  detail: Omit<LocationDetail, "openAlerts">;
}): ReactNode {
  const { location, loggers, sensors, pastLoggers } = detail;
  const { navigate } = useNavigation();
  const loggerIds = loggers.map((logger) => logger.id);
  useLoggerLinks(loggerIds);

  const scope: ReadingScope = { kind: "location", locationId: location.id };
  const addLoggerProps = {
    label: "Add logger",
    icon: Plus,
    onPress: () => navigate("Scan", { locationId: location.id }),
  };

  return (
    <>
      <ScrollBody>
        <AlertBanners detail={detail} />
        {loggers.length > 0 ? (
          <>
            <RadioBanner loggers={loggers} />
            <CombinedView
              sensors={sensors}
              onAddLogger={addLoggerProps.onPress}
            />
            <HistoryTiles scope={scope} sensors={sensors} />
            <EstimatesCard
              sensors={sensors}
              subfloorMaterial={location.subfloorMaterial}
            />
            <AcclimationCard location={location} />
            <SectionTitle
              title="Loggers"
              count={loggers.length}
              action={<TextButton {...addLoggerProps} />}
            />
            {loggers.map((logger) => (
              <LoggerRow key={logger.id} logger={logger} />
            ))}
          </>
        ) : (
          <>
            {pastLoggers.length > 0 && (
              <HistoryTiles scope={scope} sensors={sensors} />
            )}
            <EmptyState
              icon={Bluetooth}
              title="No loggers here"
              helpText="Wake a logger, keep it near the phone and add it to see its values."
            >
              <Button {...addLoggerProps} />
            </EmptyState>
          </>
        )}
        <PastLoggers pastLoggers={pastLoggers} />
        {location.notes !== null && (
          <>
            <SectionTitle title="Notes" />
            <Card>
              <AppText selectable>{location.notes}</AppText>
            </Card>
          </>
        )}
      </ScrollBody>
      {loggers.length > 0 && (
        <ActionBar>
          <Button
            label="Download all"
            icon={Download}
            onPress={() => navigate("Download", { loggerIds, scope })}
          />
        </ActionBar>
      )}
    </>
  );
}
