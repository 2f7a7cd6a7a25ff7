import { memo } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { SearchField } from "@/components/form/SearchField";
import { PullToRefresh } from "@/components/layout/PullToRefresh";
import { SCROLL_VIEW_PROPS, useContentStyle } from "@/components/layout/ScrollBody";
import { QueryView, Spinner } from "@/components/QueryView";
import { Divider } from "@/components/RowGroup";
import { StatusMessage } from "@/components/StatusMessage";
import { CARD_RADIUS } from "@/constants/layout";
import { usePalette } from "@/contexts/PaletteContext";

const MIN_SEARCHABLE_COUNT = 10;

function GroupedItem({ isFirst, isLast, children }) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.groupedItem,
        { backgroundColor: palette.card },
        isFirst && styles.firstItem,
        isLast && styles.lastItem,
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

// Memoised, because in a browser FlatList calls renderItem for every mounted row as it scrolls.
const ListItem = memo(function Item({ item, index, isLast, isGrouped, renderItem }) {
  if (!isGrouped) return <View style={styles.cardItem}>{renderItem(item, index)}</View>;
  return (
    <GroupedItem isFirst={index === 0} isLast={isLast}>
      {renderItem(item, index)}
    </GroupedItem>
  );
});

/**
 * A screen's virtualised list with its loading, error and `empty` states, paging and pull to refresh.
 * `items` default to `query.data`. `isGrouped` draws the rows as one card. `search` comes from useSearch.
 * With a memoised `renderItem`, only the rows whose items change are redrawn.
 */
export function QueryList({
  query,
  items = query.data ?? [],
  renderItem,
  getKey = (item) => item.id,
  isGrouped = false,
  search,
  header,
  footer,
  empty,
  bottomPadding = 96,
}) {
  const contentStyle = useContentStyle();
  const isSearchShown =
    search && (search.text !== "" || search.term !== "" || items.length >= MIN_SEARCHABLE_COUNT);
  const emptyState = search?.term ? (
    <StatusMessage icon="search-outline" message={`Nothing matches “${search.term}”`} />
  ) : (
    empty
  );

  const renderListItem = ({ item, index }) => (
    <ListItem
      item={item}
      index={index}
      isLast={index === items.length - 1}
      isGrouped={isGrouped}
      renderItem={renderItem}
    />
  );

  return (
    <FlatList
      {...SCROLL_VIEW_PROPS}
      data={items}
      keyExtractor={getKey}
      renderItem={renderListItem}
      initialNumToRender={12}
      windowSize={9}
      contentContainerStyle={[contentStyle, { paddingBottom: bottomPadding }]}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      onEndReached={() =>
        query.hasNextPage &&
        !query.isFetchNextPageError &&
        query.fetchNextPage({ cancelRefetch: false })
      }
      ListHeaderComponent={
        header || isSearchShown ? (
          <View style={styles.header}>
            {header}
            {isSearchShown && <SearchField value={search.text} onChange={search.setText} />}
            {/* Adds a last gap, unlike a margin, only if something above it rendered. */}
            <View />
          </View>
        ) : null
      }
      ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
      ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : footer}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12 },
  footer: { gap: 12, marginTop: 12 },
  cardItem: { marginBottom: 12 },
  groupedItem: { paddingHorizontal: 14 },
  firstItem: { paddingTop: 4, borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  lastItem: {
    paddingBottom: 4,
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
});
