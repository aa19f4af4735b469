// The only way in which the PDF's HTML is assembled, so that all text is escaped by construction.

/** HTML that the `markup` tag produced. */
export interface Markup {
  readonly html: string;
}

/** Strings are escaped, lists are concatenated, and null, undefined and false render nothing. */
export type MarkupValue =
  Markup | string | number | null | undefined | false | MarkupValue[];

function renderValue(value: MarkupValue): string {
  if (value === null || value === undefined || value === false) return "";
  if (Array.isArray(value)) return value.map(renderValue).join("");
  if (typeof value === "object") return value.html;
  return String(value).replace(
    /[&<>"']/g,
    (character) => `&#${character.charCodeAt(0)};`,
  );
}

/** A template tag. Interpolated text is safe as element content and inside a quoted attribute. */
export function markup(
  literals: TemplateStringsArray,
  ...values: MarkupValue[]
): Markup {
  return {
    html: literals
      .map((literal, index) => literal + renderValue(values[index]))
      .join(""),
  };
}
