import { inflections } from "../text/inflect";
import type { Gap } from "../text/words";
import { addTo } from "./vocabulary";

/** A place partway through one or more phrases. */
export type State = {
  next: Map<string, State[]>;
  /** The names of the phrases that end here. */
  ends: string[];
  /** The gaps that may come before the next word. */
  crosses: readonly Gap[];
  skipsFillers: boolean;
};

/**
 * Named groups of phrases, which commas or line ends keep apart. A phrase is a row of slots:
 *
 *     a|b    either word          a_b    these words, with nothing between them
 *     a?     an optional slot     a~     the word or its -s, -ed or -ing form
 *     <x>    a phrase of group x  <any>  any word        <number>  digits
 *     ^      a clause begins      <end>  a clause ends
 *     <largeDose>  3000 to 999999, with or without "mg"
 *
 * Only the built-in lists are written this way. Editors' terms are never parsed.
 */
export type PhraseList = Record<string, string>;

export function createState(crosses: readonly Gap[], skipsFillers = false): State {
  return { next: new Map(), ends: [], crosses, skipsFillers };
}

function formsOf(word: string): string[] {
  return word.endsWith("~") ? [word.slice(0, -1), ...inflections(word.slice(0, -1))] : [word];
}

/** Builds one graph from lists, joining groups of the same name, and collects the words that it uses. */
export function compile(
  lists: readonly PhraseList[],
  crosses: readonly Gap[],
): { root: State; words: string[] } {
  const root = createState(crosses);
  const symbols = new Set<string>();
  const statesAfter = new Map<string, State[]>();

  function addSlot(from: State[], slot: string): State[] {
    const after = createState(crosses, true);
    for (const choice of slot.replace("?", "").split("|")) {
      let sources = from;
      choice.split("_").forEach((word, at, all) => {
        const target = at === all.length - 1 ? after : createState(["space"]);
        for (const form of formsOf(word)) {
          symbols.add(form);
          for (const source of sources) addTo(source.next, form, target);
        }
        sources = [target];
      });
    }
    return slot.endsWith("?") ? [...from, after] : [after];
  }

  for (const [name, phrases] of lists.flatMap((list) => Object.entries(list))) {
    const symbol = `<${name}>`;
    for (const phrase of phrases.trim().split(/\s*[,\n]\s*/)) {
      let states = [root];
      let opening = "";
      for (const slot of phrase.split(" ")) {
        opening += ` ${slot}`;
        states = statesAfter.get(opening) ?? addSlot(states, slot);
        statesAfter.set(opening, states);
      }
      for (const state of states) state.ends.push(symbol);
    }
  }

  const groups = ["any", "number", "largeDose", "end", ...lists.flatMap(Object.keys)];
  const missing = [...symbols].find(
    (symbol) => symbol.startsWith("<") && !groups.includes(symbol.slice(1, -1)),
  );
  if (missing) throw new Error(`No list defines the group ${missing}`);
  return { root, words: [...symbols].filter((symbol) => !/^[<^]/.test(symbol)) };
}
