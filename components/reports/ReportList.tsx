import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FLOATING_BUTTON_CLEARANCE } from "@/components/shared/FloatingButton";
import { RowCard } from "@/components/shared/RowCard";
import { useNow } from "@/hooks/useNow";
import type { Report } from "@/types/report.types";
import { formatDateRange, formatDateTime } from "@/utils/timeFormat";
import { formatCount, joinMetadata } from "@/utils/valueFormat";

const LIST_PADDING = 16;

function ReportRow({ report }: { report: Report }): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const details = joinMetadata(
    formatCount(report.readingCount, "reading"),
    `built ${formatDateTime(report.createdAt, now)}`,
  );
  return (
    <View className="px-4 pb-3">
      <RowCard
        icon={FileText}
        title={report.title}
        metadata={`${formatDateRange(report)}\n${details}`}
        testID="report-row"
        onPress={() =>
          navigation.navigate("ReportDetail", { reportId: report.id })
        }
      />
    </View>
  );
}

export function ReportList({ reports }: { reports: Report[] }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      data={reports}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ReportRow report={item} />}
      // By default FlashList would insert a new report above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingTop: LIST_PADDING,
        paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE,
      }}
    />
  );
}
