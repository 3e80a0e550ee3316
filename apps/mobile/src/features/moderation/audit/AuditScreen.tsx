import { watchAuditLog } from "@porchlight/client/moderation";
import type { AuditEntry } from "@porchlight/domain/moderation";
import { router } from "expo-router";
import { ClipboardTextIcon } from "phosphor-react-native/src/icons/ClipboardText";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { StatusView } from "@/components/StatusView";
import { NotLoaded } from "../NotLoaded";
import { SectionScreen } from "../SectionScreen";
import { useLivePages } from "../useLive";
import { useNow } from "../useNow";
import { momentOf } from "../wording";
import { deeds } from "./deeds";

export function AuditScreen(): ReactNode {
  const now = useNow();
  const log = useLivePages<AuditEntry>("audit", (desk, watcher, count) =>
    watchAuditLog(desk, count, watcher),
  );
  const rows = log.data?.map(({ id, moderatorName, action, about, caseId, createdAt }) => {
    const { did, ...look } = deeds[action];
    return (
      <ListRow
        key={id}
        {...look}
        title={`${moderatorName} ${did} ${about}`}
        subtitle={momentOf(createdAt, now)}
        onPress={
          caseId
            ? () => router.push({ pathname: "/moderation/item/[id]", params: { id: caseId } })
            : undefined
        }
      />
    );
  });
  return (
    <SectionScreen section="Audit log">
      <Section
        title="Audit log"
        hint="Who did what, newest first. No moderator can change or remove an entry."
      >
        {!rows && <NotLoaded source={log} />}
        {rows?.length === 0 && (
          <StatusView
            icon={ClipboardTextIcon}
            message="Each action that a moderator takes is recorded here."
          />
        )}
        {rows && rows.length > 0 && <ListGroup>{rows}</ListGroup>}
        {log.showMore && <Button label="Show more" variant="second" onPress={log.showMore} />}
      </Section>
    </SectionScreen>
  );
}
