import { getTime } from "@/test/alerts/alertFixture";
import { createAlertHistoryFilter } from "@/utils/alerts/alertHistoryFilter";

const TWO_DAY_ALERT = {
  loggerId: "logger",
  locationId: "kitchen",
  occurredAt: getTime("12:00", 10),
  lastSeenAt: getTime("12:00", 12),
};

test("the range extends by the breach's duration on each side, out to local midnights", () => {
  const { range } = createAlertHistoryFilter(
    TWO_DAY_ALERT,
    getTime("12:00", 30),
  );
  expect(range).toEqual({
    from: getTime("04:00", 8),
    to: getTime("04:00", 15),
  });
});

test("the range of an ongoing breach ends with the current day", () => {
  const { range } = createAlertHistoryFilter(
    TWO_DAY_ALERT,
    TWO_DAY_ALERT.lastSeenAt,
  );
  expect(range).toMatchObject({ to: getTime("04:00", 13) });
});

test("an alert without a location selects its logger", () => {
  const { scope } = createAlertHistoryFilter(
    { ...TWO_DAY_ALERT, locationId: null },
    getTime("12:00", 30),
  );
  expect(scope).toEqual({ kind: "logger", loggerId: "logger" });
});
