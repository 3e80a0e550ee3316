import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    projects: [
      {
        resolve: { alias: { "@": fileURLToPath(new URL("apps/mobile/src", import.meta.url)) } },
        test: { name: "unit", include: ["{apps,packages,tools,dev,content}/**/*.test.ts"] },
      },
    ],
  },
});
