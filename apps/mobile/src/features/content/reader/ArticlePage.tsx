import type { ShelvedArticle } from "@porchlight/domain/content/library";
import { relatedArticles } from "@porchlight/domain/content/suggestions";
import dayjs from "dayjs";
import type { ReactNode } from "react";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { Column } from "@/components/Layout";
import { ListGroup } from "@/components/ListGroup";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { ArticleRow } from "../ArticleRow";
import { CategoryCover } from "../covers/CategoryCover";
import { TalkCard } from "./TalkCard";

const RELATED = 3;

type Props = { article: ShelvedArticle; library: ShelvedArticle[]; children: ReactNode };

/** What stands above and below an article's body. */
export function ArticlePage({ article, library, children }: Props): ReactNode {
  const related = relatedArticles(library, article, RELATED);
  return (
    <>
      <Card padding="none">
        <CategoryCover category={article.category} />
      </Card>
      <Column>
        <Text variant="display" level={1} selectable>
          {article.title}
        </Text>
        {article.summary ? (
          <Text variant="reading" color="muted">
            {article.summary}
          </Text>
        ) : null}
        <Text variant="caption" color="muted">
          {article.minutes} min read · {dayjs(article.publishedAt).format("MMMM D, YYYY")}
        </Text>
      </Column>
      <Divider />
      {children}
      <TalkCard topicId={article.topics[0]} />
      {related.length > 0 && (
        <Section title="Keep reading">
          <ListGroup>
            {related.map((other) => (
              <ArticleRow key={other.id} article={other} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
