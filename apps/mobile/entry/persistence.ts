import AsyncStorage from "@react-native-async-storage/async-storage";
import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from "firebase/auth";

// The SDK's React Native build exports this, but its types are the browser build's.
declare module "firebase/auth" {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** Keeps a student signed in after a restart. */
export const persistence = getReactNativePersistence(AsyncStorage);
