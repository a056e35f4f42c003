import { buildMedication } from '../../dev/scenarios/records';
import { createTestStore } from '../../test/createTestServices';
import { exportSummary, PDF_TIMEOUT_MS } from './exportSummary';

const createExporter = async options => {
  const context = await createTestStore(options);
  const runExport = ({ includesMedications = false } = {}) =>
    context.store.dispatch(exportSummary({ includesMedications }));
  return { ...context, runExport };
};

test('names the file after the app and the local date', async () => {
  jest.setSystemTime(new Date('2027-01-08T23:30:00-05:00'));
  const { device, runExport } = await createExporter();

  await runExport();

  expect(device.sharedFiles).toMatchObject([
    { fileName: 'Memory Porch summary 2027-01-08.pdf' },
  ]);
});

test.each([
  ['Аспирин', 'Аспирин'],
  ['阿司匹林', '阿司匹林'],
  ['A&D <5 mg', 'A&amp;D &lt;5 mg'],
])('writes the medication %s as typed', async (name, expectedHtml) => {
  const { device, runExport } = await createExporter({
    records: { medications: [buildMedication({ name })] },
  });

  await runExport({ includesMedications: true });

  expect(device.sharedFiles[0].text).toContain(`>${expectedHtml}<`);
});

test('replaces an earlier export of the same day', async () => {
  const { device, runExport } = await createExporter({
    records: { medications: [buildMedication()] },
  });
  await runExport({ includesMedications: true });

  await runExport({ includesMedications: false });

  expect(device.sharedFiles[1].text).not.toContain('Metformin');
  expect(device.files.size).toBe(1);
});

test('generates and shares once for overlapping calls', async () => {
  const { device, services, runExport } = await createExporter();
  const generatePdf = jest.spyOn(services.pdfGenerator, 'generatePdf');

  await Promise.allSettled([runExport(), runExport()]);

  expect(generatePdf).toHaveBeenCalledTimes(1);
  expect(device.sharedFiles).toHaveLength(1);
});

test('rejects an empty file', async () => {
  const { device, services, runExport } = await createExporter();
  const { generatePdf } = services.pdfGenerator;
  services.pdfGenerator.generatePdf = () => generatePdf('');

  await expect(runExport()).rejects.toThrow('is empty');

  expect(device.sharedFiles).toEqual([]);
});

test('rejects a path at which no file was written', async () => {
  const { device, services, runExport } = await createExporter();
  services.pdfGenerator.generatePdf = async () => '/temporary/summary.pdf';

  await expect(runExport()).rejects.toThrow('ENOENT');

  expect(device.sharedFiles).toEqual([]);
});

test('does not share a file that arrives after the timeout', async () => {
  const { device, services, runExport } = await createExporter();
  const { generatePdf } = services.pdfGenerator;
  const delayMs = PDF_TIMEOUT_MS + 1000;
  services.pdfGenerator.generatePdf = async html => {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    return generatePdf(html);
  };

  const errorMessage = runExport().catch(error => error.message);
  await jest.advanceTimersByTimeAsync(delayMs);

  expect(await errorMessage).toContain('timeoutMs');
  expect(device.sharedFiles).toEqual([]);
});
