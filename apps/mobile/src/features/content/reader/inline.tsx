import { type ComponentProps, type ReactNode, use } from "react";
import { Text as Span, View } from "react-native";
import type { ASTNode } from "react-native-markdown-display";
import { keyboardPress } from "@/components/keyboardPress";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { contactOfLink } from "@/lib/links";
import { themedStyles } from "@/theme/themedStyles";
import { space } from "@/theme/tokens";
import { codeFont } from "./codeFont";
import { FollowLink } from "./followLink";

type Look = ComponentProps<typeof Text>;

// The title is the page's only first-level heading.
const section: Look = {
  level: 2,
  variant: "subtitle",
  style: { marginTop: space.lg, marginBottom: -space.xs },
};
const subsection: Look = {
  level: 3,
  variant: "heading",
  style: { marginTop: space.sm, marginBottom: -space.sm },
};

function lookWithin({ type, attributes }: ASTNode): Look | undefined {
  if (type.startsWith("heading")) return type <= "heading2" ? section : subsection;
  if (type !== "th" && type !== "td") return undefined;
  const textAlign = (["right", "center"] as const).find((side) => attributes.style === `text-align:${side}`);
  return { variant: type === "th" ? "label" : "body", style: { textAlign } };
}

export function Passage({ parents, children }: { parents: ASTNode[]; children: ReactNode }): ReactNode {
  return (
    <Text variant="reading" selectable {...parents.map(lookWithin).find(Boolean)}>
      {children}
    </Text>
  );
}

export function Mark({
  kind,
  children,
}: {
  kind: "strong" | "em" | "s" | "code_inline";
  children: ReactNode;
}): ReactNode {
  return <Span style={useStyles()[kind]}>{children}</Span>;
}

type LinkProps = { href: string; children: ReactNode };

export function TextLink({ href, children }: LinkProps): ReactNode {
  const styles = useStyles();
  const follow = use(FollowLink);
  const contact = contactOfLink(href);
  if (!contact) return <Span>{children}</Span>;
  const press = (): void => follow(contact);
  return (
    <Span role="link" onPress={press} {...keyboardPress("link", press)} style={styles.link}>
      {children}
    </Span>
  );
}

export function PictureLink({ href, children }: LinkProps): ReactNode {
  const follow = use(FollowLink);
  const contact = contactOfLink(href);
  if (!contact) return <View>{children}</View>;
  return (
    <Touchable role="link" onPress={() => follow(contact)}>
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  strong: { fontWeight: "700" },
  em: { fontStyle: "italic" },
  s: { textDecorationLine: "line-through" },
  code_inline: { ...codeFont, backgroundColor: colors.raised },
  link: { color: colors.action, textDecorationLine: "underline", outlineColor: colors.action },
}));
