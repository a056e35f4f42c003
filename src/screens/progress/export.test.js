import { screen } from '@testing-library/react-native';
import {
  buildEmergencyCard,
  buildMedication,
} from '../../../dev/scenarios/records';
import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
} from '../../../test/actions';
import { renderScreen } from '../../../test/renderScreen';
import { PDF_TIMEOUT_MS } from '../../operations/sharePdf';
import ExportCard from './components/ExportCard';

const ERROR_MESSAGE = "Couldn't create the file. Please try again.";
const CHECKBOX_NAME = 'Include my medications';
const GENERATOR_CALL = 'pdfGenerator.generatePdf';

const renderCard = device =>
  renderScreen(ExportCard, {
    device,
    records: { medications: [buildMedication({ name: 'Metformin' })] },
  });

test('leaves medications out by default', async () => {
  const { device } = await renderCard();

  await pressButton('Export summary');

  expect(device.sharedFiles[0].text).not.toContain('Metformin');
});

test('keeps an option after an export', async () => {
  await renderCard();
  await pressControl('checkbox', CHECKBOX_NAME);

  await pressButton('Export summary');

  expect(screen.getByRole('checkbox', { name: CHECKBOX_NAME })).toBeChecked();
});

test('clears an option when its screen is left', async () => {
  await renderCard();
  await pressControl('checkbox', CHECKBOX_NAME);

  await openTab('Games');
  await openTab('Today');

  expect(
    screen.getByRole('checkbox', { name: CHECKBOX_NAME }),
  ).not.toBeChecked();
});

test.each([
  [{ name: '', allergies: '' }, 0],
  [{ name: '', allergies: 'Penicillin' }, 1],
])(
  'the emergency card %j gives %d name and allergies option',
  async (cardFields, expectedCount) => {
    const emergencyCard = buildEmergencyCard(cardFields);

    await renderScreen(() => <ExportCard emergencyCard={emergencyCard} />);

    expect(
      screen.queryAllByRole('checkbox', {
        name: 'Include my name and allergies',
      }),
    ).toHaveLength(expectedCount);
  },
);

test('shows no message when the share sheet closes', async () => {
  const { device } = await renderCard();

  await pressButton('Export summary');

  expect(device.sharedFiles).toHaveLength(1);
  expect(screen.queryByRole('button', { name: 'OK' })).toBeNull();
});

describe('during an export', () => {
  const startPendingExport = async device => {
    const context = await renderCard({
      ...device,
      pendingCalls: [GENERATOR_CALL],
    });
    await pressButton('Export summary');
    context.device.pendingCalls = [];
    return context;
  };

  test('shows and announces the busy state', async () => {
    const { device } = await startPendingExport({
      isScreenReaderEnabled: true,
    });

    expect(screen.getByRole('button', { name: 'Making your PDF' })).toBeBusy();
    expect(device.announcements).toContain(
      'Please wait while your PDF is made.',
    );
  });

  test('ignores a second press', async () => {
    const { device } = await startPendingExport();

    await pressButton('Making your PDF');

    expect(device.sharedFiles).toEqual([]);
  });

  test('keeps the medication box as it was', async () => {
    await startPendingExport();

    await pressControl('checkbox', CHECKBOX_NAME);

    expect(
      screen.getByRole('checkbox', { name: CHECKBOX_NAME }),
    ).not.toBeChecked();
  });

  test('shows the error message after the timeout', async () => {
    const { services } = await startPendingExport();
    services.logger.logError = jest.fn();

    await advanceTime(PDF_TIMEOUT_MS);

    expect(screen.getByText(ERROR_MESSAGE)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Export summary' }),
    ).toBeEnabled();
  });
});

test('exports the same content on a retry after a failure', async () => {
  const { device } = await renderCard({ failingCalls: [GENERATOR_CALL] });
  await pressControl('checkbox', CHECKBOX_NAME);
  await pressButton('Export summary');
  device.failingCalls = [];

  await pressButton('Export summary');

  expect(device.sharedFiles[0].text).toContain('Metformin');
  expect(screen.queryByText(ERROR_MESSAGE)).toBeNull();
});
