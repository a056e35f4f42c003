import { buildMedication } from '../../dev/scenarios/records';
import { createTestStore } from '../../test/createTestServices';
import { exportSummary } from './exportSummary';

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
