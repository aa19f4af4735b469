import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";

import { LocationOverview } from "@/components/locations/LocationOverview";
import { HeaderButton } from "@/components/shared/HeaderButton";
import { NotFoundState } from "@/components/shared/NotFoundState";
import { QueryContent } from "@/components/shared/QueryContent";
import { Screen } from "@/components/shared/Screen";
import { useLocationDetail } from "@/hooks/useLocationQueries";
import type { Location } from "@/types/location.types";
import type { ScreenProps } from "@/types/routes.types";

const FLOORING_NOUNS = { strip: "Strip floor", plank: "Plank floor" };

function describeFloor({
  flooringType,
  subfloorMaterial,
}: Location): string | undefined {
  const noun = flooringType ? FLOORING_NOUNS[flooringType] : undefined;
  return subfloorMaterial ? `${noun ?? "Floor"} on ${subfloorMaterial}` : noun;
}

export function LocationDetailScreen({
  navigation,
  route,
}: ScreenProps<"LocationDetail">): ReactNode {
  const { locationId } = route.params;
  const query = useLocationDetail(locationId);
  const location = query.data?.location;
  return (
    <Screen
      title={location?.name ?? "Location"}
      subtitle={location && describeFloor(location)}
      headerActions={
        location && (
          <HeaderButton
            icon={Pencil}
            label="Edit location"
            onPress={() => navigation.navigate("LocationForm", { locationId })}
          />
        )
      }
    >
      <QueryContent query={query}>
        {(detail) =>
          detail ? (
            <LocationOverview detail={detail} />
          ) : (
            <NotFoundState title="This location has been deleted" />
          )
        }
      </QueryContent>
    </Screen>
  );
}
