import { call } from "@porchlight/client/call";
import type { Case, CaseAction } from "@porchlight/domain/moderation";
import { explain, Refusal } from "@porchlight/domain/refusal";
import { reviewOf } from "@porchlight/domain/review";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useToast } from "@/components/useToast";
import { useClient } from "@/providers/services";
import { nameIn } from "../queue/caseSummary";
import { confirmations, type Question, questionBefore } from "./actionWords";

type Decisions = {
  start: (action: CaseAction) => void;
  question: (Question & { onConfirm: () => void; onClose: () => void }) | null;
  running: CaseAction | null;
  error: string | null;
  /** The item has moved on since the moderator last said that they had read it. */
  changed: boolean;
  catchUp: () => void;
};

/** Acts on one student of a case, as the moderator read it: a live update alone does not count as read. */
export function useDecisions(item: Case, userId: string): Decisions {
  const client = useClient();
  const toast = useToast();
  const [version, setVersion] = useState(item.version);
  const [asking, setAsking] = useState<{ action: CaseAction; question: Question } | null>(null);
  const act = useMutation({
    mutationFn: (action: CaseAction) =>
      call(client, "actOnCase", { caseId: item.id, version, userId, action }),
    onSuccess(next, action) {
      setVersion(next);
      setAsking(null);
      toast(confirmations[action]);
    },
    onError(error) {
      if (error instanceof Refusal) setAsking(null);
    },
  });

  return {
    start(action) {
      if (act.isPending) return;
      act.reset();
      const question = questionBefore(action, nameIn(item, userId), reviewOf(item, userId));
      if (question) setAsking({ action, question });
      else act.mutate(action);
    },
    question: asking && {
      ...asking.question,
      onConfirm: () => act.mutate(asking.action),
      onClose: () => setAsking(null),
    },
    running: act.isPending ? act.variables : null,
    error: act.error && explain(act.error),
    changed: item.version > version && !act.isPending,
    catchUp() {
      setVersion(item.version);
      act.reset();
    },
  };
}
