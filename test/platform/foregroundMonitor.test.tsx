import { ForegroundMonitor } from "@/services/platform/ForegroundMonitor";
import { emitAppState } from "@/test/platform/appState";

function createMonitor() {
  const foreground = new ForegroundMonitor();
  const changes = [];
  foreground.onChange((isForeground) => changes.push(isForeground));
  return { foreground, changes };
}

test("reports leaving and returning once each", () => {
  const { changes } = createMonitor();

  ["inactive", "background", "inactive", "active"].forEach(emitAppState);

  expect(changes).toEqual([false, true]);
});

test("ignores the inactive state", () => {
  const { changes } = createMonitor();

  ["inactive", "active"].forEach(emitAppState);

  expect(changes).toEqual([]);
});

test("ignores a background state that ends with the prompt", async () => {
  const { foreground, changes } = createMonitor();

  await foreground.runWithPrompt(async () =>
    ["background", "active"].forEach(emitAppState),
  );

  expect(changes).toEqual([]);
});

test("reports a background state that outlasts the prompt", async () => {
  const { foreground, changes } = createMonitor();

  await foreground.runWithPrompt(async () => emitAppState("background"));

  expect(changes).toEqual([false]);
});
