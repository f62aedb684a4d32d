import { SaxesParser } from 'saxes';
import { formatNumber } from '@domain/numbers';
import { WitsmlError } from './errors';

export interface XmlElement {
  /** The local name, without a prefix. */
  name: string;
  namespace: string;
  attributes: Record<string, { value: string } | undefined>;
  children: XmlElement[];
  text: string;
}

const MAX_DEPTH = 64;
const MAX_ELEMENTS = 2_000_000;
/** Shared by all leaves, of which a log has one for each row. */
const NO_CHILDREN: XmlElement[] = [];
const NO_ATTRIBUTES = {};

/** `subject` names the document in errors: "The file", "The store's reply". */
export function parseXml(xml: string, subject: string): XmlElement {
  // Some stores use prefixes such as xsi without declaring them.
  const parser = new SaxesParser({ xmlns: true, resolvePrefix: (prefix: string) => prefix || undefined });
  const document: XmlElement = { name: '', namespace: '', attributes: {}, children: NO_CHILDREN, text: '' };
  const ancestors: XmlElement[] = [];
  let current = document;
  let elementCount = 0;
  const refuse = (reason: string): never => {
    throw new WitsmlError('unreadable', `${subject} ${reason}`);
  };
  const addText = (text: string): void => {
    if (current.children === NO_CHILDREN) current.text += text;
  };

  // Five handlers and no more: with seven, V8 gives the parser slow properties and it runs several times slower.
  parser.on('doctype', () => refuse('has a DTD (<!DOCTYPE …>). WITSML never needs one, so it is not read.'));
  parser.on('opentag', ({ local, uri, attributes }) => {
    const element: XmlElement = {
      name: local,
      namespace: uri,
      attributes: local === 'data' ? NO_ATTRIBUTES : attributes,
      children: NO_CHILDREN,
      text: '',
    };
    if (current.children === NO_CHILDREN) current.children = [];
    current.children.push(element);
    if (ancestors.push(current) > MAX_DEPTH) refuse(`nests elements more than ${MAX_DEPTH} deep.`);
    if (++elementCount > MAX_ELEMENTS) refuse(`has more than ${formatNumber(MAX_ELEMENTS)} elements.`);
    current = element;
  });
  parser.on('closetag', () => (current = ancestors.pop() ?? document));
  parser.on('text', addText);
  parser.on('cdata', addText);
  try {
    parser.write(xml.trimStart()).close();
  } catch (error) {
    if (error instanceof WitsmlError) throw error;
    refuse(`is malformed XML at line ${(error as Error).message.replace(/:(\d+): /, ', column $1: ')}`);
  }
  return document.children[0] ?? refuse('holds no XML element.');
}

/** Children in another namespace are a vendor's own, whatever they are called. */
export function listChildren(parent: XmlElement, name: string): XmlElement[] {
  return parent.children.filter(
    (child) => child.name === name && (child.namespace === parent.namespace || child.namespace === ''),
  );
}

/** The trimmed text of the first such child, or null when it is absent or blank. */
export function readText(parent: XmlElement, name: string): string | null {
  return listChildren(parent, name)[0]?.text.trim() || null;
}

export function readAttribute(element: XmlElement, name: string): string | null {
  return element.attributes[name]?.value.trim() || null;
}

/** By local name alone, because stores disagree about the namespaces of a SOAP reply. */
export function findDescendant(parent: XmlElement, name: string): XmlElement | null {
  for (const child of parent.children) {
    const found = child.name === name ? child : findDescendant(child, name);
    if (found) return found;
  }
  return null;
}

export function escapeXml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;').replace(/"/g, '&quot;');
}
