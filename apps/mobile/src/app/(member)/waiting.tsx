export { WaitingScreen as default } from "@/features/matching/waiting/WaitingScreen";
