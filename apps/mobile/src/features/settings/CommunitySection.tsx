import { router } from "expo-router";
import { EyeIcon } from "phosphor-react-native/src/icons/Eye";
import { GraduationCapIcon } from "phosphor-react-native/src/icons/GraduationCap";
import { HandHeartIcon } from "phosphor-react-native/src/icons/HandHeart";
import type { ReactNode } from "react";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";

const pages = [
  { href: "/settings/privacy", icon: EyeIcon, title: "Who can see what" },
  { href: "/settings/rules", icon: HandHeartIcon, title: "Community rules" },
  { href: "/settings/moderators", icon: GraduationCapIcon, title: "Contact your moderators" },
] as const;

export function CommunitySection(): ReactNode {
  return (
    <Section title="Privacy and community">
      <ListGroup>
        {pages.map(({ href, ...row }) => (
          <ListRow key={href} {...row} onPress={() => router.navigate(href)} />
        ))}
      </ListGroup>
    </Section>
  );
}
