import { createReadStream } from 'node:fs';
import { InvalidRecordsError } from './errors.js';

const COMMON_ENCODINGS = 'utf-8, big5 or utf-16le';

function createDecoder(encoding) {
  try {
    return new TextDecoder(encoding, { fatal: true });
  } catch {
    throw new InvalidRecordsError(`--encoding is "${encoding}"; expected a name such as ${COMMON_ENCODINGS}`);
  }
}

/** Yields the file's text in chunks, without a byte order mark. */
export async function* readText(filePath, encoding) {
  const decoder = createDecoder(encoding);
  try {
    for await (const bytes of createReadStream(filePath)) {
      yield decoder.decode(bytes, { stream: true });
    }
    yield decoder.decode();
  } catch (error) {
    if (error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA') {
      throw new InvalidRecordsError(
        `${filePath} is not valid ${encoding}; pass its encoding, such as ${COMMON_ENCODINGS}, as --encoding`,
      );
    }
    throw error;
  }
}
