export { GenderScreen as default } from "@/features/settings/PreferenceScreens";
