import CalendarSearch from "lucide-react-native/icons/calendar-search";
import type { ReactNode } from "react";

import { Button, type ButtonProps } from "@/components/shared/Button";
import { EmptyState } from "@/components/shared/EmptyState";
import type { HistorySource } from "@/database/history/historySource";
import type { HistoryFilter } from "@/types/routes.types";

interface NoReadingsStateProps {
  source: HistorySource;
  /** Given while the graph is zoomed. */
  onResetZoom?(): void;
  onFilterChange(changes: Partial<HistoryFilter>): void;
  onBack(): void;
}

function getNextStep({
  source: { filter, hasReadings, scopeSegments, filteredSegments },
  onResetZoom,
  onFilterChange,
  onBack,
}: NoReadingsStateProps): ButtonProps & { helpText: string } {
  if (onResetZoom) {
    return {
      helpText: "Nothing was recorded in the span you zoomed into.",
      label: "Show the whole range",
      onPress: onResetZoom,
    };
  }
  if (hasReadings && filter.range !== "all") {
    return {
      helpText:
        "There are readings from other dates. Newer ones may still be on the logger.",
      label: "Show all dates",
      onPress: () => onFilterChange({ range: "all" }),
    };
  }
  if (filteredSegments.length < scopeSegments.length) {
    return {
      helpText: "Some channels or loggers are hidden.",
      label: "Clear filters",
      onPress: () =>
        onFilterChange({ loggerId: undefined, hiddenChannels: [] }),
    };
  }
  return {
    helpText: "Readings appear here once you download a logger's history.",
    label: "Go back",
    onPress: onBack,
  };
}

export function NoReadingsState(props: NoReadingsStateProps): ReactNode {
  const { helpText, ...buttonProps } = getNextStep(props);
  return (
    <EmptyState
      icon={CalendarSearch}
      title="No readings in this range"
      helpText={helpText}
    >
      <Button {...buttonProps} />
    </EmptyState>
  );
}
