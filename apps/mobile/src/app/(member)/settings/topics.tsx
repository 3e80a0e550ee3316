export { TopicsScreen as default } from "@/features/settings/PreferenceScreens";
