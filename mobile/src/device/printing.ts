import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

export const canSharePdf: boolean = true;

/** In points. iOS ignores the page's own `@page` margins, and Android ignores these. */
const MARGINS = { top: 48, right: 48, bottom: 48, left: 48 };

const pdfFolder = (): Directory => new Directory(Paths.cache, 'printouts');

export async function printPage(html: string): Promise<void> {
  try {
    await Print.printAsync({ html, margins: MARGINS });
  } catch (error) {
    // iOS reports closing the print sheet as an error.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

export async function sharePageAsPdf(html: string, title: string): Promise<void> {
  const { uri } = await Print.printToFileAsync({ html, margins: MARGINS });
  // The last PDF goes only now: the app that received it may read it after the sheet has closed.
  eraseSharedPdfs();
  pdfFolder().create();
  const named = new File(pdfFolder(), `${title.replace(/[^A-Za-z0-9]+/g, '-').slice(0, 60)}.pdf`);
  await new File(uri).move(named);
  await Sharing.shareAsync(named.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: title,
  });
}

export function eraseSharedPdfs(): void {
  const folder = pdfFolder();
  if (folder.exists) folder.delete();
}
