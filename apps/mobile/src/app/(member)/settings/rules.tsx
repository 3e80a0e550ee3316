export { RulesScreen as default } from "@/features/settings/CommunityScreens";
