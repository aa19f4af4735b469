import type { ReactNode } from "react";

import { ReportEstimate } from "@/components/reports/ReportEstimate";
import {
  ReportAuthorCard,
  ReportFormatCard,
  ReportTextCard,
} from "@/components/reports/ReportOptionCards";
import {
  LocationsField,
  LoggerFields,
  type SelectionProps,
} from "@/components/reports/SelectionFields";
import { Card } from "@/components/shared/Card";
import { ScrollBody } from "@/components/shared/Screen";
import type { ReportFormState } from "@/hooks/useReportForm";
import { createDefaultTitle } from "@/utils/report/reportNames";

interface ReportFormProps extends SelectionProps {
  form: ReportFormState;
}

export function ReportForm({
  form,
  ...selectionProps
}: ReportFormProps): ReactNode {
  const { sections } = selectionProps.view.source;
  const hasSections = sections.length > 0;
  return (
    <ScrollBody>
      <Card testID="report-selection">
        <LocationsField {...selectionProps} />
        <LoggerFields {...selectionProps} />
        {hasSections && <ReportEstimate {...selectionProps} />}
      </Card>
      {hasSections && (
        <ReportTextCard
          form={form}
          defaultTitle={createDefaultTitle(sections)}
        />
      )}
      <ReportFormatCard form={form} />
      <ReportAuthorCard form={form} />
    </ScrollBody>
  );
}
