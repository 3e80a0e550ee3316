import { expect, test } from "vitest";
import { scrubReport } from "./scrubReport";

test("a phone's report keeps where it crashed and on what, and nothing about whose it is", () => {
  const frames = [
    { filename: "app:///main.jsbundle", function: "send", lineno: 1, colno: 20 },
    { filename: "app:///index.android.bundle", function: "send", lineno: 1, colno: 20 },
    { filename: "app:///index-8d47.js", function: "send", lineno: 1, colno: 20 },
  ];
  const report = scrubReport(
    {
      user: { id: "Riley" },
      extra: { componentStack: "Riley" },
      breadcrumbs: [{ message: "Riley" }],
      contexts: { device: { name: "Riley’s iPhone", model: "iPhone17,1" }, os: { name: "iOS" } },
      exception: {
        values: [
          {
            type: "Error",
            value: "Riley",
            stacktrace: { frames: [...frames, { filename: "app:///sign-in?Riley.js" }] },
          },
        ],
      },
    },
    { code: "Riley said hi" },
  );

  expect(JSON.stringify(report)).not.toContain("Riley");
  expect(report.exception.values).toMatchObject([{ type: "Error", stacktrace: { frames } }]);
  expect(report.contexts).toMatchObject({ device: { model: "iPhone17,1" }, os: { name: "iOS" } });
});
