import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** Apple's uniform type identifier, such as `public.png`. */
  uti: string;
  content: string | Uint8Array;
}

export interface FileService {
  /** Opens the document picker; `null` if it is cancelled. */
  pickFile: () => Promise<PickedFile | null>;
  /** Opens the share sheet. It resolves alike whether the file is sent or not. */
  shareFile: (file: OutgoingFile) => Promise<void>;
}

export const nativeFiles: FileService = {
  async pickFile() {
    // Phones report GPX under many media types, so files are judged by content, not filtered.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },

  async shareFile({ name, mimeType, uti, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: uti });
  },
};
