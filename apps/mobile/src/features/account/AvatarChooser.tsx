import { type AvatarId, avatarIds } from "@porchlight/domain/user";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Avatar } from "@/components/Avatar";
import { Touchable } from "@/components/Touchable";
import { themedStyles } from "@/theme/themedStyles";
import { radius, sizes, space } from "@/theme/tokens";

type Props = { value: AvatarId | null; onChange: (avatarId: AvatarId) => void; disabled?: boolean };

export function AvatarChooser({ value, onChange, disabled }: Props): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const size = Math.min(Math.round(width / 6), sizes.column / 8);
  return (
    <View role="radiogroup" aria-label="Avatar" style={styles.grid}>
      {avatarIds.map((id) => (
        <View key={id} style={styles.cell}>
          <Touchable
            role="radio"
            aria-label={id.charAt(0).toUpperCase() + id.slice(1)}
            aria-checked={id === value}
            disabled={disabled}
            onPress={() => onChange(id)}
            style={[styles.ring, id === value && styles.chosen]}
          >
            <Avatar id={id} size={size} />
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: space.xxs },
  cell: { width: "25%", alignItems: "center" },
  ring: { padding: space.xxs, borderRadius: radius.full, borderWidth: 3, borderColor: "transparent" },
  chosen: { borderColor: colors.action },
}));
