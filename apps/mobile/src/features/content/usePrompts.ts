import { promptsQuery } from "@porchlight/client/content";
import type { Prompt } from "@porchlight/domain/content";
import { topicFinder } from "@porchlight/domain/content/suggestions";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useTopics } from "@/features/session/useTopics";
import { useServices } from "@/providers/services";

/** Every prompt. A `topicId` is null for any topic, and otherwise the topic's exact id however it was typed. */
export function usePrompts(): UseQueryResult<Prompt[]> {
  const idOf = topicFinder(useTopics().data ?? []);
  return useQuery({
    ...promptsQuery(useServices()),
    select: (prompts) =>
      prompts.map((prompt) => ({
        ...prompt,
        topicId: prompt.topicId && (idOf(prompt.topicId) ?? prompt.topicId),
      })),
  });
}
