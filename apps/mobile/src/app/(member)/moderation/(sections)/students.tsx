export { StudentsRoute as default } from "@/features/moderation/routes";
