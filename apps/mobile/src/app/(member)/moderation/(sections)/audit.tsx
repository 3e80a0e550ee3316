export { AuditRoute as default } from "@/features/moderation/routes";
