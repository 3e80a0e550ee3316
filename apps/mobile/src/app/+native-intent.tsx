export { routeOfLink as redirectSystemPath } from "@/features/account/signIn/routeOfLink";
