export { RulesStep as default } from "@/features/account/setup/RulesStep";
