import type { LinkPriority, LinkHold } from "@/types/link.types";

/** A phone's limit cannot be queried, and some phones hang on a fourth connection. */
export const MAX_LINK_COUNT = 3;

const PRIORITY_ORDER: LinkPriority[] = [
  "operation",
  "single",
  "combined",
  "linger",
];

/** Returns the loggers that get a link: by priority, then in the order of `holds`. */
export function selectLoggerIds(holds: readonly LinkHold[]): string[] {
  const orderedIds = PRIORITY_ORDER.flatMap((priority) =>
    holds.filter((hold) => hold.priority === priority),
  ).map((hold) => hold.loggerId);
  return [...new Set(orderedIds)].slice(0, MAX_LINK_COUNT);
}

/** Moves the selected loggers' holds to the end, so that equal priorities are served round-robin. */
export function rotateHolds(holds: readonly LinkHold[]): LinkHold[] {
  const selectedIds = selectLoggerIds(holds);
  return [
    ...holds.filter((hold) => !selectedIds.includes(hold.loggerId)),
    ...holds.filter((hold) => selectedIds.includes(hold.loggerId)),
  ];
}
