import { StackActions } from "@react-navigation/native";
import type { ReactNode } from "react";

import { LoggerSetupForm } from "@/components/loggers/LoggerSetupForm";
import { NotFoundState } from "@/components/shared/NotFoundState";
import { QueryContent } from "@/components/shared/QueryContent";
import { Screen } from "@/components/shared/Screen";
import { LOGGER_MODELS } from "@/constants/loggerModels";
import { useFormExit } from "@/hooks/useFormExit";
import { useLoggerDetail } from "@/hooks/useLoggerDetail";
import type { Logger } from "@/types/logger.types";
import type { ScreenProps } from "@/types/routes.types";
import { getLoggerName } from "@/utils/loggers/loggerName";
import { joinMetadata } from "@/utils/valueFormat";

function formatSubtitle({ model, serial }: Logger): string {
  return joinMetadata(LOGGER_MODELS[model].label, serial);
}

export function LoggerDetailScreen({
  navigation,
  route,
}: ScreenProps<"LoggerDetail">): ReactNode {
  const query = useLoggerDetail(route.params.loggerId);
  const { isExiting, exitForm } = useFormExit();
  const logger = query.data?.logger;

  // Skips Scan, and the screens of a logger that may have been forgotten.
  function returnToLocation(): void {
    const locationRoute = navigation
      .getState()
      .routes.find(({ name }) => name === "LocationDetail");
    exitForm(
      locationRoute
        ? StackActions.popTo(locationRoute.name, locationRoute.params)
        : StackActions.popToTop(),
    );
  }

  return (
    <Screen
      title={logger ? getLoggerName(logger) : "Logger"}
      subtitle={logger && formatSubtitle(logger)}
    >
      <QueryContent query={query}>
        {(detail) =>
          detail ? (
            <LoggerSetupForm
              key={detail.logger.id}
              detail={detail}
              scanLocationId={route.params.locationId}
              isExiting={isExiting}
              onExit={returnToLocation}
            />
          ) : (
            <NotFoundState title="This logger has been forgotten" />
          )
        }
      </QueryContent>
    </Screen>
  );
}
