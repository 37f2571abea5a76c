import { createReadStream } from 'node:fs';
import { InvalidRecordsError } from './errors.js';

/** Yields the file's text in chunks, without a byte order mark. */
export async function* readText(filePath, encoding) {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    for await (const bytes of createReadStream(filePath)) {
      yield decoder.decode(bytes, { stream: true });
    }
    yield decoder.decode();
  } catch (error) {
    if (error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA') {
      throw new InvalidRecordsError(`${filePath} is not valid ${encoding}; name its encoding, as in --encoding big5`);
    }
    throw error;
  }
}
