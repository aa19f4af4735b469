import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { PlacementTimeField } from "@/components/loggers/PlacementTimeField";
import { ErrorText } from "@/components/shared/ErrorText";
import { OptionRow } from "@/components/shared/OptionRow";
import { Sheet, useCloseSheet } from "@/components/shared/Sheet";
import { TextButton } from "@/components/shared/TextButton";
import { MIN_TIME } from "@/constants/time";
import { useNow } from "@/hooks/useNow";
import type { EpochSeconds, TimeRange } from "@/types/common.types";
import type { NamedPlacement } from "@/types/location.types";
import {
  isOpenPlacement,
  validatePlacementSpan,
} from "@/utils/locations/placementRules";

function DeletePlacementButton({ onPress }: { onPress(): void }): ReactNode {
  const closeSheet = useCloseSheet();
  return (
    <TextButton
      label="It was never here"
      color="danger"
      onPress={() => closeSheet(onPress)}
    />
  );
}

interface PlacementSheetProps {
  placement: NamedPlacement;
  otherPlacements: NamedPlacement[];
  onSave(span: TimeRange): void;
  onDelete(): void;
  onClose(): void;
}

/** Corrects the start of a placement and, when it is closed, its end. */
export function PlacementSheet({
  placement,
  otherPlacements,
  onSave,
  onDelete,
  onClose,
}: PlacementSheetProps): ReactNode {
  const now = useNow();
  const initialFrom =
    placement.from === MIN_TIME ? Math.min(placement.to, now) : placement.from;
  const [isFromOldestRecord, setIsFromOldestRecord] = useState(
    placement.from === MIN_TIME,
  );
  const [typedFrom, setTypedFrom] = useState<EpochSeconds | null>(initialFrom);
  const [to, setTo] = useState<EpochSeconds | null>(placement.to);

  const isFirstPlacement = otherPlacements.every(
    (other) => other.from > placement.from,
  );
  const isClosed = !isOpenPlacement(placement);
  const from = isFromOldestRecord ? MIN_TIME : typedFrom;
  const span = from === null || to === null ? null : { from, to };
  const errorMessage =
    span && validatePlacementSpan(span, otherPlacements, now);

  return (
    <Sheet
      isOpen
      title={`When was it at ${placement.locationName}?`}
      helpText="Readings and alerts in this period belong to that location and its reports."
      action={{
        label: "Save",
        isDisabled: span === null || errorMessage !== null,
        onPress: () => span && onSave(span),
      }}
      onClose={onClose}
    >
      {isFirstPlacement && (
        <OptionRow
          role="checkbox"
          label="From its oldest record"
          isSelected={isFromOldestRecord}
          onPress={() => setIsFromOldestRecord(!isFromOldestRecord)}
        />
      )}
      <View className={isFromOldestRecord ? "hidden" : "gap-2"}>
        <PlacementTimeField
          label="Start"
          initialTime={initialFrom}
          placements={otherPlacements}
          onChange={setTypedFrom}
        />
      </View>
      {isClosed && (
        <PlacementTimeField
          label="End"
          initialTime={placement.to}
          placements={otherPlacements}
          onChange={setTo}
        />
      )}
      <ErrorText message={errorMessage} />
      {isClosed && <DeletePlacementButton onPress={onDelete} />}
    </Sheet>
  );
}
