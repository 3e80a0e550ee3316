import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";

export type StorageKey = `porchlight:${string}`;

const PERSONAL = "porchlight:personal:";

/** For what belongs to the device and outlives a sign-out. */
export function deviceKey(name: string): StorageKey {
  return `porchlight:device:${name}`;
}

/** For what belongs to one account. Browser tabs share a store, so the key carries the uid. */
export function personalKey(uid: string, name: string): StorageKey {
  return `${PERSONAL}${uid}:${name}`;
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

/** Removes what one account keeps here, or every account, and says whether there was anything. */
export async function clearPersonal(uid?: string): Promise<boolean> {
  const prefix = uid ? personalKey(uid, "") : PERSONAL;
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  await AsyncStorage.multiRemove(keys);
  return keys.length > 0;
}
