export { SectionsRoute as default } from "@/features/moderation/routes";
