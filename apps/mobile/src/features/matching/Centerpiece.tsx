import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column } from "@/components/Layout";
import { Text } from "@/components/Text";
import { useAnnouncement } from "@/lib/useAnnouncement";

type Props = { picture: ReactNode; title: string; message?: string; children?: ReactNode };

/** A picture over a few words, in the middle of whatever room the screen has. */
export function Centerpiece({ picture, title, message, children }: Props): ReactNode {
  useAnnouncement(title);
  return (
    <Column align="center" justify="center" style={styles.area}>
      {picture}
      <Column role="status" gap="sm" style={styles.words}>
        <Text variant="title" level={2} center>
          {title}
        </Text>
        {message ? (
          <Text color="muted" center>
            {message}
          </Text>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ area: { flexGrow: 1 }, words: { width: "100%", maxWidth: 400 } });
