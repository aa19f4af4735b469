import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { PlacementTimeField } from "@/components/loggers/PlacementTimeField";
import { ErrorText } from "@/components/shared/ErrorText";
import { OptionRow } from "@/components/shared/OptionRow";
import type { Option } from "@/components/shared/OptionSheet";
import { Sheet } from "@/components/shared/Sheet";
import { useNow } from "@/hooks/useNow";
import type { EpochSeconds } from "@/types/common.types";
import type { NamedPlacement } from "@/types/location.types";
import {
  getEarliestMoveTime,
  isOpenPlacement,
  validateMoveTime,
} from "@/utils/locations/placementRules";

type MoveTimeChoice = "now" | "typed" | "earliest";

function listMoveTimeOptions(
  lastPlacement: NamedPlacement | undefined,
): Option<MoveTimeChoice>[] {
  const options: Option<MoveTimeChoice>[] = [
    { value: "now", label: "From now" },
  ];
  if (!lastPlacement) {
    options.push({
      value: "earliest",
      label: "From its oldest record",
      description: "Includes what it recorded at earlier locations.",
    });
  } else if (isOpenPlacement(lastPlacement)) {
    options.push({
      value: "earliest",
      label: `It was never at ${lastPlacement.locationName}`,
      description: "All its readings from this stay leave that location.",
    });
  }
  return [...options, { value: "typed", label: "From an earlier time" }];
}

interface MoveLoggerSheetProps {
  placements: NamedPlacement[];
  /** Null when the logger is being unassigned. */
  destinationName: string | null;
  /** `moveTime` is undefined for the current time. */
  onConfirm(moveTime: EpochSeconds | undefined): void;
  onClose(): void;
}

export function MoveLoggerSheet({
  placements,
  destinationName,
  onConfirm,
  onClose,
}: MoveLoggerSheetProps): ReactNode {
  const now = useNow();
  const [choice, setChoice] = useState<MoveTimeChoice>("now");
  const [typedTime, setTypedTime] = useState<EpochSeconds | null>(now);
  const lastPlacement = placements.at(-1);
  const originName = placements.find(isOpenPlacement)?.locationName;
  const moveTime = {
    now: undefined,
    typed: typedTime,
    earliest: getEarliestMoveTime(lastPlacement),
  }[choice];
  const errorMessage = validateMoveTime(moveTime ?? now, lastPlacement, now);
  const laterReadingsText = destinationName
    ? `Readings from then on belong to ${destinationName}.`
    : "Readings from then on belong to no location.";

  return (
    <Sheet
      isOpen
      title={destinationName ? "Move from when?" : "Take off from when?"}
      helpText={`${laterReadingsText} Earlier ones stay ${originName ? `with ${originName}` : "out of it"}.`}
      action={{
        label: destinationName ? "Move" : "Take off",
        isDisabled: moveTime === null || errorMessage !== null,
        onPress: () => onConfirm(moveTime ?? undefined),
      }}
      onClose={onClose}
    >
      <View role="radiogroup">
        {listMoveTimeOptions(lastPlacement).map(({ value, ...texts }) => (
          <OptionRow
            key={value}
            {...texts}
            isSelected={value === choice}
            onPress={() => setChoice(value)}
          />
        ))}
      </View>
      <View className={choice === "typed" ? "gap-2" : "hidden"}>
        <PlacementTimeField
          label="Move"
          initialTime={now}
          placements={placements}
          onChange={setTypedTime}
        />
      </View>
      <ErrorText message={errorMessage} />
    </Sheet>
  );
}
