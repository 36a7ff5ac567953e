import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTimers, flushUpdates } from '../../../test/support/advanceTimers';
import type { TestPhone, TestPhoneOptions } from '../../../test/support/createTestPhone';
import { createHistory, getDayTime } from '../../../test/support/factories';
import { createPickedFile, listRunOffsets, loadFixture } from '../../../test/support/importFiles';
import { renderApp } from '../../../test/support/renderApp';
import {
  getButton,
  pressButton,
  selectOption,
  toggleSwitch,
  typeText,
} from '../../../test/support/userActions';
import { formatExportCsv } from '../../formats/export/formatExportCsv';
import type { PickedFile } from '../../services/Files';
import { readAllHistories } from '../../storage/historyReads';

const PILOT_FILE = loadFixture('semicolon_decimal_comma.csv');

const TWO_RESETS_FILE = createPickedFile(
  'Date,Offset\n2026-12-01,0\n2026-12-02,20\n2026-12-03,0\n2026-12-04,21\n2026-12-05,0',
);

/** Returns one watch at a point in its life: the same IDs, and an offset for each day so far. */
function createDiver(offsets: number[]) {
  const measurements = offsets.map((offsetSec, index) => ({
    id: `day-${index}`,
    referenceAt: getDayTime(index - 5),
    offsetSec,
  }));
  return createHistory({ id: 'diver', name: 'Diver' }, [{ id: 'run', measurements }]);
}

async function pressImportData() {
  await pressButton('Import data');
  await advanceTimers(600);
  await flushUpdates();
}

async function openFile(file: PickedFile | null, options?: TestPhoneOptions) {
  const phone = await renderApp(options);
  phone.services.files.pickFile.mockResolvedValueOnce(file);
  await pressButton('Settings');
  await pressImportData();
  return phone;
}

async function readRunOffsets({ database }: TestPhone) {
  return listRunOffsets(await readAllHistories(database));
}

describe('importing', () => {
  test('goes from the empty list to the imported watch', async () => {
    const phone = await renderApp();
    phone.services.files.pickFile.mockResolvedValueOnce(PILOT_FILE);

    await pressImportData();
    await pressButton('Import');
    await pressButton('Done');

    expect(getButton(/Pilot/)).toHaveTextContent(/\+3\.5 s\/d/);
  });

  test('export, delete all, import restores the data', async () => {
    const histories = [createDiver([0, 4]), createHistory({ name: '=Dress', archived: true })];
    const phone = await renderApp({ histories });
    const { pickFile, shareFile } = phone.services.files;
    await pressButton('Settings');
    await pressButton('Export all data as CSV');
    pickFile.mockResolvedValueOnce(createPickedFile(shareFile.mock.calls[0][0].text));
    await pressButton('Delete all data');
    await pressButton(/^Delete/);

    await pressImportData();
    await pressButton('Import');

    expect(screen.getByText('Added 2 watches and 2 measurements.')).toBeVisible();
    expect(await readAllHistories(phone.database)).toEqual(histories);
  });

  test('a double press imports once', async () => {
    const phone = await openFile(PILOT_FILE);

    fireEvent.press(getButton('Import'));
    await pressButton('Import');

    expect(await readRunOffsets(phone)).toEqual([[1.5, 4, 12]]);
  });

  test('shows progress while it reads', async () => {
    await openFile({ name: 'Log.csv', sizeBytes: 1, readBytes: () => new Promise(() => {}) });

    expect(screen.getByText('Reading Log.csv…')).toBeVisible();
  });

  test('shows progress while it writes', async () => {
    const phone = await openFile(PILOT_FILE);
    jest.spyOn(phone.database, 'executeBatch').mockReturnValue(new Promise(() => {}));

    await pressButton('Import');

    expect(screen.getByText('Adding 1 watch and 3 measurements…')).toBeVisible();
  });
});

describe('the preview', () => {
  test('lists the watches and runs of a WatchCheck file, and stores nothing', async () => {
    const phone = await openFile(loadFixture('watchcheck2.data'));

    expect(screen.getByText('Adds 2 watches and 7 measurements')).toBeVisible();
    expect(screen.getAllByText(/^(\+5\.0|−1\.5|−7\.0) s\/d$/)).toHaveLength(3);
    expect(await readAllHistories(phone.database)).toEqual([]);
  });

  test('shows the rate before and after a newer export', async () => {
    const file = createPickedFile(formatExportCsv([createDiver([0, 4, 12])]));

    await openFile(file, { histories: [createDiver([0, 4])] });

    expect(screen.getByText('was +4.0 s/d')).toBeVisible();
    expect(screen.getByText('+6.0 s/d')).toBeVisible();
  });

  test('has nothing to import from an older export', async () => {
    const file = createPickedFile(formatExportCsv([createDiver([0, 4])]));

    await openFile(file, { histories: [createDiver([0, 4, 12])] });

    expect(screen.getByText('Already on this phone: 2 measurements')).toBeVisible();
    expect(getButton('Import')).toBeDisabled();
  });

  test('says that later history will end the current run', async () => {
    const file = createPickedFile('Watch,Date,Offset\nDiver,2027-01-06,0');

    await openFile(file, { histories: [createDiver([0, 4])] });

    expect(screen.getByText('Current run will end')).toBeVisible();
  });

  test('lists every unreadable row with its line and reason', async () => {
    await openFile(createPickedFile(`Date,Offset\n${'2026-03-13,\n'.repeat(7)}`));

    await pressButton('Show more rows (2)');

    expect(screen.getByText('Line 8: The offset is missing.')).toBeVisible();
  });
});

