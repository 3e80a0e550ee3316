import { type ReportReason, reportReasonSchema } from "@porchlight/domain/report";

export const reasonLabels: Record<ReportReason, string> = {
  harassment: "Harassment",
  toxic: "Toxic",
  self_harm: "Self-harm concern",
  spam: "Spam",
  other: "Other",
};

const hints: Record<ReportReason, string> = {
  harassment: "Pressure, sexual messages or asking who you are",
  toxic: "Insults, hate or threats",
  self_harm: "You’re worried they might hurt themselves",
  spam: "Ads, scams or nonsense",
  other: "Something else felt wrong",
};

export const reasonOptions = reportReasonSchema.options.map((value) => ({
  value,
  label: reasonLabels[value],
  hint: hints[value],
}));
