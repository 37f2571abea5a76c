import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';

const FILE_NAME_PATTERN = /^(?<stem>.+)\.(?<pid>\d+)\.tmp$/;
// Distinguishes an export's temporary file from those of other programs in the same directory.
const STEM_SUFFIX = '.luban';

export const getTemporaryPath = (filePath) => `${filePath}${STEM_SUFFIX}.${process.pid}.tmp`;

/** In a container, every run has the same process ID. */
function isOtherProcessRunning(pid) {
  try {
    // Signal 0 only tests for the process.
    return pid !== process.pid && process.kill(pid, 0);
  } catch (error) {
    return error.code === 'EPERM';
  }
}

/** Removes the personal rows that killed exports left in the directory of `filePath`. */
export async function removeStaleTemporaryFiles(filePath) {
  const { dir: directory, base: outputName } = path.parse(path.resolve(filePath));
  for (const fileName of await readdir(directory)) {
    const { stem, pid } = FILE_NAME_PATTERN.exec(fileName)?.groups ?? {};
    const isExportFile = stem === outputName || stem?.endsWith(STEM_SUFFIX);
    if (isExportFile && !isOtherProcessRunning(Number(pid))) {
      await rm(path.join(directory, fileName), { force: true });
    }
  }
}
