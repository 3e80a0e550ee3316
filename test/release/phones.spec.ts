import path from "node:path";
import { expect, test } from "@playwright/test";
import { execa } from "execa";
import { quietExpo } from "../../dev/stack/expo";
import { fromRoot } from "../../dev/stack/settings";
import { buildApp, exampleSettings, expectOnlyShippedCode } from "./release";

test("the iOS and Android bundles compile for Hermes and hold nothing of dev/ or test/", async () => {
  const folder = await buildApp("phones");
  for (const platform of ["ios", "android"]) {
    await expectOnlyShippedCode(
      path.join(folder, "_expo/static/js", platform),
      fromRoot(),
      "apps/mobile/entry/index.tsx",
    );
  }
});

test("the native projects open sign-in links and ask for no more than the app uses", async () => {
  const { stdout } = await execa("expo", ["config", "--type=introspect", "--json"], {
    cwd: fromRoot("apps/mobile"),
    preferLocal: true,
    env: { ...quietExpo, ...exampleSettings },
  });
  const { ios, android } = JSON.parse(stdout);

  expect(ios.bundleIdentifier).toBe(exampleSettings.APP_ID);
  expect(ios.entitlements).toEqual({
    "aps-environment": expect.any(String),
    "com.apple.developer.associated-domains": [
      "applinks:demo-example.firebaseapp.com",
      "applinks:porchlight.example",
    ],
  });
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"))).toEqual([]);

  expect(android).toMatchObject({ package: exampleSettings.APP_ID, allowBackup: false });
  expect(android.intentFilters[0]).toMatchObject({
    autoVerify: true,
    data: { host: "demo-example.firebaseapp.com", pathPrefix: "/__/auth/links" },
  });
  const asked = (android.permissions ?? []).filter((name) => !android.blockedPermissions.includes(name));
  expect(["android.permission.INTERNET"]).toEqual(expect.arrayContaining(asked));
});
