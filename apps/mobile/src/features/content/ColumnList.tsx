import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, type Ref, useRef } from "react";
import { useWindowDimensions, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sizes, space } from "@/theme/tokens";
import { keepReadingOrder } from "./readingOrder";

type Props<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

function NumberedRow({ index, ...view }: ViewProps & { index: number }): ReactNode {
  return <View {...view} {...{ dataSet: { row: index } }} />;
}

/** A list in a Screen's column. It reaches out to the window's sides, so that a wheel scrolls it from anywhere. */
export function ColumnList<Item extends { key: string; kind: string }>(props: Props<Item>): ReactNode {
  const frame = useRef<View>(null);
  const { left, right } = useSafeAreaInsets();
  const margin = Math.max(0, (useWindowDimensions().width - left - right - sizes.column) / 2);
  return (
    <View ref={frame} style={{ flex: 1, marginHorizontal: -margin }}>
      <FlashList
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        // A new search or a refresh should show its first row, not follow the one that was there.
        maintainVisibleContentPosition={{ disabled: true }}
        CellRendererComponent={NumberedRow}
        onCommitLayoutEffect={() => keepReadingOrder(frame.current)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: margin + space.lg, paddingBottom: space.xl }}
        {...props}
      />
    </View>
  );
}
