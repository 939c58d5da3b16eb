import { act, screen } from '@testing-library/react-native';
import { startRun } from '@/services/database/mutations/runMutations';
import { setActiveRun, useRunStore } from '@/state/runStore';
import { getSwitch, launchAppOnSettings, pressSwitch } from '../../support/settingsActions';
import { TestApp } from '../../support/TestApp';
import { TEST_NOW_MS } from '../../support/testClock';
import { advanceTime, fillField, pressButton, pressTab } from '../../support/userActions';

async function launchWithLesson() {
  const app = new TestApp();
  const { lessonId } = await app.storeLesson();
  await launchAppOnSettings(app);
  return { app, lessonId };
}

async function confirmDeletion() {
  await pressButton('Delete all data');
  await pressButton('Delete everything');
}

it('deletes nothing when the teacher cancels', async () => {
  const { app } = await launchWithLesson();

  await pressButton('Delete all data');
  await pressButton('Cancel');

  expect(app.connection.dumpTables().lessons).toHaveLength(1);
});

it('opens the empty state, whatever the list was filtered by', async () => {
  await launchWithLesson();
  await pressTab('Lessons');
  await fillField('Search lessons', 'Particles');
  await pressTab('Settings');

  await confirmDeletion();

  expect(await screen.findByText('No lessons yet')).toBeOnTheScreen();
});

it('resets the settings', async () => {
  await launchWithLesson();
  await pressSwitch('Chimes');

  await confirmDeletion();
  await pressTab('Settings');

  expect(getSwitch('Chimes')).toBeChecked();
});

it('ends a live run', async () => {
  const { app, lessonId } = await launchWithLesson();
  const lessonRun = await startRun(app.database, { lessonId, nowMs: TEST_NOW_MS });
  act(() => setActiveRun(lessonRun));
  await advanceTime(0);

  await confirmDeletion();

  expect(useRunStore.getState().activeRun).toBeNull();
});

it('clears the cached reports and backups', async () => {
  const { app } = await launchWithLesson();

  await confirmDeletion();

  expect(app.reportExporter.clearCache).toHaveBeenCalled();
  expect(app.backupFileStore.clearCache).toHaveBeenCalled();
});

it('leaves an app that can create a lesson', async () => {
  await launchWithLesson();
  await confirmDeletion();

  await pressButton('New lesson');
  await fillField('Title', 'A fresh start');
  await pressButton('Create blank');

  expect(await screen.findByRole('tab', { name: 'Plan' })).toBeOnTheScreen();
});

it('keeps the data and shows an error when the deletion fails', async () => {
  const { app } = await launchWithLesson();
  app.connection.failWrites();

  await confirmDeletion();

  expect(await screen.findByText(/Nothing has changed/)).toBeOnTheScreen();
  expect(app.connection.dumpTables().lessons).toHaveLength(1);
});

it('offers to clear a cache again when that fails', async () => {
  const { app } = await launchWithLesson();
  app.reportExporter.clearCache.mockRejectedValueOnce(new Error('The file is in use'));
  await confirmDeletion();

  await pressButton('Try again');

  expect(app.reportExporter.clearCache).toHaveBeenCalledTimes(2);
});
