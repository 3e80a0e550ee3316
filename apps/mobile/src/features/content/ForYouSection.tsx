import { articlesFor } from "@porchlight/domain/content/suggestions";
import type { ReactNode } from "react";
import { ListGroup } from "@/components/ListGroup";
import { Section } from "@/components/Section";
import { SkeletonRows } from "@/components/Skeleton";
import { useMe } from "@/features/session/session";
import { useOnline } from "@/lib/useOnline";
import { ArticleRow } from "./ArticleRow";
import { useArticles } from "./useArticles";

const COUNT = 3;

/** Home's few articles on the student's topics. With nothing to offer it takes no room. */
export function ForYouSection(): ReactNode {
  const { topics } = useMe();
  const online = useOnline();
  const { articles, failed } = useArticles();
  const picks = articlesFor(articles ?? [], topics, COUNT);
  const loading = !articles && online && !failed;
  if (!loading && picks.length === 0) return null;
  return (
    <Section title="For you">
      {loading ? (
        <SkeletonRows count={COUNT} label="Loading articles" />
      ) : (
        <ListGroup>
          {picks.map((article) => (
            <ArticleRow key={article.id} article={article} />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}
