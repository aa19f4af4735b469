import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { useServices } from "@/contexts/ServicesContext";

/** Keeps the loggers connected while the screen is focused. More than three are connected in turns. */
export function useLoggerLinks(loggerIds: readonly string[]): void {
  const { links } = useServices();
  // Serialized, so that a new array with the same ids does not restart the effect.
  const serializedIds = JSON.stringify(loggerIds);
  useFocusEffect(
    useCallback(() => {
      const ids: string[] = JSON.parse(serializedIds);
      return links.holdLinks(ids, ids.length === 1 ? "single" : "combined");
    }, [links, serializedIds]),
  );
}
