import { act, render, screen } from '@testing-library/react-native';
import { App } from '@/app/App';
import { DeviceDatePicker } from '@/components/DeviceDatePicker';
import type { AppServices } from '@/services/AppServices';
import { Database } from '@/services/database/Database';
import { FakeLocalModel } from '../../dev/fakes/FakeLocalModel';
import { FakeNotificationScheduler } from '../../dev/fakes/FakeNotificationScheduler';
import { FakeBackupFileStore } from '../fakes/FakeBackupFileStore';
import { FakeChimePlayer } from '../fakes/FakeChimePlayer';
import { FakeReportExporter } from '../fakes/FakeReportExporter';
import { createLessonDetails, type LessonOptions, storeLesson } from './factories';
import { SqlJsConnection } from './SqlJsConnection';
import { openLesson } from './userActions';

/** The real app over sql.js, with fakes for the device. Its data outlives `forceQuit`. */
export class TestApp implements AppServices {
  connection = new SqlJsConnection();
  database = new Database(async () => this.connection);
  localModel = new FakeLocalModel();
  chimePlayer = new FakeChimePlayer();
  notificationScheduler = new FakeNotificationScheduler();
  reportExporter = new FakeReportExporter();
  backupFileStore = new FakeBackupFileStore();
  DatePicker = DeviceDatePicker;

  /** Call it before `launch`: a running app does not observe writes made outside it. */
  async storeLesson(options?: LessonOptions) {
    await this.database.open();
    return storeLesson(this.database, options);
  }

  async launch() {
    render(<App services={this} />);
    await act(() => jest.advanceTimersByTimeAsync(0));
    await screen.findByRole('tab', { name: 'Lessons', includeHiddenElements: true });
  }

  forceQuit() {
    screen.unmount();
  }

  async restart() {
    this.forceQuit();
    await this.launch();
  }
}

/** Launches a fresh install that holds `lessons`, on the Lessons tab. */
export async function launchApp(...lessons: LessonOptions[]) {
  const app = new TestApp();
  for (const lesson of lessons) await app.storeLesson(lesson);
  await app.launch();
  return app;
}

/** Launches the app with one lesson, and opens its document. */
export async function launchAppOnLesson(options: LessonOptions = {}, app = new TestApp()) {
  const storedIds = await app.storeLesson(options);
  await app.launch();
  await openLesson(options.title ?? createLessonDetails().title);
  return { app, ...storedIds };
}
