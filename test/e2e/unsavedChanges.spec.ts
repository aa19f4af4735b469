import { expect, test } from "@/test/e2e/support/fixtures";
import { addLogger, openNewLocation } from "@/test/e2e/support/flows";

const FORMS = [
  {
    formName: "Location Form",
    buttonName: "Edit location",
    fieldName: "Notes",
  },
  {
    formName: "Logger Detail",
    buttonName: /^Ambient V2/,
    fieldName: "Ambient RH max",
  },
];

for (const { formName, buttonName, fieldName } of FORMS) {
  test(`${formName} drops an edit only after Discard`, async ({ app }) => {
    await openNewLocation(app);
    await addLogger(app, "Ambient V2");
    await app.pressButton(buttonName);
    await app.getField(fieldName).fill("55");

    await app.pressButton("Back");
    await app.pressSheetButton("Keep editing");
    await expect(app.getField(fieldName)).toHaveValue("55");

    await app.pressButton("Back");
    await app.pressSheetButton("Discard");
    await app.pressButton(buttonName);
    await expect(app.getField(fieldName)).toHaveValue("");
  });
}
