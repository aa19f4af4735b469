import type { ReactNode } from "react";

import { ChannelToggles } from "@/components/readings/ChannelToggles";
import { MultiSelectField } from "@/components/shared/MultiSelectField";
import type { ReportBuilderView } from "@/database/reports/reportBuilderView";
import type { ChangeSelection } from "@/hooks/useReportSelection";
import { UNPLACED_SECTION_NAME } from "@/utils/report/reportNames";

const UNPLACED_OPTION = {
  value: "unplaced",
  label: UNPLACED_SECTION_NAME,
  description: "What the logger recorded while it was at no location",
};

export interface SelectionProps {
  view: ReportBuilderView;
  /** The logger from whose history the builder was opened. */
  scopeLoggerId: string | undefined;
  onChange: ChangeSelection;
}

export function LocationsField({
  view: { locations, selection },
  scopeLoggerId,
  onChange,
}: SelectionProps): ReactNode {
  const { locationIds, unplacedLoggerId } = selection;
  const options = locations.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <MultiSelectField
      label="Locations"
      options={scopeLoggerId ? [...options, UNPLACED_OPTION] : options}
      selectedValues={
        unplacedLoggerId ? [...locationIds, UNPLACED_OPTION.value] : locationIds
      }
      onChange={(values) =>
        onChange({
          locationIds: values.filter(
            (value) => value !== UNPLACED_OPTION.value,
          ),
          unplacedLoggerId: values.includes(UNPLACED_OPTION.value)
            ? scopeLoggerId
            : undefined,
        })
      }
    />
  );
}

/** The loggers and channels that were at the chosen locations during the range. */
export function LoggerFields({
  view: { selection, source },
  onChange,
}: SelectionProps): ReactNode {
  const segments = source.sections
    .flatMap(({ sensors, omittedSegments }) => [
      ...sensors.map((sensor) => sensor.segment),
      ...omittedSegments,
    ])
    .sort((first, second) => first.seriesId - second.seriesId);
  if (segments.length === 0) return null;
  const namesById = new Map(
    segments.map(({ loggerId, loggerName }) => [loggerId, loggerName]),
  );
  const listOtherLoggerIds = (loggerIds: string[] = []): string[] =>
    [...namesById.keys()].filter((id) => !loggerIds.includes(id));
  const selectedIds = listOtherLoggerIds(selection.excludedLoggerIds);
  return (
    <>
      <MultiSelectField
        label="Loggers"
        options={Array.from(namesById, ([value, label]) => ({ value, label }))}
        selectedValues={selectedIds}
        onChange={(loggerIds) =>
          onChange({ excludedLoggerIds: listOtherLoggerIds(loggerIds) })
        }
      />
      <ChannelToggles
        segments={segments.filter(({ loggerId }) =>
          selectedIds.includes(loggerId),
        )}
        filter={selection}
        onChange={(hiddenChannels) => onChange({ hiddenChannels })}
      />
    </>
  );
}
