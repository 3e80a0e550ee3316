import { limits } from "@porchlight/domain/limits";
import { explain, type RefusalReason, refusalText } from "@porchlight/domain/refusal";
import { createScreen } from "@porchlight/domain/safety/screen";
import { lengthOf, tidyLine } from "@porchlight/domain/text";
import { useLocalSearchParams } from "expo-router";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import { type ReactNode, useState } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { Screen } from "@/components/Screen";
import { Sheet } from "@/components/Sheet";
import { TextField } from "@/components/TextField";
import { StepIntro } from "@/features/account/StepIntro";
import { TopicPicker } from "@/features/account/TopicPicker";
import { SafetyCard } from "@/features/chat/SafetyCard";
import { useTopics } from "@/features/session/useTopics";
import { useOnline } from "@/lib/useOnline";
import { useAskForChat } from "../useAskForChat";
import { useRequestDraft } from "./requestDraft";

const screen = createScreen();
const noteRefusals: RefusalReason[] = ["note_toxic", "note_too_long"];

export function RequestForm(): ReactNode {
  const online = useOnline();
  const { data: topics, refetch: refetchTopics } = useTopics();
  const { topic: linkedTopicId } = useLocalSearchParams<{ topic?: string }>();
  const draftTopicId = useRequestDraft((draft) => draft.topicId);
  const [selectedTopicId, setSelectedTopicId] = useState(linkedTopicId ?? draftTopicId);
  const topicId = topics?.find(({ id }) => id === selectedTopicId)?.id;
  const typed = useRequestDraft((draft) => draft.note);
  const note = tidyLine(typed);
  const [tried, setTried] = useState(false);
  const [cardOpen, setCardOpen] = useState(false);
  const ask = useAskForChat();

  const refusal = lengthOf(note) > limits.noteLength ? "note_too_long" : ask.data?.refusal;
  const aboutNote = refusal && noteRefusals.includes(refusal);
  const problem =
    (tried && !topicId && "Pick a topic first.") ||
    (ask.error && explain(ask.error)) ||
    // On a small screen, the note and its own error may be out of view.
    (ask.data?.refusal && (aboutNote ? "Change your note first." : refusalText[ask.data.refusal]));

  /** Waiting shows the card for a note that goes through. One that does not must still bring it. */
  function screenHere(): void {
    setCardOpen(screen(note).crisis !== "none");
  }

  function selectTopic(id: string | undefined): void {
    setSelectedTopicId(id);
    useRequestDraft.setState({ topicId: id });
  }

  function submit(): void {
    if (ask.isPending || !online) return;
    setTried(true);
    if (!topicId) return screenHere();
    ask.mutate(
      { topicId, note },
      {
        onError: screenHere,
        onSuccess(answer) {
          if (answer.refusal === "unknown_topic") void refetchTopics();
          setCardOpen(answer.refusal !== null && answer.crisis !== "none");
        },
      },
    );
  }

  return (
    <Screen
      title="Request a chat"
      footer={
        <>
          {!online && (
            <Banner
              icon={WifiSlashIcon}
              title="You’re offline"
              message="You can request a chat once you’re connected."
            />
          )}
          <InlineError message={problem} />
          <Button label="Find a peer" disabled={!online} busy={ask.isPending} onPress={submit} />
        </>
      }
    >
      <StepIntro title="What’s it about?">We’ll look for someone who has been through it.</StepIntro>
      <TopicPicker single value={topicId ? [topicId] : []} onChange={([id]) => selectTopic(id)} />
      <TextField
        label="Add a note (optional)"
        placeholder="A few words are plenty"
        hint="Helpers see only the topic and this note."
        error={aboutNote ? refusalText[refusal] : null}
        counter={{ count: lengthOf(note), max: limits.noteLength }}
        value={typed}
        onChangeText={(text) => {
          useRequestDraft.setState({ note: text });
          if (!ask.isPending) ask.reset();
        }}
        autoComplete="off"
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      {!online && screen(note).crisis !== "none" && <SafetyCard />}
      <Sheet open={cardOpen} onClose={() => setCardOpen(false)} title="Your request hasn’t been sent">
        <SafetyCard />
      </Sheet>
    </Screen>
  );
}
