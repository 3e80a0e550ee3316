import { call } from "@porchlight/client/call";
import type { Resource } from "@porchlight/domain/content";
import { explain } from "@porchlight/domain/refusal";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { PushPinIcon } from "phosphor-react-native/src/icons/PushPin";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { type ReactNode, useState } from "react";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { IconAction } from "@/components/IconAction";
import { useToast } from "@/components/useToast";
import { formatHours } from "@/features/resources/formatHours";
import { kindLooks } from "@/features/resources/kindLooks";
import { ActionListRow } from "../ActionListRow";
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
    <>
      <ActionListRow
        icon={icon}
        tone={tone}
        title={name}
        subtitle={`${dotted(label, pinned && "Pinned", hours && formatHours(hours))}\n${dotted(phone, text && `Text ${text}`, url?.replace(/^https:\/\/|\/$/g, ""))}`}
        actions={
          <>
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
          </>
        }
      />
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
    </>
  );
}
