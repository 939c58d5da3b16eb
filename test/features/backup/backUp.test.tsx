import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { updateSettings } from '@/services/database/mutations/settingsMutations';
import { launchAppOnSettings, readSettings } from '../../support/settingsActions';
import { TestApp } from '../../support/TestApp';
import { advanceTime, pressButton } from '../../support/userActions';

const SHARE_LABEL = Platform.OS === 'ios' ? 'Save or share' : 'Share';

async function launchWithLesson() {
  const app = new TestApp();
  await app.storeLesson();
  return launchAppOnSettings(app);
}

it('says that system backups leave the lessons out', async () => {
  await launchAppOnSettings();

  expect(screen.getByText(/left out of iCloud and Google backups/)).toBeOnTheScreen();
});

it('offers no file when there are no lessons', async () => {
  await launchAppOnSettings();

  await pressButton('Back up lessons');

  expect(await screen.findByText('No lessons to back up yet')).toBeOnTheScreen();
});

it("shows the file's lesson count and size", async () => {
  await launchWithLesson();

  await pressButton('Back up lessons');

  expect(await screen.findByText('1 lesson · 2 KB')).toBeOnTheScreen();
});

it('shows the time of a shared backup', async () => {
  await launchWithLesson();
  await pressButton('Back up lessons');

  await pressButton(SHARE_LABEL);
  await pressButton('Done');

  expect(screen.getByText('Last backup today at 09:10')).toBeOnTheScreen();
});

it('shows the date of a backup from an earlier day', async () => {
  const app = new TestApp();
  await app.storeLesson();
  await updateSettings(app.database, { lastBackupAt: new Date(2026, 11, 18, 15, 45).getTime() });

  await launchAppOnSettings(app);

  expect(screen.getByText('Last backup 18 Dec 2026 at 15:45')).toBeOnTheScreen();
});

it('records no backup when the share sheet is dismissed', async () => {
  const app = await launchWithLesson();
  app.backupFileStore.share.mockResolvedValueOnce('cancelled');
  await pressButton('Back up lessons');

  await pressButton(SHARE_LABEL);

  expect(await readSettings(app)).toMatchObject({ lastBackupAt: null });
});

it('keeps the file on offer when sharing fails', async () => {
  const app = await launchWithLesson();
  app.backupFileStore.share.mockRejectedValueOnce(new Error('No app can receive the file'));
  await pressButton('Back up lessons');

  await pressButton(SHARE_LABEL);

  expect(await screen.findByText(/^Couldn't save the backup there/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: SHARE_LABEL })).toBeEnabled();
});

it('writes the file on a retry after a failure', async () => {
  const app = await launchWithLesson();
  app.backupFileStore.appendText.mockRejectedValueOnce(new Error('No space left on device'));
  await pressButton('Back up lessons');

  await pressButton('Try again');

  expect(await screen.findByText('Lesson Arc backup 2027-01-11.json')).toBeOnTheScreen();
});

it('closes the sheet when the teacher cancels', async () => {
  const app = await launchWithLesson();
  app.backupFileStore.appendText.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 5000)),
  );
  await pressButton('Back up lessons');

  await pressButton('Cancel');
  await advanceTime(5000);

  expect(screen.queryByRole('heading', { name: 'Back up lessons' })).toBeNull();
});

if (Platform.OS === 'android') {
  it('saves the file to a directory', async () => {
    const app = await launchWithLesson();
    await pressButton('Back up lessons');

    await pressButton('Save to Files');

    expect(app.backupFileStore.saveToDirectory).toHaveBeenCalledTimes(1);
  });
}
