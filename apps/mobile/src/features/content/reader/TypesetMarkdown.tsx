import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import Markdown, { MarkdownIt, type RenderFunction, type RenderRules } from "react-native-markdown-display";
import { Column } from "@/components/Layout";
import { Break, CodeBlock, ListItem, Quote } from "./blocks";
import { Mark, Passage, PictureLink, TextLink } from "./inline";
import { Picture } from "./Picture";
import { Table, TableCell, TableRow } from "./Table";

const parser = new MarkdownIt({ html: false, linkify: true });
// Every link parses, so that one which may not open still reads as its label. `contactOfLink` decides which open.
parser.validateLink = () => true;
// The renderer takes a line break for a block, which would cut through the bold text or link around it.
parser.core.ruler.push("breaks_as_text", ({ tokens }) => {
  for (const token of tokens.flatMap(({ children }) => children ?? [])) {
    if (token.type === "hardbreak") Object.assign(token, { type: "text", content: "\n" });
  }
});

const contents: RenderFunction = (node, children) => <Fragment key={node.key}>{children}</Fragment>;
const characters: RenderFunction = (node) => node.content;
const code: RenderFunction = (node) => <CodeBlock key={node.key} code={node.content} />;
const list: RenderFunction = (node, children) => (
  <Column key={node.key} role="list" gap="sm">
    {children}
  </Column>
);
const cell: RenderFunction = (node, children, parents) => (
  <TableCell key={node.key} node={node} table={parents.find(({ type }) => type === "table")}>
    {children}
  </TableCell>
);

const rules: RenderRules = {
  body: (node, children) => (
    <Column key={node.key} gap="lg">
      {children}
    </Column>
  ),
  paragraph: (node, children) => <View key={node.key}>{children}</View>,
  // A run of text takes its size and its role from the block around it, headings included.
  textgroup: (node, children, parents) => (
    <Passage key={node.key} parents={parents}>
      {children}
    </Passage>
  ),
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((level) => [`heading${level}`, contents])),
  text: characters,
  text_special: characters,
  inline: () => null,
  softbreak: () => " ",
  ...Object.fromEntries(
    (["strong", "em", "s", "code_inline"] as const).map((kind): [string, RenderFunction] => [
      kind,
      (node, children) => (
        <Mark key={node.key} kind={kind}>
          {kind === "code_inline" ? node.content : children}
        </Mark>
      ),
    ]),
  ),
  link: (node, children) => (
    <TextLink key={node.key} href={node.attributes.href}>
      {children}
    </TextLink>
  ),
  blocklink: (node, children) => (
    <PictureLink key={node.key} href={node.attributes.href}>
      {children}
    </PictureLink>
  ),
  image: (node) => (
    <Picture
      key={node.key}
      source={node.attributes.src}
      description={node.attributes.alt}
      caption={node.attributes.title}
    />
  ),
  blockquote: (node, children) => <Quote key={node.key}>{children}</Quote>,
  hr: (node) => <Break key={node.key} />,
  code_block: code,
  fence: code,
  bullet_list: list,
  ordered_list: list,
  list_item: (node, children, [parent]) => (
    <ListItem
      key={node.key}
      number={parent?.type === "ordered_list" ? Number(parent.attributes.start ?? 1) + node.index : undefined}
    >
      {children}
    </ListItem>
  ),
  table: (node, children) => (
    <Table key={node.key} node={node}>
      {children}
    </Table>
  ),
  thead: contents,
  tbody: contents,
  tr: (node, children, [parent]) => (
    <TableRow key={node.key} head={parent?.type === "thead"}>
      {children}
    </TableRow>
  ),
  th: cell,
  td: cell,
};

export function TypesetMarkdown({ markdown }: { markdown: string }): ReactNode {
  return (
    <Markdown markdownit={parser} rules={rules}>
      {markdown}
    </Markdown>
  );
}
