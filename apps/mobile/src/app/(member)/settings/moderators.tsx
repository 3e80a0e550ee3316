export { ModeratorsScreen as default } from "@/features/settings/CommunityScreens";
