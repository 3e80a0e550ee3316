import { call } from "@porchlight/client/call";
import { type Resource, resourceKindSchema } from "@porchlight/domain/content";
import { limits } from "@porchlight/domain/limits";
import { explain } from "@porchlight/domain/refusal";
import { type ResourceForm, resourceFormSchema } from "@porchlight/domain/resourceForm";
import { lengthOf, tidyLine } from "@porchlight/domain/text";
import { randomUUID } from "expo-crypto";
import { type ComponentProps, type ReactNode, useState } from "react";
import { useWindowDimensions } from "react-native";
import { Button } from "@/components/Button";
import { Checkbox } from "@/components/Checkbox";
import { Chip } from "@/components/Chip";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { getRadioTabIndex } from "@/components/getRadioTabIndex";
import { InlineError } from "@/components/InlineError";
import { Column, Row } from "@/components/Layout";
import { Sheet } from "@/components/Sheet";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { useToast } from "@/components/useToast";
import { kindLooks } from "@/features/resources/kindLooks";
import { sizes } from "@/theme/tokens";
import { useResourceChange } from "./useResourceChange";

const labels = {
  name: "Name",
  phone: "Phone number",
  text: "Number for texts",
  url: "Website",
  hours: "Hours",
  description: "Description",
};
type TextName = keyof typeof labels;

function formOf(resource?: Resource): ResourceForm {
  return {
    name: resource?.name ?? "",
    kind: resource?.kind ?? "counseling",
    description: resource?.description ?? "",
    phone: resource?.phone ?? "",
    text: resource?.text ?? "",
    url: resource?.url ?? "",
    hours: resource?.hours ?? "",
    pinned: resource?.pinned ?? false,
  };
}

/** Edits `resource`, or adds one without it. */
export function ResourceEditor({
  resource,
  onClose,
}: {
  resource?: Resource;
  onClose: () => void;
}): ReactNode {
  const toast = useToast();
  const [id] = useState(() => resource?.id ?? randomUUID());
  const { fontScale } = useWindowDimensions();
  const [form, setForm] = useState(formOf(resource));
  const [tried, setTried] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const save = useResourceChange<void>(async (client) => {
    await call(client, resource ? "editResource" : "addResource", { id, form });
    toast("Resource saved");
    onClose();
  });
  const issues = resourceFormSchema.safeParse(form).error?.issues ?? [];
  const edited = JSON.stringify(form) !== JSON.stringify(formOf(resource));

  function submit(): void {
    setTried(true);
    if (issues.length === 0 && !save.isPending) save.mutate();
  }

  function field(name: TextName): ComponentProps<typeof TextField> {
    return {
      label: labels[name],
      value: form[name],
      onChangeText: (text) => setForm((earlier) => ({ ...earlier, [name]: text })),
      onSubmitEditing: submit,
      error: tried ? issues.find(({ path }) => path[0] === name)?.message : null,
    };
  }

  // A field that needs fixing may have scrolled out of sight.
  const toFix = issues.map(({ path }) => labels[path[0] as TextName]).join(", ");
  const problem =
    tried && issues.length > 0 ? `Check these first: ${toFix}` : save.error && explain(save.error);
  return (
    <Sheet
      open
      title={resource ? "Edit resource" : "Add a resource"}
      onClose={edited ? () => setLeaving(true) : onClose}
      footer={
        <>
          <InlineError message={problem} />
          <Button label="Save resource" busy={save.isPending} onPress={submit} />
        </>
      }
    >
      <TextField {...field("name")} autoCapitalize="words" />
      <Column gap="sm">
        <Text variant="label">Kind</Text>
        <Row role="radiogroup" aria-label="Kind" wrap>
          {resourceKindSchema.options.map((kind) => (
            <Chip
              key={kind}
              role="radio"
              tile
              icon={kindLooks[kind].icon}
              style={{ flexGrow: 1, flexBasis: sizes.tile * fontScale, minWidth: "40%" }}
              label={kindLooks[kind].label}
              selected={kind === form.kind}
              tabIndex={getRadioTabIndex(kind, resourceKindSchema.options, form.kind)}
              onPress={() => setForm({ ...form, kind })}
            />
          ))}
        </Row>
      </Column>
      <TextField
        {...field("phone")}
        hint="One phone number, text number or website is enough."
        inputMode="tel"
      />
      <TextField
        {...field("text")}
        hint="With the word to send, if it has one: HOME to 741741."
        autoCorrect={false}
      />
      <TextField {...field("url")} inputMode="url" autoCapitalize="none" autoCorrect={false} />
      <TextField {...field("hours")} placeholder="Mon–Fri 9am–5pm" />
      <TextField
        {...field("description")}
        hint="What it’s for, and where to find it."
        multiline
        counter={{ count: lengthOf(tidyLine(form.description)), max: limits.resourceDescriptionLength }}
      />
      <Checkbox
        label="Pin near the top"
        checked={form.pinned}
        onChange={(pinned) => setForm({ ...form, pinned })}
      />
      <ConfirmSheet
        open={leaving}
        title="Discard your changes?"
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        tone="alarm"
        onConfirm={onClose}
        onClose={() => setLeaving(false)}
      />
    </Sheet>
  );
}
