import Trash from "lucide-react-native/icons/trash-2";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { DestructiveRow } from "@/components/shared/DestructiveRow";
import { OptionRow } from "@/components/shared/OptionRow";
import { useServices } from "@/contexts/ServicesContext";
import type { LinkedLoggers } from "@/database/locations/locationDeletion";
import { useCommand } from "@/hooks/useCommand";
import type { LoggerDisposal } from "@/services/LocationService";
import type { Location } from "@/types/location.types";
import { getLoggerName } from "@/utils/loggers/loggerName";

function describeRemoval({
  exclusiveLoggers,
  sharedLoggers,
}: LinkedLoggers): string {
  return [
    ...exclusiveLoggers.map(
      (logger) =>
        `${getLoggerName(logger)} and all its readings will be removed.`,
    ),
    ...sharedLoggers.map(
      (logger) =>
        `${getLoggerName(logger)} has been elsewhere too, so it stays; its readings from here will be removed.`,
    ),
  ].join("\n");
}

interface DeleteLocationRowProps {
  location: Location;
  linkedLoggers: LinkedLoggers;
  onDeleted(): void;
}

export function DeleteLocationRow({
  location,
  linkedLoggers,
  onDeleted,
}: DeleteLocationRowProps): ReactNode {
  const { locations } = useServices();
  const [disposal, setDisposal] = useState<LoggerDisposal>("unassign");
  const deleteCommand = useCommand(async () => {
    await locations.deleteLocation(location.id, disposal);
    onDeleted();
  });
  const hasLoggers =
    linkedLoggers.exclusiveLoggers.length + linkedLoggers.sharedLoggers.length >
    0;

  return (
    <DestructiveRow
      icon={Trash}
      label="Delete location"
      title={`Delete ${location.name}?`}
      helpText={`The location and its reports will be removed. This cannot be undone.${hasLoggers ? " Choose what happens to its linked loggers and their readings." : ""}`}
      confirmLabel="Delete"
      busyMessage="Deleting…"
      command={deleteCommand}
    >
      {hasLoggers && (
        <View role="radiogroup">
          <OptionRow
            label="Keep its loggers"
            description="Loggers that are here become unassigned. Their readings stay on this phone."
            isSelected={disposal === "unassign"}
            onPress={() => setDisposal("unassign")}
          />
          <OptionRow
            label="Remove its loggers and their readings"
            description={describeRemoval(linkedLoggers)}
            isSelected={disposal === "delete"}
            onPress={() => setDisposal("delete")}
          />
        </View>
      )}
    </DestructiveRow>
  );
}
