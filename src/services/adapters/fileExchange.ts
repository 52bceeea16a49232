import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExchange } from '../fileExchange';

const getExportDirectory = (): Directory => new Directory(Paths.cache, 'exports');

export const fileExchange: FileExchange = {
  async pickFile() {
    // Android's providers report CSV under many MIME types, so a filter would hide real files.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;

    const file = new File(asset.uri);
    // `file` is the picker's copy, which would otherwise stay in the cache unencrypted.
    const readBytes = () => file.bytes().finally(() => file.delete());
    return { name: asset.name, byteCount: file.size, readBytes };
  },

  async shareCsv(fileName, text) {
    // The file stays in the cache, because the receiving app may read it after the sheet closes.
    const file = new File(getExportDirectory(), fileName);
    file.create({ overwrite: true, intermediates: true });
    file.write(new TextEncoder().encode(text));
    await shareAsync(file.uri, {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
      dialogTitle: 'Export your timebook',
    });
  },

  deleteSharedFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
