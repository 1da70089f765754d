import { Directory, File, Paths, resetFileSystem } from '@test/mocks/expoFileSystem';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { createDocumentExchange } from './createDocumentExchange';
import { createSnapshotStore } from './createSnapshotStore';

jest.mock('expo-file-system', () => require('@test/mocks/expoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(resetFileSystem);

describe('DocumentExchange', () => {
  const { pickDocument, shareDocument } = createDocumentExchange();

  it('reads the name, size and text of a picked file of any type', async () => {
    const file = new File(Paths.cache, 'copy');
    await file.write('é');
    getDocumentAsync.mockResolvedValue({ assets: [{ name: 'a.json', uri: file.uri }] });

    const document = await pickDocument();

    expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
    expect([document.name, document.byteCount, await document.readText()]).toEqual([
      'a.json',
      2,
      'é',
    ]);
  });

  it('resolves with null when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await pickDocument()).toBeNull();
  });

  it('shares a completely written file', async () => {
    shareAsync.mockImplementation((uri) => new File(uri).text());

    await shareDocument({ name: 'a.json', mimeType: 'application/json', chunks: ['{', '}'] });

    expect(await shareAsync.mock.results.at(-1).value).toBe('{}');
  });

  it('keeps only the last shared file', async () => {
    await shareDocument({ name: 'a.csv', mimeType: 'text/csv', chunks: ['a'] });
    await shareDocument({ name: 'b.csv', mimeType: 'text/csv', chunks: ['b'] });

    const directory = new Directory(Paths.cache, 'shared-documents');
    expect(directory.list().map(({ name }) => name)).toEqual(['b.csv']);
  });
});

describe('SnapshotStore', () => {
  const store = createSnapshotStore();

  async function writeSnapshot(...chunks) {
    for (const chunk of chunks) await store.appendToDraft(chunk);
    await store.commitDraft();
  }

  it('has no snapshot until a draft is committed', async () => {
    store.discardDraft();
    await store.appendToDraft('a');

    expect(store.hasSnapshot()).toBe(false);
  });

  it('replaces the snapshot with the chunks of the draft', async () => {
    await writeSnapshot('old');

    await writeSnapshot('a', 'b');

    expect(await store.readSnapshot()).toBe('ab');
  });

  it('starts an empty draft after a discard', async () => {
    await store.appendToDraft('discarded');

    store.discardDraft();
    await writeSnapshot('a');

    expect(await store.readSnapshot()).toBe('a');
  });
});
