import type { ShelvedArticle } from "@porchlight/domain/content/library";
import type { ReactNode } from "react";
import { Card } from "@/components/Card";
import { Column } from "@/components/Layout";
import { Text } from "@/components/Text";
import { space } from "@/theme/tokens";
import { articleCaption, openArticle } from "./articleLink";
import { CategoryCover } from "./covers/CategoryCover";

export function LeadArticle({
  article,
  onMyTopics,
}: {
  article: ShelvedArticle;
  onMyTopics: boolean;
}): ReactNode {
  return (
    <Card
      role="link"
      padding="none"
      gap="none"
      onPress={() => openArticle(article)}
      style={{ marginTop: space.xs }}
    >
      <CategoryCover category={article.category} />
      <Column gap="xs" padding="lg">
        <Text variant="heading">{article.title}</Text>
        {article.summary ? <Text color="muted">{article.summary}</Text> : null}
        <Text variant="caption" color="muted">
          {articleCaption(article)}
          {onMyTopics && " · matches your topics"}
        </Text>
      </Column>
    </Card>
  );
}
