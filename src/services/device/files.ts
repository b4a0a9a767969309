import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';

import { PDF_PAGE } from '../../lib/report/stylesheet';
import {
  type FileService,
  MIME_TYPES,
  type OutgoingFile,
  type PickedFile,
  type ShareResult,
} from '../services';
import { pickDocument } from './picker';

const EXPORT_DIRECTORY_NAME = 'Exports';

/** expo-print and expo-document-picker create the last two, on both platforms. */
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

async function writePdf(html: string, destination: File): Promise<void> {
  const { width, height, margin } = PDF_PAGE;
  // iOS reads `margins`. Android ignores it and reads the @page rule in the stylesheet.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  // Without textZoom, Android scales the document's text by the system font size.
  const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
  await new File(uri).move(destination, { overwrite: true });
}

async function shareFile({ name, type, content }: OutgoingFile): Promise<ShareResult> {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, name);
  if (type === 'pdf') {
    await writePdf(content, file);
  } else {
    file.create({ overwrite: true });
    file.write(content);
  }

  if (!(await isAvailableAsync())) return 'unavailable';
  // The file is kept afterwards, because the receiving app may read it after the sheet closes.
  await shareAsync(file.uri, { mimeType: MIME_TYPES[type], dialogTitle: name });
  return 'closed';
}

async function pickFile(): Promise<PickedFile | null> {
  const asset = await pickDocument();
  return asset === null ? null : new File(asset.uri);
}

function deleteCachedFiles(): void {
  for (const name of CACHE_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

export const phoneFileService: FileService = { shareFile, pickFile, deleteCachedFiles };
