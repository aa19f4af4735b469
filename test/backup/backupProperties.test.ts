import fc from "fast-check";

import {
  createBackup,
  createJob,
  dumpPortableData,
  dumpStorage,
  restoreBackup,
} from "@/test/backup/backupTestApp";
import { createRandomApp, phoneArbitrary } from "@/test/backup/randomData";
import { createSampleApp } from "@/test/backup/sampleData";
import { createByteReader } from "@/test/support/MemoryFileStore";
import { injectSqlFaults } from "@/test/support/sqlFaults";
import type { TestApp } from "@/test/support/testServices";

const SEED = 20_260_615;

/**
 * Restores with a fault at one step: a statement, a read, a file operation, or a checkpoint, where it cancels.
 * Returns false when the commit came first.
 */
async function restoreWithFault(
  app: TestApp,
  backup: Uint8Array,
  faultStepIndex: number,
) {
  const { files, filePicker, sqlConnection } = app.ports;
  let stepCount = 0;
  let isCommitted = false;
  const isFaultStep = () => !isCommitted && stepCount++ === faultStepIndex;
  const injectFault =
    <Args extends unknown[], Result>(
      operation: (...args: Args) => Promise<Result>,
    ) =>
    (...args: Args) =>
      isFaultStep() ? Promise.reject(new Error("EIO")) : operation(...args);

  const reader = createByteReader(backup);
  filePicker.pickFile = async () => ({
    ...reader,
    read: injectFault(reader.read),
  });
  const { openWriter } = files;
  files.openWriter = injectFault(async (path) => {
    const writer = await openWriter.call(files, path);
    return {
      write: injectFault(writer.write),
      close: injectFault(writer.close),
    };
  });
  const stopSqlFaults = injectSqlFaults(sqlConnection, (sql) => {
    if (isFaultStep()) return true;
    isCommitted ||= sql === "COMMIT";
    return false;
  });
  const controller = new AbortController();
  const job = createJob({
    signal: controller.signal,
    onProgress: () => isFaultStep() && controller.abort(),
  });

  const [{ status }] = await Promise.allSettled([
    restoreBackup(app, backup, job),
  ]);
  stopSqlFaults();
  files.openWriter = openWriter;
  const hasFailed = stepCount > faultStepIndex;
  expect(status).toBe(hasFailed ? "rejected" : "fulfilled");
  return hasFailed;
}

test("a restore reproduces any phone's data on any other phone", () =>
  fc.assert(
    fc.asyncProperty(
      phoneArbitrary,
      phoneArbitrary,
      async (sourcePhone, targetPhone) => {
        const source = await createRandomApp(sourcePhone);
        const target = await createRandomApp(targetPhone);

        await restoreBackup(target, await createBackup(source));

        expect(await dumpPortableData(target)).toEqual(
          await dumpPortableData(source),
        );
      },
    ),
    { seed: SEED, numRuns: 12 },
  ));

test("a fault at a random step before the commit changes nothing on any phone", () =>
  fc.assert(
    fc.asyncProperty(
      phoneArbitrary,
      phoneArbitrary,
      fc.noBias(fc.nat(90)),
      async (sourcePhone, targetPhone, stepIndex) => {
        const backup = await createBackup(await createRandomApp(sourcePhone));
        const target = await createRandomApp(targetPhone);
        const storageBefore = dumpStorage(target);

        fc.pre(await restoreWithFault(target, backup, stepIndex));

        expect(dumpStorage(target)).toEqual(storageBefore);
      },
    ),
    { seed: SEED, numRuns: 6 },
  ));

test("a fault at each step before the commit changes nothing on the sample phone", async () => {
  const app = await createSampleApp();
  const backup = await createBackup(app);
  await app.services.locations.createLocation({ name: "Attic" });
  await app.services.preferences.update({ tempUnit: "C" });
  const storageBefore = dumpStorage(app);

  let stepIndex = 0;
  while (await restoreWithFault(app, backup, stepIndex++))
    expect(dumpStorage(app)).toEqual(storageBefore);

  expect(stepIndex).toBeGreaterThan(50);
});
