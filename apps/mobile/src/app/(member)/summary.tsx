export { SummaryScreen as default } from "@/features/chat/summary/SummaryScreen";
