import { expect, it } from "vitest";
import { parseCampusInput } from "./campusInput";

it("takes a campus as people type it", () => {
  expect(
    parseCampusInput({
      id: " north ",
      name: "  North   College ",
      emailDomains: ["@North.AC.uk, mail.north.ac.uk.", "north.ac.uk;"],
      country: "uk",
      contact: " ",
    }),
  ).toEqual({
    id: "north",
    name: "North College",
    emailDomains: ["north.ac.uk", "mail.north.ac.uk"],
    country: "GB",
    contact: null,
  });
});

it.each(["north", "*.north.edu", "https://north.edu", "www.north.edu", "dean@north.edu"])(
  "refuses %s as a domain",
  (domain) => {
    expect(() => parseCampusInput({ id: "north", emailDomains: [domain] })).toThrow(
      `"${domain}" is not a mail domain`,
    );
  },
);

it.each([
  [{ emailDomains: ["Gmail.com"] }, "Anyone can get an address at gmail.com"],
  [{ emailDomains: [" , "] }, "at least one mail domain"],
  [{ country: "fr" }, 'no crisis contacts for "FR"'],
  [{ name: " " }, "The name is empty"],
  [{ id: "a/b" }, "a short id"],
])("refuses %j", (fields, message) => {
  expect(() => parseCampusInput({ id: "north", ...fields })).toThrow(message);
});
