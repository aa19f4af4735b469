import type { UseQueryResult } from "@tanstack/react-query";

import {
  findLoggerDetail,
  type LoggerDetail,
} from "@/database/loggers/loggerDetail";
import { useStoredQuery } from "@/hooks/useStoredQuery";

export function useLoggerDetail(
  loggerId: string,
): UseQueryResult<LoggerDetail | null> {
  return useStoredQuery(["loggerDetail", loggerId], (db) =>
    findLoggerDetail(db, loggerId),
  );
}
