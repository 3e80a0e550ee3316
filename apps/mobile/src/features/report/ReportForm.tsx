import type { Seated } from "@porchlight/domain/activity";
import { limits } from "@porchlight/domain/limits";
import { explain } from "@porchlight/domain/refusal";
import { keepsApart, reportFormSchema, type ReportReason } from "@porchlight/domain/report";
import { lengthOf, tidyText } from "@porchlight/domain/text";
import { useMutation } from "@tanstack/react-query";
import { ShieldCheckIcon } from "phosphor-react-native/src/icons/ShieldCheck";
import { type ReactNode, useState } from "react";
import { create } from "zustand";
import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { RadioGroup } from "@/components/RadioGroup";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { StatusView } from "@/components/StatusView";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { useToast } from "@/components/useToast";
import { reportAndLeave } from "@/features/chat/messenger";
import { SafetyCard } from "@/features/chat/SafetyCard";
import { OfferBanner } from "@/features/matching/offer/OfferBanner";
import { goBack } from "@/lib/goBack";
import { reasonOptions } from "./reasons";

type Draft = { reason?: ReportReason; details: string };

const blank: Draft = { details: "" };

/** By seat and in memory only, so that going back to reread the chat loses nothing. */
const useDrafts = create<Record<string, Draft>>()(() => ({}));

type Props = { chat: Seated; live: boolean; reported: boolean };

export function ReportForm({ chat, live, reported }: Props): ReactNode {
  const toast = useToast();
  const draft = useDrafts((drafts) => drafts[chat.seat] ?? blank);
  const edit = (change: Partial<Draft>): void => useDrafts.setState({ [chat.seat]: { ...draft, ...change } });
  const [tried, setTried] = useState(false);
  const send = useMutation({
    mutationFn: (form: Required<Draft>) =>
      reportAndLeave("reportChat", { ...form, chatId: chat.id }, { blocked: keepsApart(form.reason) }),
    onSuccess(fate) {
      useDrafts.setState({}, true);
      toast(
        fate === "done"
          ? "Report sent. Thank you for telling us."
          : "Report saved. It’ll be sent as soon as we can reach Porchlight.",
      );
    },
  });
  const checked = reportFormSchema.safeParse(draft);
  const problemWith = (field: keyof Draft): string | undefined =>
    checked.error?.issues.find(({ path }) => path[0] === field)?.message;
  const back = live ? "/chat" : "/summary";

  function submit(): void {
    setTried(true);
    if (checked.success) send.mutate(checked.data, { onSuccess: () => goBack("/summary") });
  }

  if (reported && !send.isPending) {
    return (
      <Screen title="Report" back={back} footer={<Button label="Done" onPress={() => goBack(back)} />}>
        <StatusView
          icon={ShieldCheckIcon}
          tone="live"
          title="You’ve reported this chat"
          message="A campus moderator will look at it."
        />
      </Screen>
    );
  }

  const { username } = chat.peer;
  return (
    <Screen
      title="Report"
      back={back}
      footer={
        <>
          <OfferBanner />
          <InlineError
            message={
              send.error
                ? explain(send.error)
                : tried
                  ? (problemWith("reason") ?? (checked.error && "Shorten the details first."))
                  : null
            }
          />
          <Button
            label={live ? "Send report and end chat" : "Send report"}
            tone="alarm"
            busy={send.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Section title="What happened?" hint={`${username} won’t be told that you reported them.`}>
        <RadioGroup
          label="Reason"
          options={reasonOptions}
          value={draft.reason}
          onChange={(reason) => edit({ reason })}
        />
      </Section>
      {draft.reason === "self_harm" && (
        <SafetyCard
          title="A report may not be read right away"
          message="If they could be in danger, a crisis line can help you work out what to do."
          footnote={
            live
              ? "To alert a moderator and stay with them, go back and choose “I’m worried about them” in the menu."
              : undefined
          }
        />
      )}
      <TextField
        label="Details (optional)"
        multiline
        value={draft.details}
        onChangeText={(details) => edit({ details })}
        counter={{ count: lengthOf(tidyText(draft.details)), max: limits.reportDetailsLength }}
        error={problemWith("details")}
      />
      <Text variant="caption" color="muted">
        A campus moderator will see this, both usernames and an excerpt of the chat, never your e-mail.
        {keepsApart(draft.reason) && ` You and ${username} won’t be matched again.`}
      </Text>
    </Screen>
  );
}
