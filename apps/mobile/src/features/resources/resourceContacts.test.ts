import { expect, test } from "vitest";
import { linkOfContact } from "@/lib/links";
import { contactsOfResource } from "./resourceContacts";

test.each([
  [{}, []],
  [
    { phone: "555-0100", text: "555-0101", url: "a.example/b" },
    ["tel:5550100", "sms:5550101", "https://a.example/b"],
  ],
  [{ phone: "555-0100 or 555-0101" }, ["tel:5550100", "tel:5550101"]],
  [{ text: "Text “HOME” to 741741" }, ["sms:741741?&body=HOME"]],
  [{ text: "Text to 741741" }, ["sms:741741"]],
  [{ url: "javascript:alert(1)" }, []],
])("a resource with %j opens %j", (fields, links) => {
  expect(contactsOfResource({ phone: null, text: null, url: null, ...fields }).map(linkOfContact)).toEqual(
    links,
  );
});
