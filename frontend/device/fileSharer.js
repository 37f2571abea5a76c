import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const A4_SIZE = { width: 595, height: 842 };

// expo-print writes its own copy here too, so deleting the directory removes both.
const getOutputDirectory = () => new Directory(Paths.cache, 'Print');

function deleteFiles() {
  const outputDirectory = getOutputDirectory();
  if (outputDirectory.exists) {
    outputDirectory.delete();
  }
}

/** The file outlives the call, because on Android the receiving app reads it after the share sheet has closed. */
async function shareFile({ fileName, content, encoding }, shareOptions) {
  deleteFiles();
  const outputFile = new File(getOutputDirectory(), fileName);
  outputFile.create({ intermediates: true });
  await outputFile.write(content, { encoding });
  await shareAsync(outputFile.uri, shareOptions);
}

async function sharePdf({ html, fileName }) {
  // Expo Go on Android does not let a project rename expo-print's file, so the content is written again.
  const { base64 } = await printToFileAsync({ html, base64: true, ...A4_SIZE });
  await shareFile(
    { fileName, content: base64, encoding: 'base64' },
    { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  );
}

function shareCsv({ text, fileName }) {
  return shareFile(
    { fileName, content: text, encoding: 'utf8' },
    { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  );
}

export const fileSharer = { sharePdf, shareCsv, deleteFiles };
