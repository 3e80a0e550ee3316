export { AboutStep as default } from "@/features/account/setup/AboutStep";
