import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { Sheet } from "@/components/shared/Sheet";

interface LeaveGuardProps {
  title: string;
  helpText: string;
  cancelLabel: string;
  leaveLabel: string;
}

/** While mounted, asks before the back button or gesture leaves the screen. */
export function LeaveGuard({
  leaveLabel,
  ...sheetProps
}: LeaveGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(true, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <Sheet
      {...sheetProps}
      isOpen
      action={{
        label: leaveLabel,
        variant: "destructive",
        onPress: () => navigation.dispatch(blockedAction),
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
