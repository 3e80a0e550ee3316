import { genderSchema, type Preferences } from "@porchlight/domain/user";
import type { ComponentType, ReactNode } from "react";
import { Avatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { RadioGroup } from "@/components/RadioGroup";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { AvatarChooser } from "@/features/account/AvatarChooser";
import { genderNames } from "@/features/account/GenderPicker";
import { LanguagePicker } from "@/features/account/LanguagePicker";
import { TopicPicker } from "@/features/account/TopicPicker";
import { useMe } from "@/features/session/session";
import { LockBanner } from "./LockBanner";
import { usePreferences } from "./usePreferences";

type PickerProps<Field extends keyof Preferences> = {
  value: Preferences[Field];
  onChange: (value: Preferences[Field]) => void;
  disabled: boolean;
};

type Props<Field extends keyof Preferences> = {
  field: Field;
  title: string;
  intro: string;
  picker: ComponentType<PickerProps<Field>>;
};

function PickerScreen<Field extends keyof Preferences>({
  field,
  title,
  intro,
  picker: Picker,
}: Props<Field>): ReactNode {
  const { preferences, change, locked, saving } = usePreferences();
  return (
    <Screen title={title} back="/settings">
      <LockBanner />
      <Text color="muted">{intro}</Text>
      <Picker value={preferences[field]} onChange={(value) => change({ [field]: value })} disabled={locked} />
      {!locked && (
        <Text variant="caption" color="muted">
          {saving ? "Saving…" : "Changes save as you make them."}
        </Text>
      )}
    </Screen>
  );
}

function AvatarPickerWithPreview(props: PickerProps<"avatarId">): ReactNode {
  const { username } = useMe();
  return (
    <>
      <Card gap="sm" style={{ alignItems: "center" }}>
        <Avatar id={props.value} size={88} />
        <Text variant="heading" center>
          {username}
        </Text>
      </Card>
      <AvatarChooser {...props} />
    </>
  );
}

export function AvatarScreen(): ReactNode {
  return (
    <PickerScreen
      field="avatarId"
      title="Avatar"
      intro="Other students see this beside your username, from your next chat on."
      picker={AvatarPickerWithPreview}
    />
  );
}

export function TopicsScreen(): ReactNode {
  return (
    <PickerScreen
      field="topics"
      title="Topics"
      intro="What have you been through? With your light on, you’re asked only about these. Keep at least one."
      picker={TopicPicker}
    />
  );
}

function ExpandedLanguagePicker(props: PickerProps<"languages">): ReactNode {
  return <LanguagePicker initiallyExpanded {...props} />;
}

export function LanguagesScreen(): ReactNode {
  return (
    <PickerScreen
      field="languages"
      title="Languages"
      intro="Which are you comfortable chatting in? They’re used only for matching, and no other student sees them."
      picker={ExpandedLanguagePicker}
    />
  );
}

const genderOptions = genderSchema.options.map((value) => ({ value, label: genderNames[value] }));

function GenderRadioGroup(props: PickerProps<"gender">): ReactNode {
  return <RadioGroup label="Gender" options={genderOptions} {...props} />;
}

export function GenderScreen(): ReactNode {
  return (
    <PickerScreen
      field="gender"
      title="Gender"
      intro="This is used only for same-gender matching, and no other student sees it. If you prefer not to say, that kind of matching is off for you."
      picker={GenderRadioGroup}
    />
  );
}
