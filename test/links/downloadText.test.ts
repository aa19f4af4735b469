import { parseTime } from "@/test/support/databaseFixtures";
import type { DownloadSummary } from "@/types/download.types";
import {
  formatProgress,
  listSummaryNotes,
} from "@/utils/downloads/downloadText";

const SPAN = {
  from: parseTime("2026-03-01T10:00:00-05:00"),
  to: parseTime("2026-03-03T16:45:00-05:00"),
};

function listNoteTexts(changes: Partial<DownloadSummary>) {
  const summary = {
    savedCount: 1_000,
    span: SPAN,
    breachCount: 0,
    estimatedTimeCount: 0,
    losses: [],
    clockCorrections: [],
    ...changes,
  };
  return listSummaryNotes(summary, SPAN.to).map(({ text }) => text);
}

test.each([
  [400, 1_000, "400 of 1,000 records received"],
  [400, null, "400 records received"],
  [1_200, 1_000, "1,200 records received"],
])(
  "progress %d of %s reads %j",
  (receivedCount, expectedCount, expectedText) => {
    expect(formatProgress({ receivedCount, expectedCount })).toBe(expectedText);
  },
);

test("a download without incident has no notes", () => {
  expect(listNoteTexts({})).toEqual([]);
});

test.each<[string, Partial<DownloadSummary>]>([
  ["1 breach of your thresholds found.", { breachCount: 1 }],
  [
    "400 records were overwritten before this download.",
    { losses: [{ span: SPAN, recordCount: 400 }] },
  ],
  [
    "Records from 1 Mar, 10:00 to 3 Mar, 16:45 were overwritten or erased before this download.",
    { losses: [{ span: SPAN, recordCount: null }] },
  ],
  [
    "The logger's clock was 3 h slow. The time of 1,000 readings was corrected.",
    {
      clockCorrections: [
        {
          kind: "offset",
          offsetSeconds: 10_799,
          span: SPAN,
          recordCount: 1_000,
        },
      ],
    },
  ],
  [
    "The logger's clock had drifted 20 min fast. The time of 1 reading was corrected.",
    {
      clockCorrections: [
        { kind: "drift", offsetSeconds: -1_200, span: SPAN, recordCount: 1 },
      ],
    },
  ],
  [
    "The time of 12 readings could not be checked against a clock and is estimated.",
    { estimatedTimeCount: 12 },
  ],
])("a summary notes %j", (expectedText, changes) => {
  expect(listNoteTexts(changes)).toEqual([expectedText]);
});
