import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/theme";
import { ListRow, type ListRowProps } from "./ListRow";

interface RowListProps<Item> {
  items: readonly Item[];
  rowOf(item: Item): ListRowProps;
  header?: ReactElement;
  empty?: ReactElement;
}

/** A list of any length. Only the rows in view are drawn. */
export function RowList<Item extends { id: string }>({
  items,
  rowOf,
  header,
  empty,
}: RowListProps<Item>): ReactNode {
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <ListRow {...rowOf(item)} />
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={header && styles.item}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: space.sm },
  item: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
