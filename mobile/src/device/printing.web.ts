/** A browser makes a PDF only through its print dialog. */
export const canSharePdf: boolean = false;

// expo-print ignores `html` in a browser and prints the screen, so the page gets a frame of its own.
export async function printPage(html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.id = 'printout';
  frame.hidden = true;
  frame.srcdoc = html;
  eraseSharedPdfs();
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export const sharePageAsPdf: (html: string, title: string) => Promise<void> = printPage;

export function eraseSharedPdfs(): void {
  document.getElementById('printout')?.remove();
}
