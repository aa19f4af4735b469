import type { ReportContent } from "@/types/report.types";
import { renderLocationSection } from "@/utils/report/pdf/locationSection";
import { type Markup, markup } from "@/utils/report/pdf/markup";
import { renderMethodAndSignature } from "@/utils/report/pdf/method";
import { renderProvenance } from "@/utils/report/pdf/provenance";
import { renderStyles } from "@/utils/report/pdf/styles";
import { renderSummaryPage } from "@/utils/report/pdf/summaryPage";

/**
 * Returns the HTML to print. It is self-contained, and its content security policy forbids scripts and requests.
 * Awaits `yieldToEventLoop` between the costly steps, so that the screen stays responsive.
 */
export async function renderDocument(
  content: ReportContent,
  yieldToEventLoop: () => Promise<void>,
): Promise<string> {
  const locationSections: Markup[] = [];
  for (const section of content.sections)
    locationSections.push(
      await renderLocationSection(section, content, yieldToEventLoop),
    );
  await yieldToEventLoop();
  return markup`<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
    <title>${content.title}</title>
    ${renderStyles(content)}
  </head>
  <body>
    ${renderSummaryPage(content)}
    ${locationSections}
    ${renderProvenance(content)}
    ${renderMethodAndSignature(content)}
  </body>
</html>`.html;
}
