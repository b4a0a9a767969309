import { pickDocument } from '../src/services/device/picker';
import { createDevice } from '../src/services/device/system';
import { type FileService, MIME_TYPES, type OutgoingFile } from '../src/services/services';

const PRINT_FRAME_ID = 'print-frame';

/** The browser's equivalent of the phone's cached files. */
const objectUrls: string[] = [];

/** Stands in for the share sheet. */
function downloadFile({ name, type, content }: OutgoingFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: MIME_TYPES[type] }));
  link.download = name;
  link.click();
  objectUrls.push(link.href);
}

function removePrintFrame(): void {
  document.getElementById(PRINT_FRAME_ID)?.remove();
}

/** Stands in for expo-print. The print dialog can save the document as a PDF. */
async function openPrintDialog(html: string): Promise<void> {
  removePrintFrame();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.hidden = true;
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

const browserFileService: FileService = {
  async shareFile(file) {
    if (file.type === 'pdf') await openPrintDialog(file.content);
    else downloadFile(file);
    return 'closed';
  },
  async pickFile() {
    const asset = await pickDocument();
    if (asset) objectUrls.push(asset.uri);
    return asset?.file ?? null;
  },
  deleteCachedFiles() {
    removePrintFrame();
    for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
  },
};

export const browserDevice = createDevice(browserFileService);
