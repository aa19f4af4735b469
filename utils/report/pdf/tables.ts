import {
  type Markup,
  markup,
  type MarkupValue,
} from "@/utils/report/pdf/markup";

// Two blocks of this many single-line rows fit on a page.
const MAX_ROWS_PER_BLOCK = 25;

/** `text` wraps; `fixed` does not; `number` does not and is right-aligned. */
export type Column = [heading: string, kind: "text" | "fixed" | "number"];

export interface Entry {
  heading: MarkupValue;
  lines: MarkupValue[];
}

/** Splits `items` into the fewest groups of at most `maxSize`, with sizes as even as the order allows. */
export function splitEvenly<T>(items: T[], maxSize: number): T[][] {
  const groupCount = Math.ceil(items.length / maxSize);
  const groupSize = Math.ceil(items.length / groupCount);
  return Array.from({ length: groupCount }, (_, index) =>
    items.slice(index * groupSize, (index + 1) * groupSize),
  );
}

/**
 * iOS does not repeat a table's head on the next page. So a long table is rendered as several
 * short ones, each with its own title and head and never split. No rows render nothing.
 */
export function renderTableBlocks(
  title: string,
  rows: Markup[],
  renderTable: (blockRows: Markup[]) => Markup,
): Markup[] {
  return splitEvenly(rows, MAX_ROWS_PER_BLOCK).map(
    (blockRows, index) => markup`<div class="block">
      <h3>${title}${index > 0 && ", continued"}</h3>
      ${renderTable(blockRows)}
    </div>`,
  );
}

export function renderFigureTable(
  title: string,
  columns: Column[],
  rows: MarkupValue[][],
): Markup[] {
  const headings = columns.map(
    ([heading, kind]) => markup`<th class="${kind}">${heading}</th>`,
  );
  const renderCell = (cell: MarkupValue, index: number): Markup => {
    const [, kind] = columns[index];
    return markup`<td class="${kind}">${cell}</td>`;
  };
  return renderTableBlocks(
    title,
    rows.map((cells) => markup`<tr>${cells.map(renderCell)}</tr>`),
    (blockRows) =>
      markup`<table class="figures"><thead><tr>${headings}</tr></thead><tbody>${blockRows}</tbody></table>`,
  );
}

/** Renders each entry's sentences beside its heading. `title` stays on the page of the first entry. */
export function renderEntries(title: MarkupValue, entries: Entry[]): Markup[] {
  return entries.map(
    ({ heading, lines }, index) => markup`<div class="block">
      ${index === 0 && title}
      <table class="entries"><tr>
        <th>${heading}</th>
        <td>${lines.map((line) => markup`<div>${line}</div>`)}</td>
      </tr></table>
    </div>`,
  );
}
