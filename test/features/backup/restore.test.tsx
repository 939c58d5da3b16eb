import { screen } from '@testing-library/react-native';
import { restoreBackup } from '@/services/backup/restoreBackup';
import { createInputFile } from '../../fakes/FakeBackupFileStore';
import { editBackup, VERSION_1_TEXT } from '../../support/backupFiles';
import { launchAppOnSettings } from '../../support/settingsActions';
import { TestApp } from '../../support/TestApp';
import { advanceTime, pressButton, pressTab } from '../../support/userActions';

const FIXTURE_FILE = createInputFile(VERSION_1_TEXT);

async function restoreFile(app: TestApp, file) {
  app.backupFileStore.pickFile.mockResolvedValueOnce(file);
  await pressButton('Restore from a backup');
  await pressButton('Choose a file');
}

it('shows restored lessons in the list', async () => {
  const app = await launchAppOnSettings();

  await restoreFile(app, FIXTURE_FILE);
  await pressButton('Done');
  await pressTab('Lessons');

  expect(await screen.findByText('Forces in balance')).toBeOnTheScreen();
});

it('reports the added and the existing lessons', async () => {
  const app = new TestApp();
  await app.database.open();
  await restoreBackup(app.database, createInputFile(editBackup(({ lessons }) => lessons.pop())));
  await launchAppOnSettings(app);

  await restoreFile(app, FIXTURE_FILE);

  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  expect(screen.root).toHaveTextContent(/1Lesson added2Already here/);
});

it('deletes its copy of the picked file', async () => {
  const app = await launchAppOnSettings();

  await restoreFile(app, FIXTURE_FILE);

  expect(app.backupFileStore.clearCache).toHaveBeenCalled();
});

it('offers the picker again after it is dismissed', async () => {
  const app = await launchAppOnSettings();

  await restoreFile(app, null);

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
});

it.each([
  ['truncated', createInputFile(VERSION_1_TEXT.slice(0, 900)), 'This backup is incomplete'],
  ['foreign', createInputFile('{"name":"timetable"}'), "This isn't a Lesson Arc backup"],
  [
    'newer',
    createInputFile(editBackup((backup) => (backup.formatVersion = 2))),
    'This backup needs a newer Lesson Arc',
  ],
  [
    'oversized',
    { ...FIXTURE_FILE, sizeBytes: 500_000_001 },
    'It is 500.1 MB, and a backup can be up to 500 MB.',
  ],
  [
    'damaged',
    createInputFile(editBackup(({ lessons }) => (lessons[1].date = 'Monday'))),
    /^Lesson 2 in the file, “Le passé composé”, can't be read/,
  ],
])('names the cause when the file is %s', async (_description, file, expectedText) => {
  const app = await launchAppOnSettings();

  await restoreFile(app, file);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('says that nothing has changed when the write fails', async () => {
  const app = await launchAppOnSettings();
  app.connection.failWrites();

  await restoreFile(app, FIXTURE_FILE);

  expect(await screen.findByText("Couldn't restore the backup")).toBeOnTheScreen();
  expect(screen.getByText('Nothing on this device has changed.')).toBeOnTheScreen();
});

it('adds nothing when the teacher cancels', async () => {
  const app = await launchAppOnSettings();
  const readBytes = async (offset, byteCount) => {
    await new Promise((resolve) => setTimeout(resolve, 5000));
    return FIXTURE_FILE.readBytes(offset, byteCount);
  };
  await restoreFile(app, { ...FIXTURE_FILE, readBytes });

  await pressButton('Cancel');
  await advanceTime(10_000);

  expect(app.connection.dumpTables().lessons).toEqual([]);
});
