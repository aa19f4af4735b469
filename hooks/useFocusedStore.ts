import { useNavigation } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";
import type { StoreApi } from "zustand";

/** Like zustand's useStore, but a covered screen does not re-render until it is focused again. */
export function useFocusedStore<State, Selected>(
  store: StoreApi<State>,
  select: (state: State) => Selected,
): Selected {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeStore = store.subscribe(() => {
        if (navigation.isFocused()) onChange();
      });
      const unsubscribeFocus = navigation.addListener("focus", onChange);
      return () => {
        unsubscribeStore();
        unsubscribeFocus();
      };
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
