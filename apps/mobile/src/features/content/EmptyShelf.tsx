import { router } from "expo-router";
import { BookmarkSimpleIcon } from "phosphor-react-native/src/icons/BookmarkSimple";
import { BookOpenIcon } from "phosphor-react-native/src/icons/BookOpen";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import type { ReactNode } from "react";
import { StatusView } from "@/components/StatusView";
import type { Shelf } from "./shelfItems";

type Props = { shelf: Shelf; searching: boolean; onShowAll: () => void; onClearSearch: () => void };

export function EmptyShelf({ shelf, searching, onShowAll, onClearSearch }: Props): ReactNode {
  if (searching && shelf === "all") {
    return (
      <StatusView
        icon={MagnifyingGlassIcon}
        title="No articles match"
        message="Try fewer words, or different ones."
        action={{ label: "Show all articles", onPress: onClearSearch }}
      />
    );
  }
  if (searching && shelf !== "all") {
    return (
      <StatusView
        icon={MagnifyingGlassIcon}
        title={`No matches in ${shelf === "saved" ? "Saved" : shelf.label}`}
        action={{ label: "Search all articles", onPress: onShowAll }}
      />
    );
  }
  if (shelf === "saved") {
    return (
      <StatusView
        icon={BookmarkSimpleIcon}
        title="Nothing saved yet"
        message="Tap the bookmark on an article to keep it here. Other students and moderators can’t see this list."
        action={{ label: "Browse articles", onPress: onShowAll }}
      />
    );
  }
  return (
    <StatusView
      icon={BookOpenIcon}
      title="No articles yet"
      message="They’ll show up here once they’re published."
      action={{ label: "See Resources", onPress: () => router.navigate("/resources") }}
    />
  );
}
