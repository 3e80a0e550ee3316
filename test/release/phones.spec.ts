import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { expect, test } from "@playwright/test";
import { execa } from "execa";
import { quietExpo } from "../../dev/stack/expo";
import { fromRoot } from "../../dev/stack/settings";
import { buildApp, exampleSettings, expectOnlyShippedCode } from "./release";

async function runJsonCommand(command, args) {
  const { stdout } = await execa(command, [...args, "--json"], {
    cwd: fromRoot("apps/mobile"),
    preferLocal: true,
    env: { ...quietExpo, ...exampleSettings },
  });
  return JSON.parse(stdout);
}

const readNativeConfig = () => runJsonCommand("expo", ["config", "--type=introspect"]);

/** The permissions that Gradle merges in from autolinked packages. Those of Maven dependencies are not included. */
async function readLibraryPermissions() {
  const [{ modules }, { dependencies }] = await Promise.all(
    ["resolve", "react-native-config"].map((subcommand) =>
      runJsonCommand("expo-modules-autolinking", [subcommand, "--platform=android"]),
    ),
  );
  const projects = [
    ...modules.flatMap((expoModule) => expoModule.projects ?? []),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
  return projects
    .map(({ sourceDir }) => path.join(sourceDir, "src/main/AndroidManifest.xml"))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, "utf8").matchAll(/<uses-permission\s+android:name="([^"]+)"/g),
    ])
    .map(([, permission]) => permission);
}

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
  const { ios, android } = await readNativeConfig();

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
});

test("the Android app requests only the permissions that it uses", async () => {
  const { android } = await readNativeConfig();
  const permissions = new Set([...(android.permissions ?? []), ...(await readLibraryPermissions())]);
  expect([...permissions].filter((name) => !android.blockedPermissions.includes(name)).sort()).toEqual([
    "android.permission.ACCESS_NETWORK_STATE",
    "android.permission.ACCESS_WIFI_STATE",
    "android.permission.INTERNET",
    "android.permission.POST_NOTIFICATIONS",
    "android.permission.VIBRATE",
  ]);
});
