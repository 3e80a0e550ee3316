import { libraryQuery } from "@porchlight/client/articles";
import { withCategoryLabels } from "@porchlight/domain/content/categories";
import type { ShelvedArticle } from "@porchlight/domain/content/library";
import { withKnownTopics } from "@porchlight/domain/content/suggestions";
import { useQuery } from "@tanstack/react-query";
import { useTopics } from "@/features/session/useTopics";
import { useServices } from "@/providers/services";

type Articles = {
  /** Newest first. Undefined until they have loaded once on this device. */
  articles: ShelvedArticle[] | undefined;
  failed: boolean;
  retry: () => void;
};

export function useArticles(): Articles {
  const { data: topics } = useTopics();
  const { data: library, isError, refetch } = useQuery(libraryQuery(useServices()));
  const stored = library?.articles;
  const articles = stored && withCategoryLabels(topics ? withKnownTopics(stored, topics) : stored);
  return { articles, failed: isError, retry: () => void refetch() };
}
