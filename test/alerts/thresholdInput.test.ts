import { THRESHOLD_PRESETS } from "@/constants/thresholds";
import type { Threshold } from "@/types/alert.types";
import {
  acceptsPreset,
  createThresholdFields,
} from "@/utils/alerts/thresholdForm";
import { formatLimitInput, parseLimit } from "@/utils/alerts/thresholdRules";
import { fromHundredths, toHundredths } from "@/utils/units";

const RH_THRESHOLD: Threshold = {
  channel: "floor",
  metric: "rh",
  min: null,
  max: null,
  enabled: true,
};
const TEMPERATURE_THRESHOLD: Threshold = { ...RH_THRESHOLD, metric: "tempC" };

test.each([
  ["", null],
  ["  ", null],
  ["0", 0],
  ["60,5", 60.5],
  [" 60 ", 60],
  ["60.", 60],
  [",5", 0.5],
  ["+5", 5],
  ["−5", -5],
  ["– 5", -5],
  ["-0", 0],
])("%j parses to %p", (text, expectedLimit) => {
  expect(parseLimit(text, "tempC", "C")).toBe(expectedLimit);
});

test.each(["6x", "-", ".", "1e1", "0x10", "6 0", "1,000.5", "Infinity"])(
  "%j gives an error that names the field",
  (text) => {
    const { errors } = createThresholdFields(
      RH_THRESHOLD,
      { max: text },
      null,
      "C",
    );
    expect(errors).toEqual({ max: "Floor RH max must be a number." });
  },
);

test("every 0.1 °F from -40 to 185 is unchanged after storage as hundredths of °C", () => {
  const typedTexts = Array.from({ length: 2_251 }, (_, index) =>
    String((index - 400) / 10),
  );
  const reopenedTexts = typedTexts.map((text) => {
    const storedHundredths = toHundredths(parseLimit(text, "tempC", "F")!);
    return formatLimitInput(fromHundredths(storedHundredths), "tempC", "F");
  });
  expect(reopenedTexts).toEqual(typedTexts);
});

test("the ends of the temperature range are accepted", () => {
  const { errors } = createThresholdFields(
    TEMPERATURE_THRESHOLD,
    { min: "-40", max: "185" },
    null,
    "F",
  );
  expect(errors).toEqual({});
});

test("185.1 °F is refused in the chosen unit", () => {
  const { errors } = createThresholdFields(
    TEMPERATURE_THRESHOLD,
    { max: "185.1" },
    null,
    "F",
  );
  expect(errors).toEqual({
    max: "Floor temperature max must be from -40 °F to 185 °F.",
  });
});

test.each(["-0.1", "100.1", "9".repeat(400)])(
  "an RH limit outside 0–100 is refused (case %#)",
  (text) => {
    const { errors } = createThresholdFields(
      RH_THRESHOLD,
      { min: text },
      null,
      "F",
    );
    expect(errors).toEqual({ min: "Floor RH min must be from 0 % to 100 %." });
  },
);

test("a min that equals the max is refused", () => {
  const { errors } = createThresholdFields(
    RH_THRESHOLD,
    { min: "50", max: "50" },
    null,
    "C",
  );
  expect(errors).toEqual({ min: "Floor RH min must be below RH max." });
});

describe("with limits that were typed in °F and are shown in °C", () => {
  const storedThreshold = { ...TEMPERATURE_THRESHOLD, min: 15.56, max: 26.67 };

  test("an untouched form has no change", () => {
    expect(
      createThresholdFields(storedThreshold, undefined, null, "C"),
    ).toMatchObject({
      texts: { min: "15.6", max: "26.7" },
      change: null,
    });
  });

  test("only the edited field is written back", () => {
    const { change } = createThresholdFields(
      storedThreshold,
      { max: "28" },
      null,
      "C",
    );
    expect(change).toEqual({ channel: "floor", metric: "tempC", max: 28 });
  });

  test("retyping the displayed value is not a change", () => {
    const { change } = createThresholdFields(
      storedThreshold,
      { max: "26,70" },
      null,
      "C",
    );
    expect(change).toBeNull();
  });

  test("an emptied field clears its limit", () => {
    const { change } = createThresholdFields(
      storedThreshold,
      { min: "" },
      null,
      "C",
    );
    expect(change).toEqual({ channel: "floor", metric: "tempC", min: null });
  });
});

describe("the 60–80 °F preset", () => {
  const presetLimits = THRESHOLD_PRESETS[0].limits.tempC;

  test("fills 60 and 80 in °F", () => {
    const { texts } = createThresholdFields(
      TEMPERATURE_THRESHOLD,
      presetLimits,
      null,
      "F",
    );
    expect(texts).toEqual({ min: "60", max: "80" });
  });

  test("saves its exact limits when applied in °C", () => {
    const { change } = createThresholdFields(
      TEMPERATURE_THRESHOLD,
      presetLimits,
      null,
      "C",
    );
    expect(change).toMatchObject({ min: 15.56, max: 26.67 });
  });
});

test.each([
  { channel: "floor", channelLabel: null, isAccepted: true },
  { channel: "subfloor", channelLabel: null, isAccepted: false },
  { channel: "ambient", channelLabel: "subfloor", isAccepted: false },
] as const)(
  "channel $channel labelled $channelLabel accepts a preset: $isAccepted",
  ({ channel, channelLabel, isAccepted }) => {
    const fields = createThresholdFields(
      { ...RH_THRESHOLD, channel },
      undefined,
      channelLabel,
      "C",
    );
    expect(acceptsPreset(fields)).toBe(isAccepted);
  },
);
