// expo-file-system's JavaScript runs over the in-memory native mock that the library ships.
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { composeAsync } from "expo-mail-composer";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { filePicker } from "@/services/platform/filePicker";
import { fileStore, getDocumentFile } from "@/services/platform/fileStore";
import { mailer } from "@/services/platform/mailer";
import { printer } from "@/services/platform/printer";
import { shareSheet } from "@/services/platform/shareSheet";

jest.mock("expo-document-picker");
jest.mock("expo-mail-composer");
jest.mock("expo-print");
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

afterEach(() => {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()])
    entry.delete();
});

async function writeFile(path, ...chunks) {
  const writer = await fileStore.openWriter(path);
  for (const chunk of chunks) await writer.write(Uint8Array.from(chunk));
  await writer.close();
}

function createCacheFile(path, content = "content") {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

describe("fileStore", () => {
  test("reads a byte range across written chunks", async () => {
    await writeFile("reports/1/a.csv", [1, 2], [3, 4]);

    const reader = await fileStore.openReader("reports/1/a.csv");

    expect([...(await reader.read(1, 2))]).toEqual([2, 3]);
  });

  test("truncates an existing file", async () => {
    await writeFile("a.csv", [1, 2, 3]);

    await writeFile("a.csv", [9]);

    expect((await fileStore.openReader("a.csv")).sizeBytes).toBe(1);
  });

  test("lists a name with URI characters as it was written", async () => {
    await writeFile("reports/Küche #2 50%.csv", [1]);

    expect(await fileStore.listDirectory("reports")).toEqual([
      "Küche #2 50%.csv",
    ]);
  });

  test("lists a missing directory as empty", async () => {
    expect(await fileStore.listDirectory("reports")).toEqual([]);
  });

  test.each([
    ["file", "reports/a b.csv", ["tree"]],
    ["directory tree", "reports/tree", ["a b.csv"]],
    ["missing path", "reports/missing", ["a b.csv", "tree"]],
  ])("removes a %s", async (_kind, path, expectedNames) => {
    await writeFile("reports/a b.csv", [1]);
    await writeFile("reports/tree/c.csv", [1]);

    await fileStore.remove(path);

    expect(await fileStore.listDirectory("reports")).toEqual(expectedNames);
  });

  test("clears only the print and picker caches", async () => {
    for (const path of ["Print/a.pdf", "DocumentPicker/b", "font.ttf"])
      createCacheFile(path);

    await fileStore.clearCache();

    expect(Paths.cache.list().map(({ name }) => name)).toEqual(["font.ttf"]);
  });
});

describe("filePicker", () => {
  test("resolves to null on cancel", async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await filePicker.pickFile()).toBeNull();
  });

  test("deletes the cached copy when the reader closes", async () => {
    const cachedCopy = createCacheFile("DocumentPicker/a");
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: cachedCopy.uri }],
    });
    const reader = await filePicker.pickFile();

    await reader.close();

    expect(cachedCopy.exists).toBe(false);
  });
});

describe("printer", () => {
  beforeEach(() => {
    printToFileAsync.mockImplementation(async () => ({
      uri: createCacheFile("Print/a.pdf", "%PDF").uri,
    }));
  });

  test("moves the PDF from the cache into a new directory", async () => {
    await printer.printToPdf("<p>", "a4", "reports/1/a.pdf");

    expect(getDocumentFile("reports/1/a.pdf").textSync()).toBe("%PDF");
    expect(new File(Paths.cache, "Print/a.pdf").exists).toBe(false);
  });

  test("applies the margin through exactly one of the option and CSS", async () => {
    await printer.printToPdf("<p>", "letter", "a.pdf");

    const [{ html, margins }] = printToFileAsync.mock.lastCall;
    expect([margins?.top, html.match(/margin: (\d+)pt/)[1]]).toEqual(
      Platform.select({ ios: [36, "0"], android: [undefined, "36"] }),
    );
  });

  test("treats a closed preview as success", async () => {
    printAsync.mockRejectedValue(
      Object.assign(new Error("Printing did not complete"), {
        code: "ERR_PRINT_INCOMPLETE",
      }),
    );

    await expect(printer.previewPdf("a.pdf")).resolves.toBeUndefined();
  });

  test("rejects when the preview cannot open", async () => {
    printAsync.mockRejectedValue(new Error("Invalid URL"));

    await expect(printer.previewPdf("a.pdf")).rejects.toThrow("Invalid URL");
  });
});

test("mailer attaches percent-encoded file URIs", async () => {
  await mailer.composeMail({
    subject: "S",
    body: "B",
    attachmentPaths: ["Küche #2.pdf"],
  });

  expect(composeAsync).toHaveBeenCalledWith({
    subject: "S",
    body: "B",
    attachments: [`${Paths.document.uri}K%C3%BCche%20%232.pdf`],
  });
});

test("shareSheet passes the file URI and its MIME type", async () => {
  await shareSheet.shareFile("a.csv", "csv");

  expect(shareAsync).toHaveBeenCalledWith(`${Paths.document.uri}a.csv`, {
    mimeType: "text/csv",
  });
});
