import { RestoreError } from '@/domain/backup';
import { APPLICATION_ID, SCHEMA_VERSION } from '@/storage/migrations/migrateDatabase';

export const HEADER_SIZE_BYTES = 100;

const MAGIC_STRING = 'SQLite format 3\0';
const FIELD_OFFSETS = { pageSize: 16, pageCount: 28, userVersion: 60, applicationId: 68 };

function parseHeader(headerBytes) {
  const view = new DataView(headerBytes.buffer, headerBytes.byteOffset, HEADER_SIZE_BYTES);
  return {
    applicationId: view.getUint32(FIELD_OFFSETS.applicationId),
    schemaVersion: view.getUint32(FIELD_OFFSETS.userVersion),
    expectedSizeBytes:
      view.getUint16(FIELD_OFFSETS.pageSize) * view.getUint32(FIELD_OFFSETS.pageCount),
  };
}

function assertMinimumSize(sizeBytes, minSizeBytes) {
  if (sizeBytes < minSizeBytes) {
    const message = `sizeBytes must be at least ${minSizeBytes}, received ${sizeBytes}`;
    throw new RestoreError('truncated', message);
  }
}

/**
 * Throws a RestoreError unless headerBytes begins a complete backup that this version can migrate.
 * SQLite itself reports a truncated and a corrupt file with the same error, whichever app wrote it.
 */
export function assertBackupHeader(headerBytes, sizeBytes) {
  const leadingText = String.fromCharCode(...headerBytes.subarray(0, MAGIC_STRING.length));
  if (!MAGIC_STRING.startsWith(leadingText)) {
    throw new RestoreError('foreign', 'headerBytes must start with the SQLite magic string');
  }
  assertMinimumSize(sizeBytes, HEADER_SIZE_BYTES);

  const { applicationId, schemaVersion, expectedSizeBytes } = parseHeader(headerBytes);
  if (applicationId !== APPLICATION_ID) {
    const message = `application_id must be ${APPLICATION_ID}, received ${applicationId}`;
    throw new RestoreError('foreign', message);
  }
  if (schemaVersion > SCHEMA_VERSION) {
    const message = `user_version must be at most ${SCHEMA_VERSION}, received ${schemaVersion}`;
    throw new RestoreError('newerVersion', message);
  }
  assertMinimumSize(sizeBytes, expectedSizeBytes);
}
