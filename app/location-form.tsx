import { StackActions } from "@react-navigation/native";
import type { ReactNode } from "react";

import { DeleteLocationRow } from "@/components/locations/DeleteLocationRow";
import { LocationForm } from "@/components/locations/LocationForm";
import { NotFoundState } from "@/components/shared/NotFoundState";
import { QueryContent } from "@/components/shared/QueryContent";
import { Screen } from "@/components/shared/Screen";
import { useFormExit } from "@/hooks/useFormExit";
import { useEditableLocation } from "@/hooks/useLocationQueries";
import type { ScreenProps } from "@/types/routes.types";

function NewLocationScreen(): ReactNode {
  const { isExiting, exitForm } = useFormExit();
  return (
    <Screen title="New location">
      <LocationForm
        location={null}
        isExiting={isExiting}
        onSaved={() => exitForm(StackActions.pop())}
      />
    </Screen>
  );
}

function EditLocationScreen({ locationId }: { locationId: string }): ReactNode {
  const query = useEditableLocation(locationId);
  const { isExiting, exitForm } = useFormExit();
  return (
    <Screen title="Edit location">
      <QueryContent query={query}>
        {(data) =>
          data ? (
            <LocationForm
              location={data.location}
              isExiting={isExiting}
              onSaved={() => exitForm(StackActions.pop())}
            >
              <DeleteLocationRow
                {...data}
                onDeleted={() => exitForm(StackActions.popToTop())}
              />
            </LocationForm>
          ) : (
            <NotFoundState title="This location has been deleted" />
          )
        }
      </QueryContent>
    </Screen>
  );
}

export function LocationFormScreen({
  route,
}: ScreenProps<"LocationForm">): ReactNode {
  const { locationId } = route.params;
  return locationId ? (
    <EditLocationScreen locationId={locationId} />
  ) : (
    <NewLocationScreen />
  );
}
