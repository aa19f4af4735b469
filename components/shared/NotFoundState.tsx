import { StackActions, useNavigation } from "@react-navigation/native";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";

import { Button } from "@/components/shared/Button";
import { EmptyState } from "@/components/shared/EmptyState";

/** For a screen left in the stack after its location or logger was deleted. */
export function NotFoundState({ title }: { title: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState icon={SearchX} tone="neutral" title={title}>
      <Button
        label="Go to Locations"
        onPress={() => navigation.dispatch(StackActions.popTo("Locations"))}
      />
    </EmptyState>
  );
}
