import type { ReactNode } from "react";

import type { SelectionProps } from "@/components/reports/SelectionFields";
import { Banner } from "@/components/shared/Banner";
import { ReadingsStrip } from "@/components/shared/ReadingsStrip";
import {
  describePendingDownloads,
  OVERSIZE_MESSAGE,
} from "@/utils/report/reportMessages";
import {
  estimateReportBytes,
  formatFileSize,
  MAX_ATTACHMENT_BYTES,
  shortenRangeToFit,
} from "@/utils/report/reportSize";
import { formatInteger, MISSING_VALUE_TEXT } from "@/utils/valueFormat";

/** The count and size of the selection, and what the user should know before building it. */
export function ReportEstimate({
  view: { source },
  onChange,
}: SelectionProps): ReactNode {
  const { sections, period, readingCount } = source;
  const sizeBytes = estimateReportBytes(sections);
  const pendingDownloadsMessage = describePendingDownloads(source);
  return (
    <>
      <ReadingsStrip
        cells={[
          { label: "Readings", value: formatInteger(readingCount) },
          {
            label: "Size, est.",
            value:
              readingCount > 0 ? formatFileSize(sizeBytes) : MISSING_VALUE_TEXT,
          },
        ]}
      />
      {sizeBytes > MAX_ATTACHMENT_BYTES && (
        <Banner
          tone="caution"
          message={`${OVERSIZE_MESSAGE} Choose a shorter range, or build the report and use Share.`}
          action={{
            label: "Shorten the range",
            onPress: () =>
              onChange({ range: shortenRangeToFit(period, sizeBytes) }),
          }}
        />
      )}
      {pendingDownloadsMessage !== null && (
        <Banner tone="caution" message={pendingDownloadsMessage} />
      )}
    </>
  );
}
