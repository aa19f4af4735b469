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
import { joinMetadata } from "@/utils/valueFormat";

const FLOORING_TEXTS = { strip: "Strip flooring", plank: "Plank flooring" };
const SUBFLOOR_TEXTS = { wood: "Wood subfloor", concrete: "Concrete subfloor" };

function describeFloor({ flooringType, subfloorMaterial }: Location): string {
  return joinMetadata(
    flooringType && FLOORING_TEXTS[flooringType],
    subfloorMaterial && SUBFLOOR_TEXTS[subfloorMaterial],
  );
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
