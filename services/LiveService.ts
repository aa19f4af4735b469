import { createStore } from "zustand/vanilla";

import { DEFAULT_INTERVAL_MINUTES } from "@/constants/intervals";
import { MINUTE_SECONDS } from "@/constants/time";
import { applyAlertRule } from "@/database/alerts/alertEvaluation";
import { listSeriesSegments } from "@/database/locations/seriesSegments";
import { getLogger, listSeries, type Series } from "@/database/loggers/loggers";
import { saveLiveReading } from "@/database/readings/readingWrites";
import type { AlertService } from "@/services/AlertService";
import type { CoreDependencies } from "@/services/CoreDependencies";
import type { LinkService } from "@/services/LinkService";
import type { LiveValue } from "@/types/link.types";
import type { TimedMeasurement } from "@/types/reading.types";
import type { LoggerLink } from "@/types/transport.types";
import { createLiveValue, TREND_VALUE_COUNT } from "@/utils/live/liveValue";
import { normalizeMeasurement } from "@/utils/readingIntake";

type Dependencies = Pick<CoreDependencies, "database" | "reportError"> & {
  alerts: AlertService;
  links: LinkService;
};

/** Carries the live values of every open link to the screens, the alert rule and the database. */
export class LiveService {
  /** The newest value of each series, keyed by series id. */
  readonly store = createStore<Partial<Record<number, LiveValue>>>(() => ({}));

  constructor(private readonly dependencies: Dependencies) {
    const { links, reportError } = dependencies;
    links.addObserver({
      onLinkOpen: (loggerId, link, linkSignal) =>
        void this.subscribeToLink(loggerId, link, linkSignal).catch(
          reportError,
        ),
      onReset: () => this.store.setState({}, true),
    });
  }

  private async subscribeToLink(
    loggerId: string,
    link: LoggerLink,
    linkSignal: AbortSignal,
  ): Promise<void> {
    const { database, reportError } = this.dependencies;
    const loggerSeries = await database.read((db) => listSeries(db, loggerId));
    if (linkSignal.aborted) return;

    // Local to the link, so that a trend never spans a disconnection.
    const recentMeasurementsBySeriesId = new Map<number, TimedMeasurement[]>();
    const unsubscribe = link.subscribeLive((sample) => {
      const series = loggerSeries.find(
        ({ channel }) => channel === sample.channel,
      );
      if (!series) return;
      const measurement = {
        ...normalizeMeasurement(sample),
        recordedAt: sample.at,
      };
      const recentMeasurements = [
        ...(recentMeasurementsBySeriesId.get(series.id) ?? []),
        measurement,
      ].slice(-TREND_VALUE_COUNT);
      recentMeasurementsBySeriesId.set(series.id, recentMeasurements);
      this.store.setState({ [series.id]: createLiveValue(recentMeasurements) });
      this.saveMeasurement(series, measurement).catch(reportError);
    });
    linkSignal.addEventListener("abort", unsubscribe);
  }

  private async saveMeasurement(
    series: Series,
    measurement: TimedMeasurement,
  ): Promise<void> {
    const { database, alerts } = this.dependencies;
    const { notices } = await database.write(async (db) => {
      const { intervalMinutes } = await getLogger(db, series.loggerId);
      const intervalSeconds = Math.round(
        (intervalMinutes ?? DEFAULT_INTERVAL_MINUTES) * MINUTE_SECONDS,
      );
      await saveLiveReading(db, series.id, measurement, intervalSeconds);
      const loggerSegments = await listSeriesSegments(db, {
        kind: "logger",
        loggerId: series.loggerId,
      });
      return applyAlertRule(
        db,
        { seriesId: series.id, loggerSegments },
        "live",
        [measurement],
      );
    });
    await alerts.notifyBreaches(notices);
  }
}
