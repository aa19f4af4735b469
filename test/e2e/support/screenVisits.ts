import type { AppDriver } from "@/test/e2e/support/AppDriver";
import type { RouteParams } from "@/types/routes.types";

/** Presses each of `buttonNames`, then waits for `loadedText`. */
function createVisit(
  buttonNames: (string | RegExp)[],
  loadedText: string | RegExp,
) {
  return async (app: AppDriver) => {
    for (const name of buttonNames) await app.getButton(name).first().click();
    await app.getText(loadedText).first().waitFor();
  };
}

/** Opens each route from Locations, given the data of openLocationWithHistory. The order matters: Reports lists the report built before it, and Download does not let Back leave. */
export const SCREEN_VISITS = {
  Locations: createVisit([], "2 loggers"),
  LocationDetail: createVisit([/^Kitchen/], "Acclimation"),
  LocationForm: createVisit([/^Kitchen/, "Edit location"], "Delete location"),
  Scan: createVisit([/^Kitchen/, "Add logger"], "RuuviTag"),
  LoggerDetail: createVisit([/^Kitchen/, /^Pantry/], "Forget logger"),
  Live: createVisit([/^Kitchen/, /^Sink/, "Live"], "Last read"),
  Graph: createVisit([/^Kitchen/, "Graph"], "62.0 % ↑"),
  List: createVisit([/^Kitchen/, "List"], "62.0 % ↑"),
  ReportBuilder: createVisit([/^Kitchen/, "Report"], "Prepared by"),
  ReportDetail: createVisit(
    [/^Kitchen/, "Report", "Build report"],
    "Share PDF",
  ),
  Reports: createVisit(["Reports"], /readings · built/),
  Alerts: createVisit([/^Alerts/], "Peak"),
  Settings: createVisit(["Settings"], "Delete all data"),
  Restore: createVisit(["Settings", /^Restore/], "Choose a file"),
  Download: createVisit([/^Kitchen/, "Download all"], "FL-204817"),
} satisfies Record<keyof RouteParams, unknown>;

export const SHEET_VISITS = {
  picker: createVisit(["Settings", /^Temperature unit/], "Fahrenheit"),
  confirmation: createVisit(
    [/^Kitchen/, "Edit location", "Delete location"],
    "Keep its loggers",
  ),
  async calendar(app: AppDriver) {
    await SCREEN_VISITS.ReportBuilder(app);
    await app.selectFilter("Custom");
  },
};
