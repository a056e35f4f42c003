import { generatePDF } from 'react-native-html-to-pdf';
import { pdfGenerator } from './pdfGenerator';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const HTML = '<h1>Summary</h1>';

beforeEach(() => {
  generatePDF.mockResolvedValue({
    filePath: '/cache/summary4821.pdf',
    numberOfPages: '1',
    base64: '',
  });
});

test('resolves the path that the library chose', async () => {
  expect(await pdfGenerator.generatePdf(HTML)).toBe('/cache/summary4821.pdf');
});

test('prints the HTML on white US Letter pages with half-inch margins', async () => {
  await pdfGenerator.generatePdf(HTML);

  expect(generatePDF).toHaveBeenLastCalledWith(
    expect.objectContaining({
      html: HTML,
      width: 612,
      height: 792,
      padding: 36,
      bgColor: '#FFFFFF',
    }),
  );
});

test.each([
  ['directory', 'whose files Android cannot share'],
  ['shouldPrintBackgrounds', 'which iOS applies off the main thread'],
])('omits the %s option, %s', async optionName => {
  await pdfGenerator.generatePdf(HTML);

  const [options] = generatePDF.mock.lastCall;
  expect(options).not.toHaveProperty(optionName);
});

test('rejects a failed conversion', async () => {
  generatePDF.mockRejectedValue(new Error('PDF conversion timed out'));

  await expect(pdfGenerator.generatePdf(HTML)).rejects.toThrow('timed out');
});
