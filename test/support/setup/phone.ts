import { jest } from "@jest/globals";

// Each library's own stand-in for its native half.
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// Jest does not support import() without an experimental Node flag.
jest.mock("@/features/deferred/importDeferredChunk", () => ({
  importDeferredChunk: async () =>
    require("../../../apps/mobile/src/features/deferred/deferredChunk").deferredChunk,
}));
