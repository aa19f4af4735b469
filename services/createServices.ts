// The only place where services are constructed and wired together.
import { createStore, type StoreApi } from "zustand/vanilla";

import { Database } from "@/database/Database";
import { AlertService } from "@/services/AlertService";
import { BackupService } from "@/services/BackupService";
import type { CoreDependencies } from "@/services/CoreDependencies";
import { DataDeletionService } from "@/services/DataDeletionService";
import { DownloadService } from "@/services/DownloadService";
import { LinkService } from "@/services/LinkService";
import { LiveService } from "@/services/LiveService";
import { LocationService } from "@/services/LocationService";
import { LoggerService } from "@/services/LoggerService";
import { PreferencesService } from "@/services/PreferencesService";
import { ReportService } from "@/services/ReportService";
import { RestoreService } from "@/services/RestoreService";
import { ScanService } from "@/services/ScanService";
import type { Ports } from "@/types/ports.types";

export interface Services extends CoreDependencies {
  /** The latest error passed to reportError, until the user dismisses it. */
  backgroundErrors: StoreApi<{ error: unknown }>;
  alerts: AlertService;
  links: LinkService;
  live: LiveService;
  scan: ScanService;
  downloads: DownloadService;
  reports: ReportService;
  loggers: LoggerService;
  locations: LocationService;
  backup: BackupService;
  restore: RestoreService;
  dataDeletion: DataDeletionService;
}

export async function createServices({
  openSqlConnection,
  ...ports
}: Ports): Promise<Services> {
  const backgroundErrors = createStore<{ error: unknown }>(() => ({
    error: null,
  }));
  const core: CoreDependencies = {
    ...ports,
    database: await Database.open(await openSqlConnection()),
    preferences: await PreferencesService.load(ports),
    reportError: (error) => backgroundErrors.setState({ error }),
  };

  const alerts = new AlertService(core);
  const links = new LinkService(core);
  const reports = new ReportService(core);
  const intakeDependencies = { ...core, alerts, links };
  const live = new LiveService(intakeDependencies);
  const downloads = new DownloadService(intakeDependencies);
  const workflowDependencies = {
    ...intakeDependencies,
    live,
    downloads,
    reports,
  };

  return {
    ...workflowDependencies,
    backgroundErrors,
    scan: new ScanService(workflowDependencies),
    loggers: new LoggerService(workflowDependencies),
    locations: new LocationService(workflowDependencies),
    backup: new BackupService(workflowDependencies),
    restore: new RestoreService(workflowDependencies),
    dataDeletion: new DataDeletionService(workflowDependencies),
  };
}
