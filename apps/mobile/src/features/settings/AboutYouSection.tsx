import { languageNames } from "@porchlight/domain/user";
import { router } from "expo-router";
import { ChatsCircleIcon } from "phosphor-react-native/src/icons/ChatsCircle";
import { TranslateIcon } from "phosphor-react-native/src/icons/Translate";
import { UserIcon } from "phosphor-react-native/src/icons/User";
import type { ReactNode } from "react";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { genderNames } from "@/features/account/GenderPicker";
import { firstFew } from "@/features/profile/firstFew";
import { useTopicLabel } from "@/features/session/useTopics";
import { usePreferences } from "./usePreferences";

export function AboutYouSection(): ReactNode {
  const { topics, languages, gender } = usePreferences().preferences;
  const topicLabel = useTopicLabel();
  return (
    <Section title="About you">
      <ListGroup>
        <ListRow
          icon={ChatsCircleIcon}
          title="Topics"
          subtitle={firstFew(topics.map(topicLabel))}
          onPress={() => router.navigate("/settings/topics")}
        />
        <ListRow
          icon={TranslateIcon}
          title="Languages"
          subtitle={firstFew(languages.map((language) => languageNames[language]))}
          onPress={() => router.navigate("/settings/languages")}
        />
        <ListRow
          icon={UserIcon}
          title="Gender"
          subtitle={genderNames[gender]}
          onPress={() => router.navigate("/settings/gender")}
        />
      </ListGroup>
    </Section>
  );
}
