import type { Database } from "@/database/Database";
import type { PreferencesService } from "@/services/PreferencesService";
import type { Ports } from "@/types/ports.types";

/** What createServices offers every service. A service picks the members it uses. */
export interface CoreDependencies extends Omit<Ports, "openSqlConnection"> {
  database: Database;
  preferences: PreferencesService;
  /** Shows a failure of work that no screen awaits, such as saving a live value. */
  reportError(error: unknown): void;
}
