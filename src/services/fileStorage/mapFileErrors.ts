import { findErrorCode } from '../nativeModules/findErrorCode';
import { FileError, type FileErrorCode } from './FileStorage';

const ERROR_CODES: FileErrorCode[] = ['outOfSpace', 'sourceUnavailable', 'cancelled', 'ioFailed'];

/** Rejects with `FileError` whatever `operation` throws, keeping a code of the native module. */
export async function mapFileErrors<Value>(
  operation: () => Value | Promise<Value>,
): Promise<Value> {
  try {
    return await operation();
  } catch (error) {
    throw error instanceof FileError
      ? error
      : new FileError(findErrorCode(error, ERROR_CODES) ?? 'ioFailed', String(error));
  }
}
