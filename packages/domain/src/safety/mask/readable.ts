import { crisisContacts } from "../../crisisContacts";
import { fold } from "../text/fold";

/** The contacts that a helper must be able to pass on. */
export type Readable = { numbers: Set<string>; addresses: Set<string> };

// The Trevor Project, RAINN, SAMHSA, the Domestic Violence Hotline and the 988 Lifeline's home page.
const usHotlines = ["866-488-7386", "800-656-4673", "800-662-4357", "800-799-7233", "988lifeline.org"];

const builtIn = Object.values(crisisContacts)
  .flatMap(({ emergency, lines }) => [
    emergency,
    ...lines.flatMap((line) => [line.call, line.text?.number, line.url]),
  ])
  .filter((contact) => contact !== undefined)
  .concat(usHotlines);

/** A number's digits without the calling code or trunk prefix of the countries that have campuses. */
export function numberKey(number: string): string {
  return number
    .replace(/[^\d+]/g, "")
    .replace(/^(?:\+|00)(?:1|44|353|61)0?|^1(?=\d{10}$)|^0(?=\d{8})|^\+/, "");
}

export function addressKey(address: string): string {
  return address.replace(/^(?:https?:\/\/|mailto:)?(?:www\.)?|\/$/g, "");
}

export function readableContacts(campusContacts: readonly string[]): Readable {
  const contacts = [...builtIn, ...campusContacts.map((contact) => fold(contact).text)];
  // A number may be stored with an extension or a remark after it.
  const numbers = contacts.flatMap((contact) => /^(?:tel:)?[\d ()+./-]{3,}/.exec(contact)?.[0] ?? []);
  const addresses = contacts.filter((contact) => /[a-z]/.test(contact));
  return { numbers: new Set(numbers.map(numberKey)), addresses: new Set(addresses.map(addressKey)) };
}
