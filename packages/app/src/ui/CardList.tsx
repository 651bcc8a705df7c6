import { LegendList } from "@legendapp/list/react-native";
import type { ComponentType, ReactElement, ReactNode } from "react";
import { Platform, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

const USUAL_CARD_HEIGHT = 120;
/** In the browser the list would hand these on to a `div`. */
const PHONE_SCROLLING = Platform.select({
  native: { contentInsetAdjustmentBehavior: "automatic", nestedScrollEnabled: true } as const,
});

export interface CardListProps {
  ids: string[];
  /** Gets only an id, and subscribes to the rest itself. */
  Row: ComponentType<{ id: string }>;
  empty: ReactElement | null;
  footer?: ReactElement | null;
  refreshing?: boolean;
  onRefresh?(): void;
  /** Called while the end is still a screen away. */
  onEndReached?(): void;
}

export function CardList({ ids, Row, empty, footer, ...events }: CardListProps): ReactNode {
  return (
    <LegendList
      data={ids}
      keyExtractor={(id) => id}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <Row id={item} />
        </View>
      )}
      recycleItems={false}
      estimatedItemSize={USUAL_CARD_HEIGHT}
      ListEmptyComponent={empty}
      ListFooterComponent={footer && <View style={styles.row}>{footer}</View>}
      onEndReachedThreshold={1}
      {...PHONE_SCROLLING}
      style={{ flex: 1 }}
      {...events}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    paddingHorizontal: theme.space.lg,
    paddingTop: theme.space.xs,
    paddingBottom: theme.space.sm,
  },
}));
