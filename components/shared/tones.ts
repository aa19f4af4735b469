import type { ColorName } from "@/constants/theme";

export type Tone = "neutral" | "good" | "caution" | "danger";

/** A foreground colour and the class of the background it is legible on. */
export const TONE_STYLES: Record<
  Tone,
  { color: ColorName; washClass: string }
> = {
  neutral: { color: "muted", washClass: "bg-inset" },
  good: { color: "good", washClass: "bg-good-wash" },
  caution: { color: "caution", washClass: "bg-caution-wash" },
  danger: { color: "danger", washClass: "bg-danger-wash" },
};
