import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {sharing} from '.';

const mockFiles = new Set<string>();
jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: async () => {},
  exists: async (path: string) => mockFiles.has(path),
  unlink: async (path: string) => mockFiles.delete(path),
  // As on iOS, a move does not replace a file.
  async moveFile(_from: string, to: string) {
    if (mockFiles.has(to)) {
      throw new Error('An item with the same name already exists');
    }
    mockFiles.add(to);
  },
}));

const page = {html: '<p>Report</p>', fileName: 'game.pdf'};
const convert = jest.mocked(generatePDF);

beforeEach(() => {
  jest.resetAllMocks();
  mockFiles.clear();
  let converting = false;
  convert.mockImplementation(async () => {
    if (converting) {
      throw new Error('Another PDF conversion is currently in progress');
    }
    converting = true;
    await new Promise(setImmediate);
    converting = false;
    return {filePath: '/cache/PDF_1.pdf'};
  });
});

test('a report is made on white A4, stored in the cache and shared', async () => {
  await sharing.sharePdf(page);
  expect(convert).toHaveBeenCalledWith(
    expect.objectContaining({
      html: page.html,
      width: 595,
      height: 842,
      bgColor: '#FFFFFF',
    }),
  );
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/reports/game.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('two exports of one game take turns, and the second replaces the file', async () => {
  await Promise.all([sharing.sharePdf(page), sharing.sharePdf(page)]);
  expect(Share.open).toHaveBeenCalledTimes(2);
  expect([...mockFiles]).toEqual(['/cache/reports/game.pdf']);
});

test('a failure gives its reason, shares nothing, and does not block the next export', async () => {
  convert.mockRejectedValueOnce(new Error('No space left on device'));
  await expect(sharing.sharePdf(page)).rejects.toThrow('No space left');
  expect(Share.open).not.toHaveBeenCalled();
  await sharing.sharePdf(page);
  expect(Share.open).toHaveBeenCalledTimes(1);
});