describe('the options', () => {
  test('ambiguous dates must be explained first', async () => {
    await openFile(loadFixture('ambiguous_dates.csv'));

    expect(getButton('Import')).toBeDisabled();
  });

  test.each([
    ['Day first: 1 Feb 2026', '+1.0 s/d'],
    ['Month first: 2 Jan 2026', '+28.0 s/d'],
  ])('"%s" gives %s', async (choice, expectedRate) => {
    await openFile(loadFixture('ambiguous_dates.csv'), { timeZone: 'America/Los_Angeles' });

    await selectOption(choice);

    expect(screen.getByText(expectedRate)).toBeVisible();
  });

  test('the typed name replaces the name of the file', async () => {
    const phone = await openFile(loadFixture('clock_times.csv'));

    await typeText('Watch name', 'Speedy');
    await pressButton('Import');

    expect(await readAllHistories(phone.database)).toMatchObject([{ watch: { name: 'Speedy' } }]);
  });

  test('reversing the sign reverses the rate', async () => {
    await openFile(PILOT_FILE);

    await toggleSwitch(/Reverse the sign/);

    expect(screen.getByText('−3.5 s/d')).toBeVisible();
  });

  test('a column with an unknown name can be mapped', async () => {
    await openFile(createPickedFile('Date,Seiko\n2026-03-13,1\n2026-03-14,8'));

    await pressButton(/^Offset/);
    await selectOption('Seiko: “1”');

    expect(screen.getByText('+7.0 s/d')).toBeVisible();
  });

  test.each([
    [
      /New run on 3 Dec/,
      [
        [0, 20],
        [0, 21, 0],
      ],
    ],
    [/New runs at all 2 jumps/, [[0, 20], [0, 21], [0]]],
  ])('%s splits the log there', async (switchName, expectedOffsets) => {
    const phone = await openFile(TWO_RESETS_FILE);

    await toggleSwitch(switchName);
    await pressButton('Import');

    expect(await readRunOffsets(phone)).toEqual(expectedOffsets);
  });

  test('closing asks before it drops a change', async () => {
    await openFile(PILOT_FILE);
    await toggleSwitch(/Reverse the sign/);

    await pressButton('Close');

    expect(screen.getByText('Discard this import?')).toBeVisible();
  });
});

describe('failures', () => {
  test('a cancelled pick offers the picker again', async () => {
    const phone = await openFile(null);
    phone.services.files.pickFile.mockResolvedValueOnce(PILOT_FILE);

    await pressButton('Choose a file');

    expect(screen.getByText('Adds 1 watch and 3 measurements')).toBeVisible();
  });

  test('a cancelled second pick keeps the preview', async () => {
    await openFile(PILOT_FILE);

    await pressButton('Other file');

    expect(getButton('Import')).toBeEnabled();
  });

  test('a failed pick says so', async () => {
    const phone = await renderApp();
    phone.services.files.pickFile.mockRejectedValueOnce(new Error('No document provider'));

    await pressImportData();

    expect(screen.getByText("Couldn't open the file")).toBeVisible();
  });

  test('a failed read says so', async () => {
    await openFile({ ...PILOT_FILE, readBytes: () => Promise.reject(new Error('ENOENT')) });

    expect(screen.getByText("Couldn't open the file")).toBeVisible();
  });

  test('a workbook is refused with what to do instead', async () => {
    await openFile(createPickedFile(Uint8Array.of(0x50, 0x4b, 3, 4), 'Log.xlsx'));

    expect(screen.getByText(/save the sheet as CSV/)).toBeVisible();
  });

  test('a failed write keeps the options for another try', async () => {
    const phone = await openFile(PILOT_FILE);
    await toggleSwitch(/Reverse the sign/);
    jest.spyOn(phone.database, 'executeBatch').mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await pressButton('Import');
    expect(screen.getByText(/Couldn't save/)).toBeVisible();
    await pressButton('Import');

    expect(await readRunOffsets(phone)).toEqual([[-1.5, -4, -12]]);
  });
});
