import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DocumentExchange, SharedDocument } from '@/services/DocumentExchange';

const UNIFORM_TYPE_IDENTIFIERS: Record<SharedDocument['mimeType'], string> = {
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
};

export function createDocumentExchange(): DocumentExchange {
  return {
    async pickDocument() {
      // Android's providers label JSON and CSV inconsistently, so a type filter would disable files.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return { name: asset.name, byteCount: file.size, readText: () => file.text() };
    },

    async shareDocument({ name, mimeType, chunks }) {
      // An Android target can read a file after the sheet closes, so the next share deletes it.
      const directory = new Directory(Paths.cache, 'shared-documents');
      if (directory.exists) directory.delete();
      directory.create();
      const file = new File(directory, name);
      for (const chunk of chunks) await file.write(chunk, { append: true });
      await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
    },
  };
}
