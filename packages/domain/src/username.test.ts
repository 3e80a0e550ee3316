import fc from "fast-check";
import { expect, test } from "vitest";
import { suggestUsernames, usernameSchema } from "./username";

test("every suggestion is a username that the server accepts", () => {
  const draws = fc.infiniteStream(fc.noBias(fc.nat(9999)));
  fc.assert(
    fc.property(draws, (stream) => {
      const names = suggestUsernames(30, () => stream.next().value / 10_000);
      expect(new Set(names).size).toBe(30);
      expect(names.filter((name) => !usernameSchema.safeParse(name).success)).toEqual([]);
    }),
    { seed: 7 },
  );
});

test.each(["Quiet", "Otter", "quietotter", "QuietOtter1", "Quiet Otter", "OtterQuiet", "QuietRoom214"])(
  "%j is not from the lists",
  (name) => {
    expect(usernameSchema.safeParse(name).success).toBe(false);
  },
);
