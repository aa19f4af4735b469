import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { Sheet } from "@/components/shared/Sheet";

/**
 * Asks before the back button or gesture discards a changed form.
 * To leave after a save, clear hasChanges first and navigate from an effect.
 */
export function UnsavedChangesGuard({
  hasChanges,
}: {
  hasChanges: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <Sheet
      isOpen
      title="Discard your changes?"
      helpText="What you changed here has not been saved."
      cancelLabel="Keep editing"
      action={{
        label: "Discard",
        variant: "destructive",
        onPress: () => navigation.dispatch(blockedAction),
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
