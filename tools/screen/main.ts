import { readFile } from "node:fs/promises";
import { createInterface } from "node:readline";
import { Readable } from "node:stream";
import { TextDecoderStream } from "node:stream/web";
import type { Keyword } from "@porchlight/domain/safety/keyword";
import { createScreen, type Screen } from "@porchlight/domain/safety/screen";
import { Command } from "commander";
import { parseKeywords, parseMessage } from "./input";

const MESSAGE = '{"text": "I feel hopeless"}';
const KEYWORD = '{"term": "fade out", "level": "concerning", "language": "en"}';

const command = new Command("npm run --silent screen --")
  .description(`Screens lines like ${MESSAGE} from standard input, and writes a verdict for each.`)
  .option("--keywords <file>", `terms to add: a JSON array, or JSON Lines, of ${KEYWORD}`)
  .parse();

function fail(source: string, error: unknown): never {
  return command.error(`${source}: ${error instanceof Error ? error.message : String(error)}`);
}

async function loadKeywords(file: string): Promise<Keyword[]> {
  const { keywords, skipped } = parseKeywords(
    new TextDecoder("utf-8", { fatal: true }).decode(await readFile(file)),
  );
  for (const problem of skipped) console.error(`${file}: skipped ${problem}`);
  if (keywords.length === 0) throw new Error(`no usable keyword. Write each as ${KEYWORD}`);
  return keywords;
}

async function screenInput(screen: Screen): Promise<void> {
  const input = Readable.fromWeb(
    Readable.toWeb(process.stdin).pipeThrough(new TextDecoderStream("utf-8", { fatal: true })),
  );
  let number = 0;
  for await (const line of createInterface({ input, crlfDelay: Infinity })) {
    number += 1;
    if (line.trim() === "") continue;
    const text = parseMessage(line);
    if (text === undefined) {
      // A line goes out all the same, so that the verdicts stay in step with the input.
      const error = `line ${number}: expected JSON like ${MESSAGE}`;
      console.log(JSON.stringify({ error }));
      console.error(error);
      process.exitCode = 1;
    } else {
      const { crisis, withheld, body, matches } = screen(text);
      console.log(
        JSON.stringify({ crisis, withheld, body, terms: [...new Set(matches.map(({ term }) => term))] }),
      );
    }
  }
}

const file = command.opts<{ keywords?: string }>().keywords;
const keywords = file === undefined ? [] : await loadKeywords(file).catch((error) => fail(file, error));
await screenInput(createScreen(keywords)).catch((error) => fail("standard input", error));
