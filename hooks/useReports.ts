import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { findReport, listReports } from "@/database/reports/reports";
import { type Command, useCommand } from "@/hooks/useCommand";
import { useStoredQuery } from "@/hooks/useStoredQuery";
import type { Report } from "@/types/report.types";

type ReportAction = "preview" | "email" | "sharePdf" | "shareCsv";

interface ReportActions extends Command<ReportAction> {
  /** Whether the last Email opened the share sheet instead of the mail composer. */
  isMailUnavailable: boolean;
}

export function useReports(): UseQueryResult<Report[]> {
  return useStoredQuery(["reports"], listReports);
}

export function useReport(reportId: string): UseQueryResult<Report | null> {
  return useStoredQuery(["report", reportId], (db) => findReport(db, reportId));
}

/** One command for all four actions, because the system presents one of their screens at a time. */
export function useReportActions(report: Report): ReportActions {
  const { reports, printer, shareSheet } = useServices();
  const [isMailUnavailable, setIsMailUnavailable] = useState(false);
  const handlers: Record<ReportAction, () => Promise<void>> = {
    preview: () => printer.previewPdf(report.pdfPath),
    email: async () =>
      setIsMailUnavailable(
        (await reports.emailReport(report)) === "shareSheet",
      ),
    sharePdf: () => shareSheet.shareFile(report.pdfPath, "pdf"),
    shareCsv: () => shareSheet.shareFile(report.csvPath, "csv"),
  };
  const command = useCommand((action: ReportAction) => handlers[action]());
  return { ...command, isMailUnavailable };
}
