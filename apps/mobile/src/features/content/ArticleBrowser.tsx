import { categoriesOf } from "@porchlight/domain/content/categories";
import type { ShelvedArticle } from "@porchlight/domain/content/library";
import { prepareSearch } from "@porchlight/domain/content/search";
import type { FlashListRef } from "@shopify/flash-list";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { type ReactNode, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { IconAction } from "@/components/IconAction";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { useMe } from "@/features/session/session";
import { useAnnouncement } from "@/lib/useAnnouncement";
import { space } from "@/theme/tokens";
import { ColumnList } from "./ColumnList";
import { EmptyShelf } from "./EmptyShelf";
import { useSavedIds } from "./saved/savedArticles";
import { ShelfEntry } from "./ShelfEntry";
import { countOfArticles, type Shelf, type ShelfItem, shelfItems } from "./shelfItems";
import { ShelfPicker } from "./ShelfPicker";
import { StoredCopyNote } from "./StoredCopyNote";
import type { Refresh } from "./useRefresh";

/**
 * Each search keystroke re-renders every mounted row, so results use the native default in a browser too.
 * Other lists keep the browser's 500, which lets the Tab key reach the row below a cover.
 */
const SEARCH_DRAW_DISTANCE = 250;

type Props = { articles: ShelvedArticle[]; failed: boolean; refresh: Refresh };
type Filter = { query: string; chosen: Shelf };

export function ArticleBrowser({ articles, failed, refresh }: Props): ReactNode {
  const list = useRef<FlashListRef<ShelfItem>>(null);
  const [{ query, chosen }, setFilter] = useState<Filter>({ query: "", chosen: "all" });
  const { topics } = useMe();
  const savedIds = useSavedIds();

  const categories = categoriesOf(articles);
  // A refresh may have changed the chosen category, or emptied it.
  const shelf =
    typeof chosen === "string" ? chosen : (categories.find(({ key }) => key === chosen.key) ?? "all");
  const items = shelfItems({ articles, shelf, query, savedIds, topicIds: topics });
  const searching = query.trim() !== "";
  const found = searching
    ? `${countOfArticles(items.filter(({ kind }) => kind === "row").length)} found`
    : null;
  useAnnouncement(found);

  function filterBy(change: Partial<Filter>): void {
    setFilter((filter) => ({ ...filter, ...change }));
    list.current?.scrollToTop();
  }

  return (
    <>
      <View style={styles.search}>
        <TextField
          label="Search articles"
          placeholder="Search articles"
          hideLabel
          icon={MagnifyingGlassIcon}
          role="searchbox"
          enterKeyHint="search"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          value={query}
          onChangeText={(text) => filterBy({ query: text })}
          onFocus={() => prepareSearch(articles)}
          trailing={
            query !== "" && (
              <IconAction
                icon={XIcon}
                label="Clear search"
                color="muted"
                onPress={() => filterBy({ query: "" })}
              />
            )
          }
        />
        <Text role="status" style={styles.spokenOnly}>
          {found}
        </Text>
      </View>
      <ShelfPicker categories={categories} shelf={shelf} onChoose={(next) => filterBy({ chosen: next })} />
      <ColumnList
        ref={list}
        data={items}
        drawDistance={searching ? SEARCH_DRAW_DISTANCE : undefined}
        renderItem={({ item, index }) => <ShelfEntry item={item} first={index === 0} />}
        onScrollBeginDrag={() => Keyboard.dismiss()}
        ListHeaderComponent={<StoredCopyNote failed={failed} />}
        ListEmptyComponent={
          <EmptyShelf
            shelf={shelf}
            searching={searching}
            onShowAll={() => filterBy({ chosen: "all" })}
            onClearSearch={() => filterBy({ query: "" })}
          />
        }
        {...refresh}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingTop: space.xs },
  spokenOnly: { position: "absolute", width: 1, height: 1, overflow: "hidden", opacity: 0 },
});
