import { loadLocalScreen } from "@porchlight/client/chat/localScreen";
import { ToastHost } from "@/components/ToastHost";
import { ChatScreen } from "@/features/chat/ChatScreen";
import { SummaryScreen } from "@/features/chat/summary/SummaryScreen";
import { ContentScreen } from "@/features/content/ContentScreen";
import { ArticleScreen } from "@/features/content/reader/ArticleScreen";
import { OfferScreen } from "@/features/matching/offer/OfferScreen";
import { RequestScreen } from "@/features/matching/request/RequestScreen";
import { WaitingScreen } from "@/features/matching/waiting/WaitingScreen";
import { HistoryScreen } from "@/features/profile/HistoryScreen";
import { ProfileScreen } from "@/features/profile/ProfileScreen";
import { ReportScreen } from "@/features/report/ReportScreen";
import { ResourcesScreen } from "@/features/resources/ResourcesScreen";
import { ModeratorsScreen, PrivacyScreen, RulesScreen } from "@/features/settings/CommunityScreens";
import { DeleteAccountScreen } from "@/features/settings/DeleteAccountScreen";
import {
  AvatarScreen,
  GenderScreen,
  LanguagesScreen,
  TopicsScreen,
} from "@/features/settings/PreferenceScreens";
import { SettingsScreen } from "@/features/settings/SettingsScreen";

/**
 * The students' code that sign-in and Home do not need. It is a single chunk because Expo moves any module that
 * two chunks share into the initial download.
 */
export const deferredChunk = {
  loadLocalScreen,
  ToastHost,
  screens: {
    ArticleScreen,
    AvatarScreen,
    ChatScreen,
    ContentScreen,
    DeleteAccountScreen,
    GenderScreen,
    HistoryScreen,
    LanguagesScreen,
    ModeratorsScreen,
    OfferScreen,
    PrivacyScreen,
    ProfileScreen,
    ReportScreen,
    RequestScreen,
    ResourcesScreen,
    RulesScreen,
    SettingsScreen,
    SummaryScreen,
    TopicsScreen,
    WaitingScreen,
  },
};
