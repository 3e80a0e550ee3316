export { SetupLayout as default } from "@/features/account/setup/SetupLayout";
