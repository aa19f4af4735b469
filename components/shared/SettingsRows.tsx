import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children, type ReactNode } from "react";
import { Pressable, Switch, View } from "react-native";

import { AppText } from "@/components/shared/AppText";
import { Card } from "@/components/shared/Card";
import { Icon, IconCircle } from "@/components/shared/Icon";
import { useThemeColors } from "@/hooks/useThemeColors";

const ROW_CLASS = "min-h-16 flex-row items-center gap-2.5 py-2.5";

interface RowLabelProps {
  icon: LucideIcon;
  label: string;
  description?: string;
  isDestructive?: boolean;
}

function RowLabel({
  icon,
  label,
  description,
  isDestructive,
}: RowLabelProps): ReactNode {
  return (
    <>
      <IconCircle icon={icon} tone={isDestructive ? "danger" : "good"} />
      <View className="flex-1">
        <AppText weight="semibold" color={isDestructive ? "danger" : "ink"}>
          {label}
        </AppText>
        {!!description && (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        )}
      </View>
    </>
  );
}

/** One card whose rows are separated by hairlines. */
export function SettingsGroup({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return (
    <Card className="px-3.5">
      {Children.map(
        children,
        (row, index) =>
          row && (
            <View className={`border-divider ${index > 0 ? "border-t" : ""}`}>
              {row}
            </View>
          ),
      )}
    </Card>
  );
}

interface SettingsRowProps extends RowLabelProps {
  valueText?: string;
  onPress(): void;
}

export function SettingsRow({
  valueText,
  onPress,
  ...labelProps
}: SettingsRowProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASS} active:opacity-70`}
    >
      <RowLabel {...labelProps} />
      {!!valueText && <AppText color="muted">{valueText}</AppText>}
      {!labelProps.isDestructive && (
        <Icon icon={ChevronRight} color="muted" size={18} />
      )}
    </Pressable>
  );
}

interface SwitchRowProps extends RowLabelProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({
  isOn,
  onChange,
  ...labelProps
}: SwitchRowProps): ReactNode {
  const colors = useThemeColors();
  return (
    <View className={ROW_CLASS}>
      {/* Only enlarges the touch target. Screen readers and keyboards use the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!isOn)}
        className="flex-1 flex-row items-center gap-2.5 self-stretch active:opacity-70"
      >
        <RowLabel {...labelProps} />
      </Pressable>
      <Switch
        // iOS aligns a switch to the top of its row by default.
        className="self-center"
        // Unlike View, Switch does not translate aria-label for the native view.
        accessibilityLabel={labelProps.label}
        value={isOn}
        onValueChange={onChange}
        thumbColor={colors.onBand}
        trackColor={{ false: colors.outline, true: colors.good }}
      />
    </View>
  );
}
