// Derives the thresholds form from the stored thresholds and what the user has typed over them.
import { BOUNDS } from "@/constants/thresholds";
import type { Bound, Threshold, ThresholdChange } from "@/types/alert.types";
import type { TempUnit } from "@/types/preferences.types";
import type { Channel } from "@/types/reading.types";
import {
  formatLimitInput,
  parseLimit,
  validateLimits,
} from "@/utils/alerts/thresholdRules";

/** Typed text, or an exact limit in °C or % that was stored or came from a preset. */
type LimitInput = string | number | null;

/** The fields of one threshold that the user has touched. */
export interface ThresholdEdit extends Partial<Record<Bound, LimitInput>> {
  enabled?: boolean;
}

export interface ThresholdFields extends Pick<
  Threshold,
  "channel" | "metric" | "enabled"
> {
  /** The channel that the user sees: the channel label, if the logger has one. */
  displayChannel: Channel;
  texts: Record<Bound, string>;
  errors: Partial<Record<Bound, string>>;
  /** Null when nothing differs from the stored threshold. */
  change: ThresholdChange | null;
}

function resolveLimitInput(
  threshold: Threshold,
  bound: Bound,
  input: LimitInput,
  tempUnit: TempUnit,
): { text: string; limit: number | null } {
  const { metric, [bound]: storedLimit } = threshold;
  if (typeof input !== "string")
    return { text: formatLimitInput(input, metric, tempUnit), limit: input };
  const typedLimit = parseLimit(input, metric, tempUnit);
  // A stored 26.67 °C shows as 26.7, so typing 26.7 again must not count as an edit.
  const displayedLimit = parseLimit(
    formatLimitInput(storedLimit, metric, tempUnit),
    metric,
    tempUnit,
  );
  return {
    text: input,
    limit: typedLimit === displayedLimit ? storedLimit : typedLimit,
  };
}

function createChange(
  stored: Threshold,
  edited: Threshold,
): ThresholdChange | null {
  const changedFields: Partial<Threshold> = {};
  for (const bound of BOUNDS) {
    if (edited[bound] !== stored[bound]) changedFields[bound] = edited[bound];
  }
  if (edited.enabled !== stored.enabled) changedFields.enabled = edited.enabled;
  if (Object.keys(changedFields).length === 0) return null;
  return { channel: stored.channel, metric: stored.metric, ...changedFields };
}

export function createThresholdFields(
  threshold: Threshold,
  edit: ThresholdEdit | undefined,
  channelLabel: Channel | null,
  tempUnit: TempUnit,
): ThresholdFields {
  const { channel, metric, enabled, ...inputs } = { ...threshold, ...edit };
  const min = resolveLimitInput(threshold, "min", inputs.min, tempUnit);
  const max = resolveLimitInput(threshold, "max", inputs.max, tempUnit);
  const editedThreshold = {
    channel,
    metric,
    enabled,
    min: min.limit,
    max: max.limit,
  };
  const displayChannel = channelLabel ?? channel;
  return {
    channel,
    displayChannel,
    metric,
    enabled,
    texts: { min: min.text, max: max.text },
    errors: validateLimits(
      { ...editedThreshold, channel: displayChannel },
      tempUnit,
    ),
    change: createChange(threshold, editedThreshold),
  };
}

/** The presets describe room air, which a subfloor does not follow. */
export function acceptsPreset({
  displayChannel,
}: Pick<ThresholdFields, "displayChannel">): boolean {
  return displayChannel !== "subfloor";
}
