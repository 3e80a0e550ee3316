export { LookStep as default } from "@/features/account/setup/LookStep";
