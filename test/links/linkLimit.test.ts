import { ROTATION_INTERVAL_MS } from "@/services/links/ConnectionPool";
import { addAmbientLoggers } from "@/test/links/linkFixtures";
import { createTestServices, type TestApp } from "@/test/support/testServices";

let app: TestApp;
let loggerIds: string[];

beforeEach(async () => {
  app = await createTestServices();
  loggerIds = await addAmbientLoggers(app, 5);
});

function listConnectedIndexes() {
  const statuses = app.services.links.store.getState();
  return [...loggerIds.keys()].filter(
    (index) => statuses[loggerIds[index]]?.state === "connected",
  );
}

async function holdCombinedView() {
  const releaseLinks = app.services.links.holdLinks(loggerIds, "combined");
  await app.clock.advance(0);
  return releaseLinks;
}

test("a combined view of five loggers connects the first three", async () => {
  await holdCombinedView();
  expect(listConnectedIndexes()).toEqual([0, 1, 2]);
});

test("the waiting loggers connect at the next rotation", async () => {
  await holdCombinedView();
  await app.clock.advance(ROTATION_INTERVAL_MS);
  expect(listConnectedIndexes()).toEqual([0, 3, 4]);
  await app.clock.advance(ROTATION_INTERVAL_MS);
  expect(listConnectedIndexes()).toEqual([1, 2, 3]);
});

test("a rotation closes a link before it opens the next", async () => {
  const linkCounts: number[] = [];
  app.services.links.store.subscribe(() =>
    linkCounts.push(
      app.radio.loggers.filter((logger) => logger.isConnected()).length,
    ),
  );
  await holdCombinedView();
  await app.clock.advance(2 * ROTATION_INTERVAL_MS);
  expect(Math.max(...linkCounts)).toBe(3);
});

test("the logger on screen keeps its link through a rotation", async () => {
  await holdCombinedView();
  app.services.links.holdLinks([loggerIds[4]], "single");
  await app.clock.advance(0);
  expect(listConnectedIndexes()).toEqual([0, 1, 4]);
  await app.clock.advance(ROTATION_INTERVAL_MS);
  expect(listConnectedIndexes()).toEqual([2, 3, 4]);
});

test("an operation takes a link from the combined view", async () => {
  await holdCombinedView();
  const indexesDuringWork = await app.clock.runUntilSettled(
    app.services.links.runWithLink(loggerIds[4], {}, async () =>
      listConnectedIndexes(),
    ),
  );
  expect(indexesDuringWork).toEqual([0, 1, 4]);
});

test("a lingering link does not delay a new hold", async () => {
  const releaseLinks = await holdCombinedView();
  releaseLinks();
  app.services.links.holdLinks([loggerIds[4]], "single");
  await app.clock.advance(0);
  expect(listConnectedIndexes()).toContain(4);
});

test("a released logger that had no link is not connected", async () => {
  const releaseLinks = await holdCombinedView();
  releaseLinks();
  await app.clock.advance(0);
  expect(listConnectedIndexes()).toEqual([0, 1, 2]);
});
