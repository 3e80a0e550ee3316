export { ShellLayout as default } from "@/features/shell/ShellLayout";
export { CrashScreen as ErrorBoundary } from "@/features/shell/CrashScreen";
