export { ResourcesRoute as default } from "@/features/moderation/routes";
