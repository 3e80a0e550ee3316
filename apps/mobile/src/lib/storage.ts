import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";

export type StorageKey = `porchlight:${string}`;

/** For what belongs to the device and outlives a sign-out. */
export function deviceKey(name: string): StorageKey {
  return `porchlight:device:${name}`;
}

/** For what belongs to one account. Browser tabs share a store, so the key carries the uid. */
export function personalKey(uid: string, name: string): StorageKey {
  return `porchlight:personal:${uid}:${name}`;
}

/** Null when nothing is stored, or when what is stored no longer fits the schema. */
export async function readStored<Value>(key: StorageKey, schema: z.ZodType<Value>): Promise<Value | null> {
  try {
    const text = await AsyncStorage.getItem(key);
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Stores a value as JSON; null removes it. */
export function writeStored(key: StorageKey, value: unknown): Promise<void> {
  return value === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, JSON.stringify(value));
}

export async function clearPersonal(uid: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(personalKey(uid, ""))));
}
