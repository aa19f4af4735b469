import { type ReactNode, useState } from "react";

import { DownloadBody } from "@/components/download/DownloadBody";
import { Screen } from "@/components/shared/Screen";
import type { ScreenProps } from "@/types/routes.types";

export function DownloadScreen({
  navigation,
  route,
}: ScreenProps<"Download">): ReactNode {
  const { loggerIds, scope } = route.params;
  const [completedCount, setCompletedCount] = useState(0);

  function openList(): void {
    // A second tap during the transition must not replace List itself.
    if (navigation.isFocused())
      navigation.replace("List", { scope, range: "all" });
  }

  return (
    <Screen
      title="Download"
      subtitle={
        loggerIds.length > 1
          ? `${completedCount} of ${loggerIds.length} loggers done`
          : undefined
      }
    >
      <DownloadBody
        loggerIds={loggerIds}
        onCompletedCountChange={setCompletedCount}
        onViewList={openList}
      />
    </Screen>
  );
}
