import type { DeviceLocale } from '../lib/formatter';
import type { CachedStorage } from '../storage/cached-storage';

export type FileType = 'pdf' | 'txt' | 'json';

/** "closed" does not mean "sent": the share sheet reports a cancellation in the same way. */
export type ShareResult = 'closed' | 'unavailable';

export type PickedFile = Pick<Blob, 'size' | 'arrayBuffer'>;

export interface OutgoingFile {
  name: string;
  type: FileType;
  /** HTML for type "pdf", and otherwise the text of the file. */
  content: string;
}

export interface FileService {
  shareFile(file: OutgoingFile): Promise<ShareResult>;
  /** Resolves to `null` if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the app's copies of shared and picked files. */
  deleteCachedFiles(): void;
}

/** The platform capabilities that an entry point supplies. */
export interface Device {
  locale: DeviceLocale;
  files: FileService;
  getNow(): Date;
  createId(): string;
}

export interface Services extends Device {
  storage: CachedStorage;
}

export const MIME_TYPES: Record<FileType, string> = {
  pdf: 'application/pdf',
  txt: 'text/plain',
  json: 'application/json',
};
