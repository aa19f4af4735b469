import {
  dewPoint,
  equilibriumMoisture,
  getQuantityValue,
} from "@/utils/woodMoisture";

describe("equilibriumMoisture", () => {
  it.each([
    [30, 6.2],
    [50, 9.2],
    [80, 16],
  ])("at 21.1 °C and %d %% RH is %d %%", (rh, expected) => {
    expect(equilibriumMoisture(21.1, rh)).toBeCloseTo(expected, 1);
  });

  it("is lower in warmer air at the same RH", () => {
    expect(equilibriumMoisture(30, 50)).toBeLessThan(
      equilibriumMoisture(15, 50),
    );
  });
});

describe("dewPoint", () => {
  it.each([
    [25, 27.529, 5],
    [50, 25.663, 25],
    [50, 7.065, 5],
    [21, 50, 10.2],
    [15, 73, 10.2],
    [15, 85, 12.5],
  ])("at %d °C and %d %% RH is within 0.1 of %d °C", (tempC, rh, expected) => {
    expect(Math.abs(dewPoint(tempC, rh) - expected)).toBeLessThan(0.1);
  });

  it("equals the temperature at 100 % RH", () => {
    expect(dewPoint(18.5, 100)).toBeCloseTo(18.5, 9);
  });
});

describe("getQuantityValue", () => {
  it("rounds a derived value to hundredths", () => {
    expect(getQuantityValue({ tempC: 25, rh: 27.529 }, "dewPointC")).toBe(4.97);
  });

  it("has no dew point at 0 % RH", () => {
    expect(getQuantityValue({ tempC: 21, rh: 0 }, "dewPointC")).toBeNull();
  });

  it.each([
    { tempC: null, rh: 50 },
    { tempC: 21, rh: null },
    { tempC: -243.12, rh: 50 },
    { tempC: 163.83, rh: 50 },
  ])("derives nothing from tempC $tempC and rh $rh", (measurement) => {
    expect(getQuantityValue(measurement, "woodMoisture")).toBeNull();
    expect(getQuantityValue(measurement, "dewPointC")).toBeNull();
  });
});
