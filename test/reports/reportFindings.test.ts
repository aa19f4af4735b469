import { DAY_SECONDS } from "@/constants/time";
import {
  createReadings,
  repeatValue,
  START_TIME,
} from "@/test/readings/seriesFixture";
import {
  buildAmbientReport,
  createReportApp,
} from "@/test/reports/reportFixture";

const MAX_60 = { rhLimits: { max: 60 } };

test("states how long a limit was exceeded and its peak", async () => {
  const { text } = await buildAmbientReport(
    createReadings([50, 62, 71.2, 50]),
    MAX_60,
  );
  expect(text).toContain(
    "RH was above 60 % for 30 min (50 % of the time), peaking at 71.2 % on 4 Jan 2026, 19:30.",
  );
});

test("states the time below a minimum and the lowest value", async () => {
  const { text } = await buildAmbientReport(createReadings([40, 20, 40, 40]), {
    rhLimits: { min: 30 },
  });
  expect(text).toContain(
    "RH was below 30 % for 15 min (25 % of the time), falling to 20.0 % on 4 Jan 2026, 19:15.",
  );
});

test("states the onset and the longest excursion", async () => {
  const { text } = await buildAmbientReport(
    createReadings([50, 62, 50, 62, 62, 50]),
    MAX_60,
  );
  expect(text).toContain(
    "It first went above on 4 Jan 2026, 19:15. The longest of 2 excursions lasted 30 min from 4 Jan 2026.",
  );
});

test("claims no onset for an excursion that begins with the first reading", async () => {
  const { text } = await buildAmbientReport(createReadings([62, 50]), MAX_60);
  expect(text).toContain("It was already above at the first reading");
});

test("claims no onset for an excursion that follows a gap", async () => {
  const { text } = await buildAmbientReport(
    [
      ...createReadings([50]),
      ...createReadings([62], { from: START_TIME + DAY_SECONDS }),
    ],
    MAX_60,
  );
  expect(text).toContain("It was first seen above after a gap");
});

test.each([
  [[50, 62], true],
  [[50, 62, 655.3], true],
  [[50, 62, 50], false],
])(
  "for RH %j, calls the excursion unfinished: %s",
  async (rhValues, isUnfinished) => {
    const { text } = await buildAmbientReport(createReadings(rhValues), MAX_60);
    expect(text.includes("still above at the last reading")).toBe(isUnfinished);
  },
);

test("counts a value equal to a limit as within it", async () => {
  const { text } = await buildAmbientReport(createReadings([50, 60]), MAX_60);
  expect(text).toContain(
    "RH stayed between 50.0 % and 60.0 %, within its limits (at most 60 %).",
  );
});

test("gives no all-clear without limits", async () => {
  const { text } = await buildAmbientReport(createReadings([50, 90]));
  expect(text).toContain(
    "RH ranged from 50.0 % to a peak of 90.0 % on 4 Jan 2026, 19:15. No limits were set.",
  );
});

test("never rounds a brief excursion to 0 % of the time", async () => {
  const { text } = await buildAmbientReport(
    createReadings([...repeatValue(50, 500), 62]),
    MAX_60,
  );
  expect(text).toContain("5 d 5 h (over 99 %) 15 min (under 1 %)");
});

test("discloses a suspect reading beside the findings", async () => {
  const { text } = await buildAmbientReport(
    createReadings([50, 104, 50]),
    MAX_60,
  );
  expect(text).toContain("Includes 1 suspect reading");
});

test("discloses gaps beside the findings", async () => {
  const { text } = await buildAmbientReport([
    ...createReadings(repeatValue(40, 96)),
    ...createReadings(repeatValue(60, 96), {
      from: START_TIME + 9 * DAY_SECONDS,
    }),
  ]);
  expect(text).toContain("Readings cover 20 % of the time, with 1 gap.");
});

test("says so when every reading is an error code", async () => {
  const { text } = await buildAmbientReport(createReadings([655.3]), MAX_60);
  expect(text).toContain("No usable RH values.");
});

test("says so when a chosen logger has no readings", async () => {
  const app = await createReportApp();
  await app.seedHistory([createReadings([45])]);
  await app.seedHistory([[]], { nickname: "Pantry" });
  expect((await app.buildReport()).text).toContain(
    "Ambient 2 Pantry No readings in this period.",
  );
});

test("discloses the sensors that the author left out", async () => {
  const app = await createReportApp();
  await app.seedHistory([createReadings([45]), createReadings([90])], {
    nickname: "Sink",
  });
  const { text } = await app.buildReport({ hiddenChannels: ["subfloor"] });
  expect(text).toContain("not chosen for this report: Sink (Subfloor).");
});
