import type { ReactNode } from "react";

import { Banner } from "@/components/shared/Banner";
import { useOpenSystemSettings } from "@/hooks/useOpenSystemSettings";
import { getUserMessage } from "@/utils/errors";
import { LoggerError } from "@/utils/loggerError";

/** A failure in the user's words, with a link to the system settings for a denied permission. */
export function FailureBanner({ error }: { error: unknown }): ReactNode {
  const openSystemSettings = useOpenSystemSettings();
  const isPermissionDenied =
    error instanceof LoggerError && error.code === "permissionDenied";
  return (
    <Banner
      tone="danger"
      message={getUserMessage(error)}
      action={
        isPermissionDenied
          ? { label: "Open settings", onPress: openSystemSettings }
          : undefined
      }
    />
  );
}
