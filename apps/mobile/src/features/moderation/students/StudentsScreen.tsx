import { call } from "@porchlight/client/call";
import type { Standing } from "@porchlight/domain/moderation";
import { explain } from "@porchlight/domain/refusal";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { Section } from "@/components/Section";
import { useToast } from "@/components/useToast";
import { useClient } from "@/providers/services";
import { SectionScreen } from "../SectionScreen";
import { StudentList } from "./StudentList";

export function StudentsScreen(): ReactNode {
  const client = useClient();
  const queries = useQueryClient();
  const toast = useToast();
  const [chosen, setChosen] = useState<Standing | null>(null);
  const reinstate = useMutation({
    mutationFn: (userId: string) => call(client, "reinstateStudent", { userId }),
    async onSuccess() {
      await queries.invalidateQueries({ queryKey: ["standings"] });
      setChosen(null);
      toast("Student reinstated");
    },
  });

  function choose(student: Standing): void {
    reinstate.reset();
    setChosen(student);
  }

  return (
    <SectionScreen section="Students">
      <Section
        title="Suspended"
        hint="A suspension lasts until it’s lifted here, even if the student makes a new account."
      >
        <StudentList suspended onReinstate={choose} />
      </Section>
      <Section title="Warned" hint="They can still chat. Each warning stays on their record.">
        <StudentList suspended={false} />
      </Section>
      {chosen && (
        <ConfirmSheet
          open
          title={`Reinstate ${chosen.username ?? "this student"}?`}
          message="They can request and join chats again right away. Their warnings stay on record."
          confirmLabel="Reinstate student"
          busy={reinstate.isPending}
          error={reinstate.error && explain(reinstate.error)}
          onConfirm={() => reinstate.mutate(chosen.userId)}
          onClose={() => setChosen(null)}
        />
      )}
    </SectionScreen>
  );
}
