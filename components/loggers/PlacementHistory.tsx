import History from "lucide-react-native/icons/history";
import MapPin from "lucide-react-native/icons/map-pin";
import { type ReactNode, useState } from "react";

import { PlacementSheet } from "@/components/loggers/PlacementSheet";
import { ErrorText } from "@/components/shared/ErrorText";
import { SectionTitle } from "@/components/shared/SectionTitle";
import { SettingsGroup, SettingsRow } from "@/components/shared/SettingsRows";
import { Sheet } from "@/components/shared/Sheet";
import { useServices } from "@/contexts/ServicesContext";
import { useCommand } from "@/hooks/useCommand";
import { useNow } from "@/hooks/useNow";
import type { TimeRange } from "@/types/common.types";
import type { NamedPlacement } from "@/types/location.types";
import {
  formatPlacementSpan,
  isOpenPlacement,
} from "@/utils/locations/placementRules";

interface PlacementRowProps {
  placement: NamedPlacement;
  otherPlacements: NamedPlacement[];
}

function PlacementRow({
  placement,
  otherPlacements,
}: PlacementRowProps): ReactNode {
  const spanText = formatPlacementSpan(placement, useNow());
  const { loggers } = useServices();
  const updateCommand = useCommand((span: TimeRange) =>
    loggers.correctPlacement(placement, span),
  );
  const deleteCommand = useCommand(() => loggers.deletePlacement(placement));
  const [openSheet, setOpenSheet] = useState<"edit" | "delete" | null>(null);
  const isCurrent = isOpenPlacement(placement);

  return (
    <>
      <SettingsRow
        icon={isCurrent ? MapPin : History}
        label={placement.locationName}
        description={`${isCurrent ? "Here" : "There"} ${spanText}`}
        valueText="Edit"
        onPress={() => setOpenSheet("edit")}
      />
      <ErrorText
        message={updateCommand.errorMessage ?? deleteCommand.errorMessage}
      />
      {openSheet === "edit" && (
        <PlacementSheet
          placement={placement}
          otherPlacements={otherPlacements}
          onSave={updateCommand.run}
          onDelete={() => setOpenSheet("delete")}
          onClose={() => setOpenSheet(null)}
        />
      )}
      <Sheet
        isOpen={openSheet === "delete"}
        title={`Remove its time at ${placement.locationName}?`}
        helpText={`Its readings ${spanText} leave that location's history. They stay under the logger.`}
        action={{
          label: "Remove",
          variant: "destructive",
          onPress: deleteCommand.run,
        }}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}

export function PlacementHistory({
  placements,
}: {
  placements: NamedPlacement[];
}): ReactNode {
  if (placements.length === 0) return null;
  return (
    <>
      <SectionTitle title="Where it has been" />
      <SettingsGroup>
        {[...placements].reverse().map((placement) => (
          <PlacementRow
            key={placement.id}
            placement={placement}
            otherPlacements={placements.filter((other) => other !== placement)}
          />
        ))}
      </SettingsGroup>
    </>
  );
}
