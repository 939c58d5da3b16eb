import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import type { LessonOptions } from '../../support/factories';
import { getSegmentTitles } from '../../support/planActions';
import { launchApp, launchAppOnLesson } from '../../support/TestApp';
import { advanceTime, fillField, pressButton, user } from '../../support/userActions';

async function openNewLesson(...storedLessons: LessonOptions[]) {
  const app = await launchApp(...storedLessons);
  await pressButton('New lesson');
  return app;
}

describe('the New lesson sheet', () => {
  it('opens the created lesson with its details', async () => {
    await openNewLesson();
    await fillField('Title', '  Fractions ');
    await fillField('Class or group', '5C');
    await fillField('Subject', 'Maths');

    await pressButton('Create blank');

    expect(await screen.findByRole('heading', { name: 'Fractions' })).toBeOnTheScreen();
    expect(screen.getByText('5C · Maths · Mon 11 Jan')).toBeOnTheScreen();
  });

  it('saves the local date that was picked', async () => {
    await openNewLesson();
    await fillField('Title', 'Fractions');
    await pressButton('Date');
    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      {},
      new Date(2027, 1, 1, 23, 30),
    );

    await pressButton('Create blank');

    expect(await screen.findByText('Mon 1 Feb')).toBeOnTheScreen();
  });

  it('requires a title', async () => {
    await openNewLesson();

    await pressButton('Create blank');

    expect(screen.getByText('Enter a title')).toBeOnTheScreen();
  });

  it('states the limit of a title that is too long', async () => {
    await openNewLesson();
    await fillField('Title', 'a'.repeat(121));

    await pressButton('Create blank');

    expect(screen.getByText('Use 120 characters or fewer. This has 121.')).toBeOnTheScreen();
  });

  it('creates one lesson on a double tap', async () => {
    const app = await openNewLesson();
    await fillField('Title', 'Fractions');
    const button = screen.getByRole('button', { name: 'Create blank' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(0);

    expect(app.connection.dumpTables().lessons).toHaveLength(1);
  });

  it('suggests an earlier class', async () => {
    await openNewLesson({ className: '10 Physics' });
    await fillField('Class or group', 'phy');

    await pressButton('Use 10 Physics');

    expect(screen.getByLabelText('Class or group')).toHaveDisplayValue('10 Physics');
  });

  it('closes at once when nothing was typed', async () => {
    await openNewLesson();

    await pressButton('Close');

    expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();
  });

  it('keeps typed text on Keep editing', async () => {
    await openNewLesson();
    await user.type(screen.getByLabelText('Title'), 'Fr');
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Fr');
  });

  it('closes on Discard', async () => {
    await openNewLesson();
    await fillField('Title', 'Fractions');
    await pressButton('Close');

    await pressButton('Discard');

    expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  async function openFromMenu(menuItem: string) {
    const { app } = await launchAppOnLesson();
    await pressButton('Lesson options');
    await pressButton(menuItem);
    return app;
  }

  it.each([
    ['New lesson', () => openNewLesson(), 'Create blank'],
    ['Edit details', () => openFromMenu('Edit details'), 'Save'],
    ['Teach to another class', () => openFromMenu('Teach to another class'), 'Create copy'],
  ])('shows an error and keeps the input in %s', async (_name, openForm, submitLabel) => {
    const app = await openForm();
    await fillField('Title', 'Fractions');
    app.connection.failWrites();

    await pressButton(submitLabel);

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Fractions');
  });

  it('can be retried', async () => {
    const app = await openNewLesson();
    await fillField('Title', 'Fractions');
    app.connection.failWrites();
    await pressButton('Create blank');
    app.connection.stopFailing();

    await pressButton('Create blank');

    expect(await screen.findByRole('heading', { name: 'Fractions' })).toBeOnTheScreen();
  });
});

it('copies a lesson to another class in four taps and the class name', async () => {
  await launchApp({ title: 'Fractions', date: '2027-01-04', actualMinutes: [5, 10, 5] });

  await pressButton(/^Fractions,/);
  await pressButton('Lesson options');
  await pressButton('Teach to another class');
  await fillField('Class or group', '8A');
  await pressButton('Create copy');

  expect(await screen.findByText('8A · Science · Mon 11 Jan')).toBeOnTheScreen();
  expect(getSegmentTitles()).toEqual(['Segment 1', 'Segment 2', 'Segment 3']);
});
