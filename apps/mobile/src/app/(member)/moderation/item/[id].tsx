export { ItemRoute as default } from "@/features/moderation/routes";
