// The rules for typed names and notes, shared by the forms and the services.
import * as z from "zod/mini";

import { AppError } from "@/utils/errors";
import { formatInteger } from "@/utils/valueFormat";

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 2_000;

function createTextSchema(
  label: string,
  maxLength: number,
): z.ZodMiniString<string> {
  return z.string().check(
    z.trim(),
    // Counts code points, so that an emoji is one character and not two UTF-16 units.
    z.refine(
      (text) => [...text].length <= maxLength,
      `${label} can be at most ${formatInteger(maxLength)} characters.`,
    ),
  );
}

const SCHEMAS = {
  locationName: createTextSchema("Name", MAX_NAME_LENGTH).check(
    z.minLength(1, "Enter a name for the location."),
  ),
  locationNotes: createTextSchema("Notes", MAX_NOTES_LENGTH),
  nickname: createTextSchema("Nickname", MAX_NAME_LENGTH),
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
