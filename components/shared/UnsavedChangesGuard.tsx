import type { ReactNode } from "react";

import { LeaveGuard } from "@/components/shared/LeaveGuard";

/**
 * Asks before the back button or gesture discards a changed form.
 * To leave after a save, clear hasChanges first and navigate from an effect.
 */
export function UnsavedChangesGuard({
  hasChanges,
}: {
  hasChanges: boolean;
}): ReactNode {
  if (!hasChanges) return null;
  return (
    <LeaveGuard
      title="Discard your changes?"
      helpText="What you changed here has not been saved."
      cancelLabel="Keep editing"
      leaveLabel="Discard"
    />
  );
}
