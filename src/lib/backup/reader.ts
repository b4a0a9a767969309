import type { ValidationError } from 'joi';

import { BACKUP_APP_ID, BACKUP_SCHEMA_VERSION } from '../../config';
import { UserFacingError } from '../errors';
import type { Formatter } from '../formatter';
import { backupSchema } from '../schemas/backup';
import { type Backup, type BackupLists, describeRowLocation } from './format';
import { assertBackupIntegrity } from './integrity';

function decodeText(bytes: ArrayBuffer | Uint8Array): string {
  try {
    // TextDecoder also removes a byte-order mark.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UserFacingError('This file is not valid JSON: it is not UTF-8 text');
  }
}

function parseJson(text: string): unknown {
  if (text.trim() === '') throw new UserFacingError('This file is empty');
  try {
    return JSON.parse(text);
  } catch {
    throw new UserFacingError('This file is not valid JSON');
  }
}

function assertSupportedFormat(json: unknown): void {
  const { app, schemaVersion } = (json ?? {}) as Record<string, unknown>;
  if (app !== BACKUP_APP_ID) throw new UserFacingError('This file is not a Hourmend backup');
  if (typeof schemaVersion !== 'number') {
    throw new UserFacingError('This backup has no version number');
  }
  if (schemaVersion !== BACKUP_SCHEMA_VERSION) {
    throw new UserFacingError(
      `This backup is version ${schemaVersion}; this app reads version ${BACKUP_SCHEMA_VERSION}`,
    );
  }
}

function describeErrorLocation(error: ValidationError): string {
  const [topLevelKey, childKey] = error.details[0]?.path ?? [];
  if (typeof childKey === 'number') {
    return describeRowLocation(topLevelKey as keyof BackupLists, childKey);
  }
  return topLevelKey === 'company' ? 'Company' : 'This backup';
}

/** Validates a whole backup file. Throws a UserFacingError that names the cause and the location. */
export function parseBackup(bytes: ArrayBuffer | Uint8Array, formatter: Formatter): Backup {
  const json = parseJson(decodeText(bytes));
  assertSupportedFormat(json);

  const result = backupSchema.validate(json, { context: { formatter } });
  if (result.error) {
    throw new UserFacingError(`${describeErrorLocation(result.error)}: ${result.error.message}`);
  }
  assertBackupIntegrity(result.value);
  return result.value;
}
