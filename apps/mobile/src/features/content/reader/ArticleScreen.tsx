import { articleQuery } from "@porchlight/client/articles";
import { useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import { BookOpenIcon } from "phosphor-react-native/src/icons/BookOpen";
import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";
import { StatusView } from "@/components/StatusView";
import { Text } from "@/components/Text";
import { useServices } from "@/providers/services";
import { NotLoaded } from "../NotLoaded";
import { SaveAction } from "../saved/SaveAction";
import { useArticles } from "../useArticles";
import { ArticleBody } from "./ArticleBody";
import { ArticlePage } from "./ArticlePage";
import { ShareAction } from "./ShareAction";
import { SkeletonLines } from "./SkeletonLines";

export function ArticleScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { articles = [] } = useArticles();
  const { data: current, isError, refetch } = useQuery(articleQuery(useServices(), id));
  // The stored copy shows at once, and the query corrects it.
  const article = articles.find((stored) => stored.id === id) ?? current;
  const notLoaded = (
    <NotLoaded failed={isError} retry={() => void refetch()}>
      <SkeletonLines />
    </NotLoaded>
  );

  return (
    // What someone reads can be private, so its title stays out of the browser's tab.
    <Screen
      title="Article"
      back="/content"
      gap="xl"
      headerContent={
        article && (
          <Text variant="label" color="muted" numberOfLines={1} grow>
            {article.category}
          </Text>
        )
      }
      actions={
        article && (
          <>
            <ShareAction id={id} />
            <SaveAction id={id} />
          </>
        )
      }
    >
      {article === undefined && notLoaded}
      {article === null && (
        <StatusView
          icon={BookOpenIcon}
          title="This article isn’t here"
          message="It may have been taken down, or the link may be incomplete."
          action={{ label: "Browse articles", onPress: () => router.dismissTo("/content") }}
        />
      )}
      {article && (
        <ArticlePage article={article} library={articles}>
          {article.bodyMarkdown === null ? notLoaded : <ArticleBody markdown={article.bodyMarkdown} />}
        </ArticlePage>
      )}
    </Screen>
  );
}
