import type { ReactNode } from "react";

import { AppText } from "@/components/shared/AppText";
import { Card } from "@/components/shared/Card";
import { ChoiceField } from "@/components/shared/ChoiceField";
import type { Option } from "@/components/shared/OptionSheet";
import type {
  FlooringType,
  LocationFields,
  SubfloorMaterial,
} from "@/types/location.types";

const FLOORING_OPTIONS: Option<FlooringType | null>[] = [
  { value: "strip", label: "Strip" },
  { value: "plank", label: "Plank" },
  { value: null, label: "Not set" },
];

const SUBFLOOR_OPTIONS: Option<SubfloorMaterial | null>[] = [
  { value: "wood", label: "Wood" },
  { value: "concrete", label: "Concrete" },
  { value: null, label: "Not set" },
];

interface FloorSectionProps {
  fields: LocationFields;
  onChange(changes: Partial<LocationFields>): void;
}

export function FloorSection({
  fields,
  onChange,
}: FloorSectionProps): ReactNode {
  return (
    <Card>
      <AppText role="heading" variant="label" color="muted">
        Floor (optional)
      </AppText>
      <ChoiceField
        label="Flooring"
        helpText="Strip is under 3 in wide. The acclimation check allows it a wider moisture gap than plank."
        options={FLOORING_OPTIONS}
        selectedValue={fields.flooringType}
        onSelect={(flooringType) => onChange({ flooringType })}
      />
      <ChoiceField
        label="Subfloor"
        helpText="Wood moisture is not estimated for concrete."
        options={SUBFLOOR_OPTIONS}
        selectedValue={fields.subfloorMaterial}
        onSelect={(subfloorMaterial) => onChange({ subfloorMaterial })}
      />
    </Card>
  );
}
