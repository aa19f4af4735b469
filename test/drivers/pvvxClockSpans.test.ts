import { splitOlderRecords } from "@/services/bluetooth/drivers/pvvx/clockSpans";

const SET_TIME = 1_780_000_000;

function createClockReading(elapsedSeconds: number, newestKey: string) {
  const time = SET_TIME + elapsedSeconds;
  return {
    phoneTime: time,
    loggerTime: time,
    logPosition: `${newestKey}:${SET_TIME}`,
  };
}

function createRecord(elapsedSeconds: number, key: string) {
  return {
    key,
    time: SET_TIME + elapsedSeconds,
    intervalSeconds: 600,
    measurement: { tempC: 21, rh: 45 },
  };
}

test("a clock reading whose record was overwritten precedes a page that holds a later reading's record", () => {
  const readings = [
    createClockReading(100, "aa"),
    createClockReading(6_100, "bb"),
    createClockReading(90_000, "ff"),
  ];
  const records = [createRecord(6_000, "bb"), createRecord(6_600, "cc")];

  expect(splitOlderRecords(records, readings, null)).toEqual([
    { before: readings[0], after: readings[1], records: [records[0]] },
    { before: readings[1], after: readings[2], records: [records[1]] },
  ]);
});
