import { type NavigationAction, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

interface FormExit {
  /** Must disable the form's UnsavedChangesGuard. */
  isExiting: boolean;
  exitForm(action: NavigationAction): void;
}

/** Dispatches a navigation action one render later, once UnsavedChangesGuard no longer blocks it. */
export function useFormExit(): FormExit {
  const navigation = useNavigation();
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  useEffect(() => {
    if (exitAction) navigation.dispatch(exitAction);
  }, [exitAction, navigation]);
  return { isExiting: exitAction !== null, exitForm: setExitAction };
}
