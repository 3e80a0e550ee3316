import type { ShelvedArticle } from "@porchlight/domain/content/library";
import type { ReactNode } from "react";
import { ListRow } from "@/components/ListRow";
import { topicGlyph } from "@/components/topicGlyph";
import { articleCaption, openArticle } from "./articleLink";

export function ArticleRow({ article }: { article: ShelvedArticle }): ReactNode {
  return (
    <ListRow
      role="link"
      title={article.title}
      subtitle={articleCaption(article)}
      icon={topicGlyph(article.topics[0] ?? "")}
      onPress={() => openArticle(article)}
    />
  );
}
