import { call } from "@porchlight/client/call";
import type { ChatView } from "@porchlight/domain/activity";
import type { ExtendAnswer } from "@porchlight/domain/chat";
import { limits, SECOND_MS } from "@porchlight/domain/limits";
import { explain, Refusal } from "@porchlight/domain/refusal";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useClient } from "@/providers/services";
import { extendNews } from "./extendNews";

const NEWS_MS = 8 * SECOND_MS;

export type Extend = {
  answer: (answer: ExtendAnswer) => void;
  /** The answer that is on its way. */
  sending: ExtendAnswer | null;
  /** How the last ask went. Like `error`, it stays for a few seconds. */
  news: string | null;
  error: string | null;
  dismiss: () => void;
};

export function useExtend(chat: ChatView): Extend {
  const client = useClient();
  const { mutate, reset, isPending, variables, error } = useMutation({
    async mutationFn(answer: ExtendAnswer) {
      if (chat.extensions >= limits.extensions) throw new Refusal("extend_limit");
      await call(client, "extendChat", { chatId: chat.id, answer, extensions: chat.extensions });
    },
  });
  const ask = chat.extend;
  const [told, setTold] = useState(ask);
  const news = ask === told ? null : extendNews(chat);

  useEffect(() => {
    if (!news && !error) return;
    const timer = setTimeout(() => {
      setTold(ask);
      if (error) reset();
    }, NEWS_MS);
    return () => clearTimeout(timer);
  }, [ask, news, error, reset]);

  return {
    answer: mutate,
    sending: isPending ? variables : null,
    news,
    error: error && explain(error),
    dismiss() {
      setTold(ask);
      reset();
    },
  };
}
