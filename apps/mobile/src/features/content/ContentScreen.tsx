import { rereadLibrary } from "@porchlight/client/articles";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { Screen } from "@/components/Screen";
import { Skeleton, SkeletonRows } from "@/components/Skeleton";
import { useServices } from "@/providers/services";
import { ArticleBrowser } from "./ArticleBrowser";
import { NotLoaded } from "./NotLoaded";
import { RefreshAction } from "./RefreshAction";
import { useArticles } from "./useArticles";
import { useRefresh } from "./useRefresh";

const LEAD_HEIGHT = 240;

export function ContentScreen(): ReactNode {
  const services = useServices();
  const cache = useQueryClient();
  const { articles, failed, retry } = useArticles();
  const refresh = useRefresh(() => rereadLibrary(services, cache));
  return (
    <Screen title="Content" header="large" scroll={!articles} actions={<RefreshAction {...refresh} />}>
      {articles ? (
        <ArticleBrowser articles={articles} failed={failed} refresh={refresh} />
      ) : (
        <NotLoaded failed={failed} retry={retry}>
          <Skeleton height={LEAD_HEIGHT} corner="card" />
          <SkeletonRows count={4} label="Loading articles" />
        </NotLoaded>
      )}
    </Screen>
  );
}
