export { RequestScreen as default } from "@/features/matching/request/RequestScreen";
