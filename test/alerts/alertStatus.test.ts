import {
  type AlertFixture,
  createAlertFixture,
  getTime,
} from "@/test/alerts/alertFixture";
import { getAlertStatus } from "@/utils/alerts/alertStatus";

const NEXT_WEEK_DAY = 22;

/** A breach from 09:00 whose last reading is at 09:45 UTC. */
async function createOpenBreach() {
  const fixture = await createAlertFixture();
  await fixture.download(getTime("09:00"), [62, 62, 62, 62]);
  return fixture;
}

async function getStatus(fixture: AlertFixture, now: number) {
  const [alert] = await fixture.listAlerts();
  return getAlertStatus(alert, now);
}

test("an open breach with a recent reading is ongoing", async () => {
  expect(await getStatus(await createOpenBreach(), getTime("09:50"))).toEqual({
    state: "ongoing",
    label: "Ongoing",
    detail: "At least 45 min\nLast reading 5 min ago",
  });
});

test("an open breach without a reading for days is unconfirmed", async () => {
  expect(
    await getStatus(await createOpenBreach(), getTime("10:00", NEXT_WEEK_DAY)),
  ).toEqual({
    state: "unconfirmed",
    label: "No update",
    detail: "At least 45 min\nLast reading 7 days ago",
  });
});

test("an ended breach shows its duration", async () => {
  const fixture = await createOpenBreach();
  await fixture.download(getTime("10:00"), [50]);
  expect(await getStatus(fixture, getTime("12:00"))).toEqual({
    state: "ended",
    label: "1 h",
    detail: "Ended 15 Jun, 06:00",
  });
});

test("a breach that ended during a gap shows its duration as an upper bound", async () => {
  const fixture = await createOpenBreach();
  const now = getTime("09:00", NEXT_WEEK_DAY);
  await fixture.sendLive(now, [50]);
  expect(await getStatus(fixture, now)).toMatchObject({
    state: "ended",
    label: "Up to 7 d",
  });
});
