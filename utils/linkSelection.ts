import type { LinkPriority, LinkRequest } from "@/types/link.types";

/** A phone's limit cannot be queried, and some phones hang on a fourth connection. */
export const MAX_LINK_COUNT = 3;

const PRIORITY_ORDER: LinkPriority[] = [
  "operation",
  "single",
  "combined",
  "linger",
];

/** Returns the loggers that get a link: by priority, then in the order of `requests`. */
export function selectLoggerIds(requests: readonly LinkRequest[]): string[] {
  const orderedIds = PRIORITY_ORDER.flatMap((priority) =>
    requests.filter((request) => request.priority === priority),
  ).map((request) => request.loggerId);
  return [...new Set(orderedIds)].slice(0, MAX_LINK_COUNT);
}

/** Moves the selected loggers' requests to the end, so that equal priorities are served round-robin. */
export function rotateRequests(
  requests: readonly LinkRequest[],
): LinkRequest[] {
  const selectedIds = selectLoggerIds(requests);
  return [
    ...requests.filter((request) => !selectedIds.includes(request.loggerId)),
    ...requests.filter((request) => selectedIds.includes(request.loggerId)),
  ];
}
