import {
  findAnchorIndex,
  findFirstUnsavedIndex,
} from "@/services/bluetooth/drivers/shared/overlap";

/** One record per character, 100 s apart. */
function createRecords(keys: string, firstTime: number) {
  return [...keys].map((key, index) => ({
    key,
    time: firstTime + index * 100,
  }));
}

function createAnchor(keys: string, time: number) {
  return { keys: [...keys], time, intervalSeconds: 100 };
}

describe("findAnchorIndex", () => {
  test("finds the last saved record although its computed time has moved", () => {
    expect(
      findAnchorIndex(createRecords("xabcy", 3), createAnchor("abc", 300)),
    ).toBe(3);
  });

  test("takes the nearest in time of several matches", () => {
    expect(
      findAnchorIndex(
        createRecords("aaaaaaa", 0),
        createAnchor("aaa", 410),
        500,
      ),
    ).toBe(4);
  });

  test("finds an anchor whose older records were overwritten", () => {
    expect(
      findAnchorIndex(createRecords("cxy", 300), createAnchor("abc", 300)),
    ).toBe(0);
  });

  test("accepts a distinctive match at any time", () => {
    expect(
      findAnchorIndex(
        createRecords("abcdx", 90_000),
        createAnchor("abcd", 300),
      ),
    ).toBe(3);
  });

  test.each([
    [150, 2],
    [149, null],
  ])(
    "with %i s of drift, an indistinct match 200 s away yields %s",
    (maxDriftSeconds, expected) => {
      expect(
        findAnchorIndex(
          createRecords("abbx", 300),
          createAnchor("abb", 300),
          maxDriftSeconds,
        ),
      ).toBe(expected);
    },
  );

  test("does not take a new log's first record for the anchor", () => {
    expect(
      findAnchorIndex(createRecords("cxy", 400), createAnchor("abc", 300), 500),
    ).toBeNull();
  });
});

describe("findFirstUnsavedIndex", () => {
  test("a log without the anchor's keys is entirely new, whatever its times", () => {
    expect(
      findFirstUnsavedIndex(
        createRecords("wxyz", 100),
        createAnchor("abc", 300),
      ),
    ).toBe(0);
  });

  test("when the keys match at an implausible time, the later records are new", () => {
    expect(
      findFirstUnsavedIndex(
        createRecords("abwxyz", 0),
        createAnchor("ab", 300),
      ),
    ).toBe(4);
  });
});
