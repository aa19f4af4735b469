// Design tokens for Tailwind, SVG and the PDF. No colour literal stands in any other source file.

export const LIGHT_COLORS = {
  band: "#12302B",
  bandButton: "#2A4540",
  onBand: "#FFFFFF",
  onBandMuted: "#B4C4BF",
  bandMark: "#F2A65A",
  onBandMark: "#1C1A17",
  canvas: "#F6F5F1",
  surface: "#FFFFFF",
  inset: "#F3F2EE",
  divider: "#E4E1DA",
  outline: "#86827A",
  ink: "#1C1A17",
  muted: "#5F5B54",
  action: "#12302B",
  onAction: "#FFFFFF",
  accent: "#9A4E0B",
  onAccent: "#FFFFFF",
  good: "#17695E",
  goodWash: "#E4F2EE",
  caution: "#7A5600",
  cautionWash: "#FBF0D2",
  danger: "#B3261E",
  dangerWash: "#FCEBE9",
  ambient: "#1F6FB2",
  floor: "#A65A0F",
  subfloor: "#6B4FA3",
} as const;

export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorName, string>;

export const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  canvas: "#0D1412",
  surface: "#18211F",
  inset: "#212C29",
  divider: "#2E3A37",
  outline: "#7C8985",
  ink: "#F1F0EB",
  muted: "#AAB4B0",
  action: "#F2A65A",
  onAction: "#1C1A17",
  accent: "#F2A65A",
  onAccent: "#1C1A17",
  good: "#7FD1C0",
  goodWash: "#15352F",
  caution: "#EBC55F",
  cautionWash: "#382E10",
  danger: "#FFA79E",
  dangerWash: "#44201C",
  ambient: "#7DB8EE",
  floor: "#F2A65A",
  subfloor: "#BBA5EB",
};

export const TYPE_SCALE = {
  label: { fontSize: 12, lineHeight: 16 },
  caption: { fontSize: 13, lineHeight: 18 },
  body: { fontSize: 15, lineHeight: 21 },
  heading: { fontSize: 17, lineHeight: 22 },
  title: { fontSize: 20, lineHeight: 25 },
  value: { fontSize: 26, lineHeight: 30 },
  live: { fontSize: 44, lineHeight: 52 },
} as const;

/** The largest system font scale that compact layouts hold. Above it they stack, or their text stops growing. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

// Android selects a bundled font's weight by family name, not by fontWeight.
export const FONT_FAMILIES = {
  regular: "Inter_400Regular",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

export const RADII = { card: 12, control: 8 } as const;

export const SHADOWS = {
  card: "0 1px 3px rgba(28, 26, 23, 0.08)",
  floating: "0 4px 12px rgba(28, 26, 23, 0.25)",
} as const;

export const MOTION_DURATION_MS = 260;
export const MOTION_BEZIER = [0.4, 0, 0.2, 1] as const;
