import { attempt } from "@porchlight/functions/store/attempt";
import { afterAll, expect, test, vi } from "vitest";
import { services } from "../support/services";

const scratch = services.db.collection("scratch");
afterAll(() => services.db.recursiveDelete(scratch));

test("simultaneous steps on one document all count", async () => {
  const ref = await scratch.add({ count: 0 });
  const add = async (change) => ((await change.read(ref))[0].count += 1);
  await Promise.all(Array.from({ length: 10 }, () => attempt(services, add)));
  expect((await ref.get()).data()).toEqual({ count: 10 });
});

test("a step that throws writes nothing and starts no follow-up", async () => {
  const [ref, followUp] = [scratch.doc(), vi.fn()];
  const step = async (change) => {
    change.put(ref, { made: true });
    change.afterWrite.push(followUp);
    throw new Error("no");
  };
  await expect(attempt(services, step)).rejects.toThrow("no");
  expect((await ref.get()).exists).toBe(false);
  expect(followUp).not.toHaveBeenCalled();
});

test("a stale guess is never acted on, whether or not the step writes", async () => {
  const ref = await scratch.add({ open: true, count: 0 });
  const pass = async (change) => {
    const made = scratch.doc();
    const [gate] = await change.guess(ref, made);
    if (!gate.open || gate.count === 2) return false;
    gate.count += 1;
    return Boolean(change.put(made, {}));
  };
  const passes = async () => (await attempt(services, pass)).result;

  expect(await passes()).toBe(true);
  await ref.update({ open: false });
  expect(await passes()).toBe(false);
  await ref.update({ open: true });
  expect(await passes()).toBe(true);
  await ref.update({ count: 0 });
  expect(await passes()).toBe(true);
});
