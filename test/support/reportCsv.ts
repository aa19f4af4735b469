import { parse } from "csv-parse/sync";

/** Returns one object for each row, keyed by the column headings. */
export function parseReportCsv(bytes: Uint8Array) {
  return parse<Record<string, string>>(Buffer.from(bytes), {
    bom: true,
    columns: true,
  });
}
