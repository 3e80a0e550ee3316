import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "@/theme/themedStyles";
import { radius } from "@/theme/tokens";
import { ArticleRow } from "./ArticleRow";
import { CategoryCover } from "./covers/CategoryCover";
import { LeadArticle } from "./LeadArticle";
import { ListHeading } from "./ListHeading";
import { countOfArticles, type ShelfItem } from "./shelfItems";

export function ShelfEntry({ item, first }: { item: ShelfItem; first: boolean }): ReactNode {
  const styles = useStyles();
  switch (item.kind) {
    case "lead":
      return <LeadArticle article={item.article} onMyTopics={item.onMyTopics} />;
    case "heading":
      return (
        <ListHeading
          title={item.title}
          note={item.count ? countOfArticles(item.count) : undefined}
          first={first}
        />
      );
    case "cover":
      return (
        <View style={[styles.piece, styles.top]}>
          <CategoryCover category={item.category} strip />
        </View>
      );
    case "row":
      return (
        <View style={[styles.piece, item.opens && styles.top, item.closes && styles.bottom]}>
          <ArticleRow article={item.article} />
        </View>
      );
  }
}

// The list recycles its rows one by one, so each draws its own piece of the card.
const useStyles = themedStyles(({ colors }) => ({
  piece: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.line,
    backgroundColor: colors.panel,
    overflow: "hidden",
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
