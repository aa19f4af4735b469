import House from "lucide-react-native/icons/house";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";

import { Button } from "@/components/shared/Button";
import { EmptyState } from "@/components/shared/EmptyState";
import { TextButton } from "@/components/shared/TextButton";

interface NoLocationsStateProps {
  onAddLocation(): void;
  onRestore(): void;
}

export function NoLocationsState({
  onAddLocation,
  onRestore,
}: NoLocationsStateProps): ReactNode {
  return (
    <EmptyState
      icon={House}
      title="No locations yet"
      helpText="A location is a room or a job site. Add one, then connect the loggers that are there."
    >
      <Button label="Add location" icon={Plus} onPress={onAddLocation} />
      <TextButton label="Restore from a backup" onPress={onRestore} />
    </EmptyState>
  );
}
