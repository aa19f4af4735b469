import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";

import { Button } from "@/components/shared/Button";
import { EmptyState } from "@/components/shared/EmptyState";
import { getUserMessage } from "@/utils/errors";

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry(): void;
}

export function ErrorState({
  title,
  error,
  onRetry,
}: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="danger"
      title={title}
      helpText={getUserMessage(error)}
    >
      <Button label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}
