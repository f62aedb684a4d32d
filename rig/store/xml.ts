import { SaxesParser } from 'saxes';

export interface Node {
  name: string;
  prefix: string;
  namespace: string;
  attributes: Record<string, string>;
  children: Node[];
  text: string;
}

/** Throws on malformed XML. */
export function readXml(xml: string): Node {
  const open: Node[] = [];
  let root: Node | undefined;
  const parser = new SaxesParser({ xmlns: true });
  const addText = (text: string): void => {
    const node = open.at(-1);
    if (node) node.text += text;
  };
  parser.on('opentag', (tag) => {
    const attributes = Object.fromEntries(
      Object.values(tag.attributes).map(({ name, value }) => [name, value]),
    );
    const node: Node = {
      name: tag.local,
      prefix: tag.prefix,
      namespace: tag.uri,
      attributes,
      children: [],
      text: '',
    };
    open.at(-1)?.children.push(node);
    open.push(node);
    root ??= node;
  });
  parser.on('closetag', () => open.pop());
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.write(xml).close();
  if (!root) throw new Error('The document has no root element.');
  return root;
}

export function child(node: Node | undefined, name: string): Node | undefined {
  return node?.children.find((each) => each.name === name);
}

export function childText(node: Node | undefined, name: string): string {
  return child(node, name)?.text.trim() ?? '';
}

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

export function escape(text: string): string {
  return text.replace(/[&<>"]/g, (character) => ENTITIES[character] ?? character);
}

/** Nothing for an absent value, as WITSML leaves such elements out. */
export function element(name: string, value: string | number | undefined): string {
  return value === undefined ? '' : `<${name}>${escape(String(value))}</${name}>`;
}
