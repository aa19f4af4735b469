import {
  formatCount,
  formatDifference,
  formatLimit,
  formatNumber,
  formatValue,
} from "@/utils/valueFormat";

test.each([
  [-0.04, "0.0"],
  [20.15, "20.2"],
  [-5, "-5.0"],
  [null, "—"],
])("%p °C is written as %p", (tempC, expected) => {
  expect(formatNumber(tempC, "tempC", "C")).toBe(expected);
});

test("a temperature converts to °F", () => {
  expect(formatValue(20, "tempC", "F")).toBe("68.0 °F");
});

test("RH ignores the temperature unit", () => {
  expect(formatValue(45, "rh", "F")).toBe("45.0 %");
});

test("a difference of 2 °C is 3.6 °F", () => {
  expect(formatDifference(2, "tempC", "F")).toBe("3.6 °F");
});

test("a whole limit has no decimal", () => {
  expect(formatLimit(26.67, "tempC", "F")).toBe("80 °F");
});

test("a count has a thousands separator and a plural", () => {
  expect(formatCount(1000, "new reading")).toBe("1,000 new readings");
});
