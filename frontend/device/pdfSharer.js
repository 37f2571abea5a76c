import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const getOutputDirectory = () => new Directory(Paths.cache, 'shared-pdfs');

function deletePdfs() {
  const outputDirectory = getOutputDirectory();
  if (outputDirectory.exists) {
    outputDirectory.delete();
  }
}

/** The file outlives the call, because on Android the receiving app reads it after the share sheet has closed. */
async function sharePdf({ html, fileName }) {
  const { uri } = await printToFileAsync({ html });
  deletePdfs();
  const outputDirectory = getOutputDirectory();
  outputDirectory.create();
  const outputFile = new File(outputDirectory, fileName);
  await new File(uri).move(outputFile);
  await shareAsync(outputFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export const pdfSharer = { sharePdf, deletePdfs };
