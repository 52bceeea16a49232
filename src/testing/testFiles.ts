import type { FileExchange } from 'src/services/fileExchange';

export interface TestFiles extends FileExchange {
  /** The text that was last shared, and that the picker offers. Null cancels the picker. */
  text: string | null;
}

export function createTestFiles(text: string | null = null): TestFiles {
  const files: TestFiles = {
    text,
    async pickFile() {
      if (files.text === null) return null;
      const bytes = new Uint8Array(Buffer.from(files.text));
      return { name: 'timebook.csv', byteCount: bytes.length, readBytes: async () => bytes };
    },
    async shareCsv(_fileName, sharedText) {
      files.text = sharedText;
    },
    deleteSharedFiles() {
      files.text = null;
    },
  };
  return files;
}
