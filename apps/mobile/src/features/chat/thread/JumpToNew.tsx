import { ArrowDownIcon } from "phosphor-react-native/src/icons/ArrowDown";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { Appear } from "@/components/Appear";
import { Button } from "@/components/Button";
import { radius, space } from "@/theme/tokens";

/** Shown while the reader is scrolled back. It counts the peer's messages from the moment it appears. */
export function JumpToNew({ received, onPress }: { received: number; onPress: () => void }): ReactNode {
  const [seen] = useState(received);
  const unseen = received - seen;
  const label = unseen > 1 ? `${unseen} new messages` : "1 new message";
  return (
    <Appear style={styles.place}>
      <Button
        compact
        icon={ArrowDownIcon}
        label={unseen > 0 ? label : "Latest"}
        variant={unseen > 0 ? "solid" : "second"}
        onPress={onPress}
        style={styles.pill}
      />
    </Appear>
  );
}

const styles = StyleSheet.create({
  place: { position: "absolute", bottom: space.sm, alignSelf: "center" },
  pill: { borderRadius: radius.full, paddingHorizontal: space.lg },
});
