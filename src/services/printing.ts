import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { toSafeFileName } from './files';

/** Makes a PDF on the device, offline too, and opens the share sheet with it. `name` ends in ".pdf". */
export async function sharePdf({ name, html }: { name: string; html: string }): Promise<void> {
  const { uri } = await printToFileAsync({ html });
  const pdf = new File(Paths.cache, toSafeFileName(name));
  await new File(uri).move(pdf, { overwrite: true });
  await shareAsync(pdf.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
}
