import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { GpxError } from '../../model/gpxProblem';

/** Decodes by the byte-order mark or the XML declaration. Expo's `TextDecoder` reads only UTF-8. */
export function decodeXmlBytes(bytes: Uint8Array): string {
  try {
    const encoding = getEncoding(bytes, { defaultEncoding: 'utf-8' });
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new GpxError('wrongEncoding', { cause });
  }
}
