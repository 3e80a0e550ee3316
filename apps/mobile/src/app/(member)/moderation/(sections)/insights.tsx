export { InsightsRoute as default } from "@/features/moderation/routes";
