import { type AvatarId, avatarIds } from "@porchlight/domain/user";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Avatar } from "@/components/Avatar";
import { getRadioTabIndex } from "@/components/getRadioTabIndex";
import { Touchable } from "@/components/Touchable";
import { themedStyles } from "@/theme/themedStyles";
import { radius, sizes, space } from "@/theme/tokens";
import { useIsSmallScreen } from "@/theme/useIsSmallScreen";

const AVATAR_TO_CELL_RATIO = 0.75;
const MAX_AVATAR_SIZE = 75;

type Props = { value: AvatarId | null; onChange: (avatarId: AvatarId) => void; disabled?: boolean };

export function AvatarChooser({ value, onChange, disabled }: Props): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  // Fewer rows on a small screen keep the usernames below in view.
  const columnCount = useIsSmallScreen() ? 6 : 4;
  const cellWidth = (Math.min(width, sizes.column) - 2 * space.lg) / columnCount;
  const size = Math.min(Math.round(cellWidth * AVATAR_TO_CELL_RATIO), MAX_AVATAR_SIZE);
  return (
    <View role="radiogroup" aria-label="Avatar" style={styles.grid}>
      {avatarIds.map((id) => (
        <View key={id} style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}>
          <Touchable
            role="radio"
            aria-label={id.charAt(0).toUpperCase() + id.slice(1)}
            aria-checked={id === value}
            tabIndex={getRadioTabIndex(id, avatarIds, value)}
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
  grid: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", rowGap: space.xxs },
  cell: { alignItems: "center" },
  ring: { padding: space.xxs, borderRadius: radius.full, borderWidth: 3, borderColor: "transparent" },
  chosen: { borderColor: colors.action },
}));
