import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from '../fileExchange';

export const fileExchange: FileExchange = {
  async pickFile() {
    // Android's providers report CSV under many MIME types, so a filter would hide real files.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;

    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },

  async shareCsv(fileName, text) {
    // The file stays in the cache, because the receiving app may read it after the sheet closes.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(new TextEncoder().encode(text));
    await shareAsync(file.uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
      dialogTitle: 'Export your timebook',
    });
  },
};
