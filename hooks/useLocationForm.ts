import { useState } from "react";
import { shallow } from "zustand/shallow";

import { useServices } from "@/contexts/ServicesContext";
import { type Command, useCommand } from "@/hooks/useCommand";
import type { Location, LocationFields } from "@/types/location.types";
import { validateTextField } from "@/utils/textFields";

const EMPTY_FIELDS: LocationFields = {
  name: "",
  notes: null,
  flooringType: null,
  subfloorMaterial: null,
};

interface LocationFormState {
  fields: LocationFields;
  nameError: string | null;
  notesError: string | null;
  hasChanges: boolean;
  changeFields(changes: Partial<LocationFields>): void;
  saveCommand: Command<void>;
}

/** Edits `location`, or creates one when it is null. */
export function useLocationForm(
  location: Location | null,
  onSaved: () => void,
): LocationFormState {
  const { locations, device } = useServices();
  const initialFields = location ?? EMPTY_FIELDS;
  const [fields, setFields] = useState(initialFields);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const nameError = validateTextField("locationName", fields.name);
  const notesError = validateTextField("locationNotes", fields.notes ?? "");

  const saveCommand = useCommand(async () => {
    setWasSubmitted(true);
    if (nameError || notesError) return device.playHaptic("error");
    if (location) await locations.updateLocation(location.id, fields);
    else await locations.createLocation(fields);
    device.playHaptic("success");
    onSaved();
  });

  return {
    fields,
    nameError: wasSubmitted || fields.name.trim() !== "" ? nameError : null,
    notesError,
    hasChanges: !shallow(fields, initialFields),
    changeFields: (changes) =>
      setFields((previous) => ({ ...previous, ...changes })),
    saveCommand,
  };
}
