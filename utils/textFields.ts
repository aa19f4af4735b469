// The rules for typed names and notes, shared by the forms and the services.
import { z } from "zod/v3";

import { AppError } from "@/utils/errors";
import { formatInteger } from "@/utils/valueFormat";

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 2_000;
const MAX_LINE_LENGTH = 120;

function createTextSchema(label: string, maxLength: number): z.ZodType<string> {
  return z
    .string()
    .trim()
    .refine(
      // Counts code points, so that an emoji is one character and not two UTF-16 units.
      (text) => [...text].length <= maxLength,
      `${label} can be at most ${formatInteger(maxLength)} characters.`,
    );
}

const SCHEMAS = {
  locationName: createTextSchema("Name", MAX_NAME_LENGTH).refine(
    (text) => text !== "",
    "Enter a name for the location.",
  ),
  locationNotes: createTextSchema("Notes", MAX_NOTES_LENGTH),
  nickname: createTextSchema("Nickname", MAX_NAME_LENGTH),
  reportTitle: createTextSchema("Title", MAX_LINE_LENGTH),
  reportClient: createTextSchema("Client", MAX_LINE_LENGTH),
  reportNotes: createTextSchema("Notes", MAX_NOTES_LENGTH),
  authorName: createTextSchema("Your name", MAX_LINE_LENGTH),
  authorCompany: createTextSchema("Company", MAX_LINE_LENGTH),
  authorContact: createTextSchema("Contact", MAX_LINE_LENGTH),
};

type TextFieldName = keyof typeof SCHEMAS;

/** Returns the user-facing reason why `text` is invalid, or null. */
export function validateTextField(
  field: TextFieldName,
  text: string,
): string | null {
  return SCHEMAS[field].safeParse(text).error?.issues[0].message ?? null;
}

/** Returns `text` trimmed, or throws AppError when it is invalid. */
export function parseTextField(field: TextFieldName, text: string): string {
  const result = SCHEMAS[field].safeParse(text);
  if (result.success) return result.data;
  throw new AppError(
    `Invalid ${field} of length ${text.length}`,
    result.error.issues[0].message,
  );
}
