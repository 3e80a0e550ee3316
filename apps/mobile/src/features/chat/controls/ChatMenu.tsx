import { MenuView } from "@react-native-menu/menu";
import { DotsThreeVerticalIcon } from "phosphor-react-native/src/icons/DotsThreeVertical";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { Icon } from "@/components/Icon";
import { Column } from "@/components/Layout";
import { sizes } from "@/theme/tokens";
import { useTheme } from "@/theme/useTheme";
import { type MenuChoice, menuChoices } from "./menuChoices";

const symbols: Record<MenuChoice, string> = {
  extend: "timer",
  worry: "heart",
  report: "flag",
  end: "xmark.circle",
};

export function ChatMenu({ onChoose }: { onChoose: (choice: MenuChoice) => void }): ReactNode {
  const { scheme } = useTheme();
  return (
    <MenuView
      themeVariant={scheme}
      isAnchoredToRight
      actions={menuChoices.map(({ id, title, grave }) => ({
        id,
        title,
        image: Platform.select({ ios: symbols[id] }),
        attributes: { destructive: grave },
      }))}
      onPressAction={({ nativeEvent }) => onChoose(nativeEvent.event as MenuChoice)}
    >
      <Column
        accessible
        role="button"
        aria-label="Chat menu"
        align="center"
        justify="center"
        style={{ width: sizes.touch, height: sizes.touch }}
      >
        <Icon icon={DotsThreeVerticalIcon} size={22} weight="bold" />
      </Column>
    </MenuView>
  );
}
