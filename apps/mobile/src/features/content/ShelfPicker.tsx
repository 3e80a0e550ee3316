import type { Category } from "@porchlight/domain/content/categories";
import { BookmarkSimpleIcon } from "phosphor-react-native/src/icons/BookmarkSimple";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { Chip } from "@/components/Chip";
import { Row } from "@/components/Layout";
import { sizes, space } from "@/theme/tokens";
import type { Shelf } from "./shelfItems";

type Props = { categories: Category[]; shelf: Shelf; onChoose: (shelf: Shelf) => void };

export function ShelfPicker({ categories, shelf, onChoose }: Props): ReactNode {
  // A mouse cannot swipe, so a roomy window shows every chip.
  const { width, height } = useWindowDimensions();
  const roomy = Math.min(width, height) > sizes.column;
  const chips = (
    <Row role="radiogroup" aria-label="Category" wrap={roomy} style={styles.chips}>
      <Chip role="radio" label="All" selected={shelf === "all"} onPress={() => onChoose("all")} />
      <Chip
        role="radio"
        label="Saved"
        icon={BookmarkSimpleIcon}
        selected={shelf === "saved"}
        onPress={() => onChoose("saved")}
      />
      {categories.map((category) => (
        <Chip
          key={category.key}
          role="radio"
          label={category.label}
          selected={shelf === category}
          onPress={() => onChoose(category)}
        />
      ))}
    </Row>
  );
  if (roomy) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
});
