import { PreferencesService } from "@/services/PreferencesService";
import { createTestPorts } from "@/test/support/testPorts";

async function loadPreferences(storedJson: string) {
  const ports = await createTestPorts();
  ports.keyValueStore.storedItems.set("preferences", storedJson);
  return (await PreferencesService.load(ports)).store.getState();
}

test.each(["C", "F"] as const)(
  "the first run takes the region's unit %s",
  async (tempUnit) => {
    const ports = await createTestPorts();
    ports.device.regionSettings.tempUnit = tempUnit;
    const preferences = await PreferencesService.load(ports);
    expect(preferences.store.getState().tempUnit).toBe(tempUnit);
  },
);

test.each(["", "{", "null", "[]", "7", '"F"'])(
  "the stored value %j falls back to the defaults",
  async (storedJson) => {
    expect(await loadPreferences(storedJson)).toMatchObject({
      tempUnit: "C",
      notificationsEnabled: true,
    });
  },
);

test("an invalid field does not discard the valid ones", async () => {
  expect(
    await loadPreferences('{"tempUnit":"K","notificationsEnabled":false}'),
  ).toMatchObject({
    tempUnit: "C",
    notificationsEnabled: false,
  });
});

test("two concurrent updates both survive a restart", async () => {
  const ports = await createTestPorts();
  const preferences = await PreferencesService.load(ports);
  await Promise.all([
    preferences.update({ tempUnit: "F" }),
    preferences.update({ notificationsEnabled: false }),
  ]);
  const reloadedPreferences = await PreferencesService.load(ports);
  expect(reloadedPreferences.store.getState()).toMatchObject({
    tempUnit: "F",
    notificationsEnabled: false,
  });
});

test("a failed write rejects and keeps the old value", async () => {
  const ports = await createTestPorts();
  const preferences = await PreferencesService.load(ports);
  ports.keyValueStore.setItem = () =>
    Promise.reject(new Error("Storage is full"));
  await expect(preferences.update({ tempUnit: "F" })).rejects.toThrow(
    "Storage is full",
  );
  expect(preferences.store.getState().tempUnit).toBe("C");
});
