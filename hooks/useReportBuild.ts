import { useServices } from "@/contexts/ServicesContext";
import {
  type CancellableCommand,
  useCancellableCommand,
} from "@/hooks/useCancellableCommand";
import type { ReportFormState } from "@/hooks/useReportForm";
import type { ReportSelection } from "@/types/report.types";

export function useReportBuild(
  form: ReportFormState,
  onBuilt: (reportId: string) => void,
): CancellableCommand<ReportSelection> {
  const { reports, device } = useServices();
  return useCancellableCommand(async (job, selection: ReportSelection) => {
    const report = await reports.buildReport(
      { ...selection, ...form.options },
      job,
    );
    form.markSaved();
    device.playHaptic("success");
    onBuilt(report.id);
  });
}
