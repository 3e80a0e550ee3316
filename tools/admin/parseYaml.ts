import { parseDocument, visit } from "yaml";
import { InputError } from "./inputError";

/** YAML as an editor types it. Every value stays text, so a phone number such as 000 keeps its digits. */
export function parseYaml(text: string): unknown {
  const document = parseDocument(text.replaceAll("\u00a0", " "), {
    schema: "failsafe",
    customTags: ["null"],
  });
  if (document.errors[0]) {
    const advice = /^ *\t/m.test(text) ? "Indent with spaces, not tabs. " : "";
    throw new InputError(advice + document.errors[0].message.trimEnd());
  }
  visit(document, {
    Scalar(_, { type, value, comment, range }) {
      // YAML would read "Room #4" as "Room".
      if (type === "PLAIN" && comment && /^[ \t]+#\S/.test(text.slice(range?.[1]))) {
        throw new InputError(
          `Put "${value} #${comment}" in quotes, or a space after the # if it starts a comment.`,
        );
      }
    },
  });
  return document.toJS();
}
