export { QueueRoute as default } from "@/features/moderation/routes";
