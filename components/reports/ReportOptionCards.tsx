import ChartLine from "lucide-react-native/icons/chart-line";
import type { ReactNode } from "react";

import { AppText } from "@/components/shared/AppText";
import { Card } from "@/components/shared/Card";
import { ChoiceField } from "@/components/shared/ChoiceField";
import { SwitchRow } from "@/components/shared/SettingsRows";
import { TextField } from "@/components/shared/TextField";
import { TEMP_UNIT_OPTIONS } from "@/constants/quantities";
import type { ReportFormState } from "@/hooks/useReportForm";
import { validateTextField } from "@/utils/textFields";

interface OptionCardProps {
  form: ReportFormState;
}

export function ReportTextCard({
  form: { options, changeText },
  defaultTitle,
}: OptionCardProps & { defaultTitle: string }): ReactNode {
  return (
    <Card>
      <TextField
        label="Title"
        placeholder={defaultTitle}
        errorMessage={validateTextField("reportTitle", options.title)}
        value={options.title}
        onChangeText={(title) => changeText({ title })}
      />
      <TextField
        label="Client"
        autoCapitalize="words"
        errorMessage={validateTextField("reportClient", options.client)}
        value={options.client}
        onChangeText={(client) => changeText({ client })}
      />
      <TextField
        label="Notes"
        helpText="Optional. Printed after the summary."
        multiline
        errorMessage={validateTextField("reportNotes", options.notes)}
        value={options.notes}
        onChangeText={(notes) => changeText({ notes })}
      />
    </Card>
  );
}

export function ReportFormatCard({
  form: { options, changeFormat },
}: OptionCardProps): ReactNode {
  return (
    <Card className="px-3.5 pb-2.5">
      <SwitchRow
        icon={ChartLine}
        label="Include graphs"
        isOn={options.includesGraphs}
        onChange={(includesGraphs) => changeFormat({ includesGraphs })}
      />
      <ChoiceField
        label="Units"
        options={TEMP_UNIT_OPTIONS}
        selectedValue={options.tempUnit}
        onSelect={(tempUnit) => changeFormat({ tempUnit })}
      />
    </Card>
  );
}

export function ReportAuthorCard({
  form: { options, changeAuthor },
}: OptionCardProps): ReactNode {
  const { author } = options;
  return (
    <Card>
      <AppText role="heading" variant="label" color="muted">
        Prepared by
      </AppText>
      <TextField
        label="Your name"
        autoCapitalize="words"
        autoComplete="name"
        errorMessage={validateTextField("authorName", author.name)}
        value={author.name}
        onChangeText={(name) => changeAuthor({ name })}
      />
      <TextField
        label="Company"
        autoCapitalize="words"
        errorMessage={validateTextField("authorCompany", author.company)}
        value={author.company}
        onChangeText={(company) => changeAuthor({ company })}
      />
      <TextField
        label="Contact"
        helpText="Phone or email. Your details are kept for next time."
        autoCapitalize="none"
        autoCorrect={false}
        errorMessage={validateTextField("authorContact", author.contact)}
        value={author.contact}
        onChangeText={(contact) => changeAuthor({ contact })}
      />
    </Card>
  );
}
