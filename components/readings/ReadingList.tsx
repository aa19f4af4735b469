import { useIsFocused } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { ReadingColumns, ReadingRow } from "@/components/readings/ReadingRow";
import { AppText } from "@/components/shared/AppText";
import { Banner } from "@/components/shared/Banner";
import { LIST_DRAW_DISTANCE } from "@/components/shared/lists";
import type { ReadingListView } from "@/database/history/readingListView";
import { usePagedReadings } from "@/hooks/usePagedReadings";
import type { SegmentReading } from "@/types/history.types";

const PREFETCH_SCREEN_COUNT = 3;
// New readings push the rows down only while the list is at its top.
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 8 };

function renderRow({ item }: { item: SegmentReading }): ReactElement {
  return <ReadingRow reading={item} />;
}

function getRowKey(reading: SegmentReading): string {
  return reading.id;
}

function ColumnLabel({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="label" color="muted" className="pr-1">
      {text}
    </AppText>
  );
}

function ColumnHeader(): ReactNode {
  return (
    <View className="border-y border-divider bg-inset py-2 pl-4 pr-3">
      <ReadingColumns
        time={<ColumnLabel text="Time" />}
        temperature={<ColumnLabel text="Temp" />}
        rh={<ColumnLabel text="RH" />}
      />
    </View>
  );
}

interface ReadingListProps {
  view: ReadingListView;
  /** Scrolls with the rows, and makes the column labels scroll too. */
  header?: ReactNode;
}

export function ReadingList({ view, header }: ReadingListProps): ReactNode {
  const { readings, loadNextPage, resetPages } = usePagedReadings(view);
  // The rows of a hidden screen can measure 0 high, so every page would reach the end and load the next.
  const isFocused = useIsFocused();
  return (
    <>
      {!header && <ColumnHeader />}
      <FlashList
        drawDistance={LIST_DRAW_DISTANCE}
        tabIndex={0}
        data={readings}
        renderItem={renderRow}
        ListHeaderComponent={
          header ? (
            <>
              {header}
              <ColumnHeader />
            </>
          ) : null
        }
        keyExtractor={getRowKey}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={resetPages}
        onEndReached={isFocused ? loadNextPage.run : null}
        onEndReachedThreshold={PREFETCH_SCREEN_COUNT}
      />
      {!!loadNextPage.errorMessage && (
        <View className="p-4">
          <Banner
            tone="danger"
            message={loadNextPage.errorMessage}
            action={{ label: "Retry", onPress: loadNextPage.run }}
          />
        </View>
      )}
    </>
  );
}
