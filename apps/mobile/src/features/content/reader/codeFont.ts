import { Platform } from "react-native";
import { typography } from "@/theme/tokens";

export const codeFont = {
  fontFamily: Platform.select({ ios: "Menlo", default: "monospace" }),
  fontSize: typography.body.fontSize,
};
