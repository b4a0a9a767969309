import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import { phoneFileService } from '../../src/services/device/files';

// expo-file-system runs against the in-memory native module that it ships for Jest.
jest.mock('expo-document-picker');
jest.mock('expo-print');
jest.mock('expo-sharing');

const BACKUP_FILE = { name: 'backup.json', type: 'json', content: '{}' };

function createCachedFile(directoryName, fileName, content) {
  new Directory(Paths.cache, directoryName).create({ idempotent: true });
  const file = new File(Paths.cache, directoryName, fileName);
  file.write(content);
  return file;
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(() => {
  jest.clearAllMocks();
  phoneFileService.deleteCachedFiles();
  isAvailableAsync.mockResolvedValue(true);
  printToFileAsync.mockImplementation(async ({ html }) =>
    createCachedFile('Print', 'uuid.pdf', `PDF of ${html}`),
  );
});

test('a second export on one day replaces the first', async () => {
  await phoneFileService.shareFile({ ...BACKUP_FILE, content: '{"first": true}' });
  await phoneFileService.shareFile(BACKUP_FILE);
  expect(await getSharedFile().text()).toBe('{}');
});

test('a PDF is shared under its own name, not the generated one', async () => {
  await phoneFileService.shareFile({ name: 'report.pdf', type: 'pdf', content: '<p>' });
  expect(getSharedFile().name).toBe('report.pdf');
  expect(await getSharedFile().text()).toBe('PDF of <p>');
});

test('the file is kept when sharing is unavailable', async () => {
  isAvailableAsync.mockResolvedValue(false);
  expect(await phoneFileService.shareFile(BACKUP_FILE)).toBe('unavailable');
  expect(new File(Paths.cache, 'Exports', 'backup.json').exists).toBe(true);
});

test("a picked file's size comes from the file, which the picker may not report", async () => {
  const { uri } = createCachedFile('DocumentPicker', 'picked', '12345');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri }] });
  expect((await phoneFileService.pickFile()).size).toBe(5);
});

test('cancelling the picker gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await phoneFileService.pickFile()).toBeNull();
});

test('exported, printed and picked files are all deleted', async () => {
  await phoneFileService.shareFile(BACKUP_FILE);
  createCachedFile('Print', 'uuid.pdf', 'report');
  createCachedFile('DocumentPicker', 'picked', 'backup');

  phoneFileService.deleteCachedFiles();

  expect(Paths.cache.list()).toEqual([]);
});
