import { EntityDecoder } from '@nodable/entities';
import { XMLParser, type X2jOptions } from 'fast-xml-parser';
import { GpxError, MAX_NESTING_DEPTH } from '../../model/gpxProblem';

export interface XmlElement {
  /** Without its namespace prefix. */
  name: string;
  attributes: Partial<Record<string, string>>;
  /** Its own text, untrimmed. For one of `stopNodes`, its unparsed XML. */
  text: string;
  children: XmlElement[];
}

/** A node of fast-xml-parser's `preserveOrder` output, whose first key is its tag name. */
type OrderedNode = Record<string, OrderedNode[]> & {
  '#text'?: string;
  ':@'?: Record<string, string>;
} & Record<symbol, { endIndex?: number }>;

const METADATA = XMLParser.getMetaDataSymbol() as symbol;

function toElements(nodes: OrderedNode[]): XmlElement[] {
  return nodes
    .filter(node => node['#text'] === undefined)
    .map(node => {
      // The parser accepts an element that is never closed, but gives it no end index.
      if (node[METADATA]?.endIndex === undefined) throw new GpxError('malformed');
      const [name = ''] = Object.keys(node);
      const content = node[name] ?? [];
      const text = content.map(child => child['#text'] ?? '').join('');
      return { name, attributes: node[':@'] ?? {}, text, children: toElements(content) };
    });
}

/** Returns a function that parses XML to its root element, or throws `GpxError`. */
export function createXmlParser(
  options?: Pick<X2jOptions, 'stopNodes' | 'updateTag'>,
): (xml: string) => XmlElement {
  const parser = new XMLParser({
    preserveOrder: true,
    captureMetaData: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
    ignorePiTags: true,
    removeNSPrefix: true,
    parseTagValue: false,
    trimValues: false,
    jPath: false,
    maxNestedTags: MAX_NESTING_DEPTH,
    // The parser's default decoder leaves numeric references such as &#233; undecoded.
    entityDecoder: new EntityDecoder(),
    ...options,
  });

  return function parseXml(xml) {
    try {
      const [root, extraRoot] = toElements(parser.parse(xml) as OrderedNode[]);
      if (!root || extraRoot) throw new GpxError('malformed');
      return root;
    } catch (cause) {
      if (cause instanceof GpxError) throw cause;
      const isTooDeep = cause instanceof Error && cause.message === 'Maximum nested tags exceeded';
      throw new GpxError(isTooDeep ? 'tooDeep' : 'malformed', { cause });
    }
  };
}
