import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// expo-print writes its own copy here too, so deleting the directory removes both.
const getOutputDirectory = () => new Directory(Paths.cache, 'Print');

function deletePdfs() {
  const outputDirectory = getOutputDirectory();
  if (outputDirectory.exists) {
    outputDirectory.delete();
  }
}

/** The file outlives the call, because on Android the receiving app reads it after the share sheet has closed. */
async function sharePdf({ html, fileName }) {
  deletePdfs();
  // Expo Go on Android does not let a project rename expo-print's file, so the content is written again.
  const { base64 } = await printToFileAsync({ html, base64: true });
  const outputFile = new File(getOutputDirectory(), fileName);
  outputFile.create({ intermediates: true });
  await outputFile.write(base64, { encoding: 'base64' });
  await shareAsync(outputFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export const pdfSharer = { sharePdf, deletePdfs };
