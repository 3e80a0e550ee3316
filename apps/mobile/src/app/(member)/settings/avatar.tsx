export { AvatarScreen as default } from "@/features/settings/PreferenceScreens";
