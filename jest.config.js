// Packages that ship JSX, Flow or ES modules, which Jest must compile as Metro does.
const uncompiled = [
  "@?react-native",
  "@?expo",
  "@?firebase",
  "@react-navigation",
  "standard-navigation",
  "@sentry/react-native",
  "@gluestack-ui",
  "@legendapp",
  "@shopify/flash-list",
  "phosphor-react-native",
  "markdown-it",
  "entities",
];

/** Component tests, each run as iOS and as Android. */
export default {
  testTimeout: 60_000,
  maxWorkers: 2,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ["apps/mobile/src", "apps/mobile/entry", "test"],
    testMatch: null,
    testRegex: String.raw`\.phone\.test\.tsx$`,
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: ["react-native-gesture-handler/jestSetup", "./test/support/setup/phone.ts"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/apps/mobile/src/$1" },
    transform: {
      [String.raw`\.m?[jt]sx?$`]: [
        "babel-jest",
        {
          presets: ["babel-preset-expo"],
          // app.json enables the React Compiler, so tests run the memoized code that ships.
          caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true },
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${uncompiled.join("|")})`, "/@react-native/babel-preset/"],
  })),
};
