import type { ReactNode } from "react";

import { ThresholdsSection } from "@/components/alerts/ThresholdsSection";
import { ApplyBar } from "@/components/loggers/ApplyBar";
import { ForgetLoggerRow } from "@/components/loggers/ForgetLoggerRow";
import { LoggerActions } from "@/components/loggers/LoggerActions";
import { LoggerSettingsCard } from "@/components/loggers/LoggerSettingsCard";
import { LoggerStatusCard } from "@/components/loggers/LoggerStatusCard";
import { PlacementHistory } from "@/components/loggers/PlacementHistory";
import { RadioBanner } from "@/components/loggers/RadioBanner";
import { ScrollBody } from "@/components/shared/Screen";
import { UnsavedChangesGuard } from "@/components/shared/UnsavedChangesGuard";
import type { LoggerDetail } from "@/database/loggers/loggerDetail";
import { useLoggerForm } from "@/hooks/useLoggerForm";
import { useLoggerLinks } from "@/hooks/useLoggerLinks";

interface LoggerSetupFormProps {
  detail: LoggerDetail;
  /** The location from which the logger was scanned, which is preselected. */
  scanLocationId: string | undefined;
  isExiting: boolean;
  /** Fires on Done and after the logger is forgotten. */
  onExit(): void;
}

export function LoggerSetupForm({
  detail,
  scanLocationId,
  isExiting,
  onExit,
}: LoggerSetupFormProps): ReactNode {
  const { logger, placements } = detail;
  const form = useLoggerForm(detail, scanLocationId);
  useLoggerLinks([logger.id]);
  return (
    <>
      <ScrollBody>
        <RadioBanner loggers={[logger]} />
        <LoggerStatusCard logger={logger} />
        <LoggerSettingsCard detail={detail} form={form} />
        <LoggerActions logger={logger} />
        <ThresholdsSection form={form.thresholdsForm} />
        <PlacementHistory placements={placements} />
        <ForgetLoggerRow detail={detail} onForgotten={onExit} />
      </ScrollBody>
      <ApplyBar detail={detail} form={form} onDone={onExit} />
      <UnsavedChangesGuard hasChanges={form.hasChanges && !isExiting} />
    </>
  );
}
