import { call } from "@porchlight/client/call";
import type { Resource } from "@porchlight/domain/content";
import { explain } from "@porchlight/domain/refusal";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { PushPinIcon } from "phosphor-react-native/src/icons/PushPin";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { IconAction } from "@/components/IconAction";
import { Row } from "@/components/Layout";
import { ListRow } from "@/components/ListRow";
import { useToast } from "@/components/useToast";
import { kindLooks } from "@/features/resources/kindLooks";
import { space } from "@/theme/tokens";
import { dotted } from "../wording";
import { useResourceChange } from "./useResourceChange";

export function OwnResourceRow({ resource, onEdit }: { resource: Resource; onEdit: () => void }): ReactNode {
  const { id, name, phone, text, url, hours, pinned } = resource;
  const { label, icon, tone } = kindLooks[resource.kind];
  const toast = useToast();
  const [removing, setRemoving] = useState(false);
  const pin = useResourceChange((client, to: boolean) => call(client, "pinResource", { id, pinned: to }));
  const remove = useResourceChange<void>(async (client) => {
    await call(client, "removeResource", { id });
    toast("Resource removed");
  });

  return (
    <Row gap="none" justify="flex-end" wrap>
      <ListRow
        icon={icon}
        tone={tone}
        title={name}
        subtitle={`${dotted(label, pinned && "Pinned", hours)}\n${dotted(phone, text && `Text ${text}`, url?.replace(/^https:\/\/|\/$/g, ""))}`}
        style={styles.words}
      />
      <Row gap="none" style={styles.actions}>
        <IconAction
          icon={PushPinIcon}
          label={`${pinned ? "Unpin" : "Pin"} ${name}`}
          color={pinned ? "action" : "muted"}
          weight={pinned ? "fill" : "regular"}
          onPress={() => pin.mutate(!pinned, { onError: (error) => toast(explain(error), "error") })}
        />
        <IconAction icon={PencilSimpleIcon} label={`Edit ${name}`} color="muted" onPress={onEdit} />
        <IconAction
          icon={TrashIcon}
          label={`Remove ${name}`}
          color="muted"
          onPress={() => setRemoving(true)}
        />
      </Row>
      <ConfirmSheet
        open={removing}
        title={`Remove ${name}?`}
        message="Students will no longer find it in Resources."
        confirmLabel="Remove resource"
        tone="alarm"
        busy={remove.isPending}
        error={remove.error && explain(remove.error)}
        onConfirm={remove.mutate}
        onClose={() => setRemoving(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // On a phone the actions drop to a line of their own.
  words: { flexGrow: 1, flexBasis: 260 },
  actions: { paddingHorizontal: space.sm, paddingVertical: space.xs },
});
