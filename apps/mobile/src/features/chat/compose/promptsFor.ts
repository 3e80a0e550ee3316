import type { Prompt } from "@porchlight/domain/content";

/** A topic's own prompts of one kind, then those that suit any topic. */
export function promptsFor(prompts: Prompt[], kind: Prompt["kind"], topicId: string | null): Prompt[] {
  const ofKind = prompts.filter((prompt) => prompt.kind === kind);
  const own = ofKind.filter((prompt) => topicId !== null && prompt.topicId === topicId);
  return [...own, ...ofKind.filter((prompt) => prompt.topicId === null)];
}
