import type { ShelvedArticle } from "@porchlight/domain/content/library";
import { router } from "expo-router";

export function articleCaption({ category, minutes }: ShelvedArticle): string {
  return `${category} · ${minutes} min`;
}

export function openArticle({ id }: ShelvedArticle): void {
  router.push({ pathname: "/article/[id]", params: { id } });
}
