import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { eraseSharedPdfs } from '../../src/device/printing';
import { PrintoutButtons, printoutHtml } from '../../src/screens/shared/printouts';
import { renderInKit } from '../support/renderInKit';

const mockFiles = new Set<string>();
jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: 'cache/Print/1.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get exists() {
      return mockFiles.has(this.uri);
    }
    create = () => mockFiles.add(this.uri);
    move = async (to: Entry) => mockFiles.add(to.uri);
    delete = () => mockFiles.forEach((uri) => uri.startsWith(this.uri) && mockFiles.delete(uri));
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'cache' } };
});

const printout = () => ({
  title: 'Ruth’s ../list',
  sections: [{ items: [{ title: 'Sample', lines: ['5 mg'] }] }],
});

async function press(name: string) {
  renderInKit(<PrintoutButtons printout={printout} />);
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

it('keeps every value as text', () => {
  const text = '<img src="x">&';
  const html = printoutHtml({
    title: text,
    subtitle: text,
    sections: [{ heading: text, items: [{ title: text, lines: [text] }] }],
    footer: text,
  });
  expect(html).not.toContain('<img');
  expect(html.split('&#60;img src=&#34;x&#34;&#62;&#38;')).toHaveLength(8);
});

it('prints the page, and takes a closed print sheet calmly', async () => {
  jest
    .mocked(Print.printAsync)
    .mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));
  await press('Print');
  expect(Print.printAsync).toHaveBeenCalledWith(expect.objectContaining({ html: printoutHtml(printout()) }));
  expect(screen.queryByText(/couldn't be printed/)).toBeNull();
});

it('says when printing fails', async () => {
  jest.mocked(Print.printAsync).mockRejectedValueOnce(new Error('No print service'));
  await press('Print');
  expect(screen.getByText(/couldn't be printed/)).toBeTruthy();
});

it('shares a PDF under a plain name, and can erase it', async () => {
  await press('Share as PDF');
  const uri = 'cache/printouts/Ruth-s-list.pdf';
  expect(Sharing.shareAsync).toHaveBeenCalledWith(
    uri,
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
  expect(mockFiles).toContain(uri);
  eraseSharedPdfs();
  expect([...mockFiles]).toEqual([]);
});
