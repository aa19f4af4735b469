import type { ReactNode } from "react";

import { FloorSection } from "@/components/locations/FloorSection";
import { ActionBar } from "@/components/shared/ActionBar";
import { Button } from "@/components/shared/Button";
import { Card } from "@/components/shared/Card";
import { ScrollBody } from "@/components/shared/Screen";
import { TextField } from "@/components/shared/TextField";
import { UnsavedChangesGuard } from "@/components/shared/UnsavedChangesGuard";
import { useLocationForm } from "@/hooks/useLocationForm";
import type { Location } from "@/types/location.types";
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from "@/utils/textFields";
import { formatInteger } from "@/utils/valueFormat";

interface LocationFormProps {
  /** Null creates a location. */
  location: Location | null;
  isExiting: boolean;
  onSaved(): void;
  /** Shown below the fields. */
  children?: ReactNode;
}

export function LocationForm({
  location,
  isExiting,
  onSaved,
  children,
}: LocationFormProps): ReactNode {
  const {
    fields,
    nameError,
    notesError,
    hasChanges,
    changeFields,
    saveCommand,
  } = useLocationForm(location, onSaved);
  return (
    <>
      <ScrollBody>
        <Card>
          <TextField
            label="Name"
            helpText={`A room or a job site, up to ${MAX_NAME_LENGTH} characters.`}
            errorMessage={nameError}
            value={fields.name}
            autoFocus={location === null}
            returnKeyType="done"
            onChangeText={(name) => changeFields({ name })}
          />
          <TextField
            label="Notes"
            helpText={`Optional, up to ${formatInteger(MAX_NOTES_LENGTH)} characters.`}
            errorMessage={notesError}
            value={fields.notes ?? ""}
            multiline
            onChangeText={(notes) => changeFields({ notes: notes || null })}
          />
        </Card>
        <FloorSection fields={fields} onChange={changeFields} />
        {children}
      </ScrollBody>
      <ActionBar
        errorMessage={nameError ?? notesError ?? saveCommand.errorMessage}
      >
        <Button
          label="Save"
          isBusy={saveCommand.isRunning || isExiting}
          onPress={saveCommand.run}
        />
      </ActionBar>
      <UnsavedChangesGuard hasChanges={hasChanges && !isExiting} />
    </>
  );
}
