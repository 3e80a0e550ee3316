export { LanguagesScreen as default } from "@/features/settings/PreferenceScreens";
