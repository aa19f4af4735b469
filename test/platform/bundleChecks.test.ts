import { findBundleErrors } from "@/scripts/bundleChecks";

test("accepts a bundle of exactly 6 MB", () => {
  expect(findBundleErrors(6_000_000, ["/index.ts"])).toEqual([]);
});

test("rejects a bundle above 6 MB", () => {
  expect(findBundleErrors(6_000_001, ["/index.ts"])).toEqual([
    "Bundle size 6000001 exceeds 6000000 bytes",
  ]);
});

test.each(["/dev/a.ts", "/test/a.ts", "/bench/a.ts", "/dev\\a.ts"])(
  "rejects the unshipped module %s",
  (sourcePath) => {
    expect(findBundleErrors(1, ["/index.ts", sourcePath])).toEqual([
      expect.stringContaining("unshipped module"),
    ]);
  },
);

test("accepts a library's own dev directory", () => {
  expect(
    findBundleErrors(1, ["/index.ts", "/node_modules/a/dev/b.js"]),
  ).toEqual([]);
});

test("rejects a source map without the entry", () => {
  expect(findBundleErrors(1, ["/home/project/index.ts"])).toEqual([
    expect.stringContaining("does not list the entry"),
  ]);
});
