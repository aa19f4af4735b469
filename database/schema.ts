// Every table. After a change, `npm run migrations` generates and bundles the migration.
export * from "@/database/tables/alerts";
export * from "@/database/tables/clocks";
export * from "@/database/tables/locations";
export * from "@/database/tables/loggers";
export * from "@/database/tables/readings";
export * from "@/database/tables/reports";
