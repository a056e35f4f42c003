import { createTestStore } from '../../test/createTestServices';
import { commitWrite } from './commitWrite';
import { PDF_TIMEOUT_MS, sharePdf } from './sharePdf';

const createPdfStore = async device => {
  const context = await createTestStore({ device });
  const shareHtml = (html = '<p>Card</p>') =>
    context.store.dispatch(
      sharePdf({ fileName: 'Card.pdf', createHtml: async () => html }),
    );
  const runWrite = () => context.store.dispatch(commitWrite(async () => 1));
  return { ...context, shareHtml, runWrite };
};

test('shares the HTML under the file name', async () => {
  const { device, shareHtml } = await createPdfStore();

  await shareHtml('<p>Rosa</p>');

  expect(device.sharedFiles).toMatchObject([
    { fileName: 'Card.pdf', text: '<p>Rosa</p>' },
  ]);
});

test('replaces an earlier file of the same name', async () => {
  const { device, shareHtml } = await createPdfStore();
  await shareHtml('<p>First</p>');

  await shareHtml('<p>Second</p>');

  expect(device.sharedFiles[1].text).toBe('<p>Second</p>');
  expect(device.files.size).toBe(1);
});

test('generates and shares once for overlapping calls', async () => {
  const { device, services, shareHtml } = await createPdfStore();
  const generatePdf = jest.spyOn(services.pdfGenerator, 'generatePdf');

  await Promise.allSettled([shareHtml(), shareHtml()]);

  expect(generatePdf).toHaveBeenCalledTimes(1);
  expect(device.sharedFiles).toHaveLength(1);
});

test('allows writes while the share sheet has not settled', async () => {
  const { shareHtml, runWrite } = await createPdfStore({
    pendingCalls: ['shareSheet.sharePdf'],
  });

  shareHtml();
  await jest.advanceTimersByTimeAsync(0);

  await expect(runWrite()).resolves.toBe(1);
});

test('resolves although the share sheet never settles', async () => {
  const { shareHtml } = await createPdfStore({
    pendingCalls: ['shareSheet.sharePdf'],
  });
  const handleResult = jest.fn();

  shareHtml().then(handleResult);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(handleResult).toHaveBeenCalled();
});

test('rejects an empty file', async () => {
  const { device, shareHtml } = await createPdfStore();

  await expect(shareHtml('')).rejects.toThrow('is empty');

  expect(device.sharedFiles).toEqual([]);
});

test('rejects a path at which no file was written', async () => {
  const { device, services, shareHtml } = await createPdfStore();
  services.pdfGenerator.generatePdf = async () => '/temporary/missing.pdf';

  await expect(shareHtml()).rejects.toThrow('ENOENT');

  expect(device.sharedFiles).toEqual([]);
});

test('does not share a file that arrives after the timeout', async () => {
  const { device, services, shareHtml } = await createPdfStore();
  const { generatePdf } = services.pdfGenerator;
  const delayMs = PDF_TIMEOUT_MS + 1000;
  services.pdfGenerator.generatePdf = async html => {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    return generatePdf(html);
  };

  const errorMessage = shareHtml().catch(error => error.message);
  await jest.advanceTimersByTimeAsync(delayMs);

  expect(await errorMessage).toContain('timeoutMs');
  expect(device.sharedFiles).toEqual([]);
});
