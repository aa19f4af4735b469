import { DAY_SECONDS } from "@/constants/time";
import { getGraphView } from "@/database/history/graphView";
import {
  countSubpaths,
  createGeometry,
  getPaths,
} from "@/test/chart/chartFixtures";
import {
  createReadings,
  getReadingTime,
  repeatValue,
  START_TIME,
} from "@/test/readings/seriesFixture";
import { seedLocation, seedPlacement } from "@/test/support/databaseFixtures";
import { openLocationHistory } from "@/test/support/locationHistory";

const NOW = START_TIME + 400 * DAY_SECONDS;

function readGraphView(
  { database, location },
  filterOverrides = {},
  zoomRange = null,
) {
  const scope = { kind: "location", locationId: location.id };
  const filter = { scope, range: "all", ...filterOverrides };
  return database.read((db) => getGraphView(db, filter, zoomRange, NOW));
}

function getLines({ plot }, quantity: string) {
  return plot.charts.find((chart) => chart.quantity === quantity).lines;
}

async function drawReadings(readings) {
  const history = await openLocationHistory();
  await history.addLogger([readings]);
  const view = await readGraphView(history);
  return createGeometry({
    lines: getLines(view, "rh"),
    range: view.plot.range,
  });
}

function getLineCoordinates(geometry) {
  const [{ d }] = getPaths(geometry, "series-line");
  return d
    .slice(1)
    .split(/[ML]/)
    .map((pair) => pair.split(",").map(Number));
}

describe("drawing stored readings", () => {
  test("eight days without readings separate two lines", async () => {
    const geometry = await drawReadings([
      ...createReadings(repeatValue(40, 96)),
      ...createReadings(repeatValue(60, 96), {
        from: START_TIME + 9 * DAY_SECONDS,
      }),
    ]);

    expect(countSubpaths(geometry, "series-line")).toBe(2);
  });

  test("three lone readings are three dots", async () => {
    const geometry = await drawReadings(
      [0, 3, 6].flatMap((day) =>
        createReadings([45], { from: START_TIME + day * DAY_SECONDS }),
      ),
    );

    expect(countSubpaths(geometry, "series-dots")).toBe(3);
    expect(countSubpaths(geometry, "series-line")).toBe(0);
  });

  test("a run too short to see as a line is a dot", async () => {
    const geometry = await drawReadings([
      ...createReadings([45, 45]),
      ...createReadings([45, 45], { from: START_TIME + 300 * DAY_SECONDS }),
    ]);

    expect(countSubpaths(geometry, "series-dots")).toBe(2);
  });

  test("a flat series is a horizontal line across the plot", async () => {
    const geometry = await drawReadings(createReadings(repeatValue(45, 96)));
    const { left, right, top, bottom } = geometry.layout.plotArea;

    const coordinates = getLineCoordinates(geometry);

    expect(coordinates[0]).toEqual([left, (top + bottom) / 2]);
    expect(coordinates.at(-1)).toEqual([right, (top + bottom) / 2]);
  });

  test("a 24 h interval is one unbroken line", async () => {
    const geometry = await drawReadings(
      createReadings([40, 42, 41, 43], { intervalSeconds: DAY_SECONDS }),
    );

    expect(countSubpaths(geometry, "series-line")).toBe(1);
    expect(getLineCoordinates(geometry)).toHaveLength(4);
  });

  test("a year is at most 500 points that include both spikes", async () => {
    const rhValues = repeatValue(40, 35_040);
    rhValues[10_000] = 85;
    rhValues[20_000] = 12;
    const geometry = await drawReadings(createReadings(rhValues));

    const yCoordinates = getLineCoordinates(geometry).map(([, y]) => y);

    expect(yCoordinates.length).toBeLessThanOrEqual(500);
    expect(yCoordinates).toContain(geometry.layout.getY(85));
    expect(yCoordinates).toContain(geometry.layout.getY(12));
  });
});

describe("getGraphView", () => {
  test("a zoomed span is plotted from every reading", async () => {
    const history = await openLocationHistory();
    await history.addLogger([createReadings(repeatValue(45, 3_000))]);
    const zoomRange = { from: getReadingTime(100), to: getReadingTime(500) };

    const view = await readGraphView(history, {}, zoomRange);

    expect(getLines(view, "rh")[0].runs[0]).toHaveLength(400);
  });

  test("a hidden channel has no line", async () => {
    const history = await openLocationHistory();
    await history.addLogger([createReadings([45]), createReadings([55])]);

    const view = await readGraphView(history, { hiddenChannels: ["floor"] });

    expect(getLines(view, "rh")).toMatchObject([{ label: "Subfloor" }]);
  });

  test("a line keeps its style under a logger filter", async () => {
    const history = await openLocationHistory();
    await history.addLogger([createReadings([45])]);
    const { id: loggerId } = await history.addLogger([createReadings([55])]);
    const [, { styleIndex }] = getLines(await readGraphView(history), "rh");

    const view = await readGraphView(history, { loggerId });

    expect(getLines(view, "rh")).toMatchObject([{ loggerId, styleIndex }]);
  });

  test("a range with only error codes has nothing to draw", async () => {
    const history = await openLocationHistory();
    await history.addLogger([createReadings([655.3, 655.3])]);

    expect((await readGraphView(history)).plot).toBeNull();
  });

  test("a concrete subfloor has a dew point but no wood moisture", async () => {
    const history = await openLocationHistory({ subfloorMaterial: "concrete" });
    await history.addLogger([createReadings([45]), createReadings([80])]);

    const view = await readGraphView(history);

    expect(getLines(view, "woodMoisture")).toMatchObject([{ label: "Floor" }]);
    expect(getLines(view, "dewPointC")).toHaveLength(2);
  });

  test("a logger's wood moisture leaves out only its time in concrete", async () => {
    const history = await openLocationHistory({ subfloorMaterial: "concrete" });
    const moveTime = getReadingTime(1);
    const { id: loggerId } = await history.addLogger(
      [createReadings([45, 45]), createReadings([80, 50])],
      { to: moveTime },
    );
    const { id: locationId } = await seedLocation(history.database);
    await seedPlacement(history.database, {
      loggerId,
      locationId,
      from: moveTime,
    });

    const view = await readGraphView(history, {
      scope: { kind: "logger", loggerId },
    });

    const [, { runs, statistics }] = getLines(view, "woodMoisture");
    expect(runs).toMatchObject([[{ time: moveTime }]]);
    expect(statistics.max.time).toBe(moveTime);
  });
});
