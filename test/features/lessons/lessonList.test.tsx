import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { launchApp, TestApp } from '../../support/TestApp';
import {
  advanceTime,
  fillField,
  openLesson,
  performAccessibilityAction,
  pressButton,
  pressByRole,
} from '../../support/userActions';

const MS_PER_HOUR = 3_600_000;

it('describes a lesson on its card', async () => {
  await launchApp({ title: 'Fractions', actualMinutes: [5, 10, 5] });

  expect(
    await screen.findByRole('button', { name: 'Fractions, 7B, 11 Jan, 20 min, Taught' }),
  ).toBeOnTheScreen();
});

it('groups lessons under Today, Upcoming and Earlier', async () => {
  await launchApp({ date: '2027-01-04' }, { date: '2027-01-12' }, { date: '2027-01-11' });

  const headings = await screen.findAllByText(/^(Today|Upcoming|Earlier)$/);

  expect(headings.map(({ props }) => props.children)).toEqual(['Today', 'Upcoming', 'Earlier']);
});

it("moves today's lessons to Earlier at midnight", async () => {
  await launchApp({});
  await screen.findByText('Today');

  await advanceTime(15 * MS_PER_HOUR);

  expect(await screen.findByText('Earlier')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  await launchApp(...Array(35).fill({ date: '2027-01-04' }));
  await screen.findByText('Earlier');

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  await advanceTime(0);

  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(35);
});

it('loads a failed page with Try again', async () => {
  const app = await launchApp(...Array(35).fill({ date: '2027-01-04' }));
  await screen.findByText('Earlier');
  app.connection.failReads();
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  await screen.findByText("Couldn't load all your lessons.");
  app.connection.stopFailing();

  await pressButton('Try again');

  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(35);
});

it('opens one document on a double tap', async () => {
  await launchApp({ title: 'Fractions' });
  const card = await screen.findByRole('button', { name: /^Fractions,/ });
  fireEvent.press(card);
  fireEvent.press(card);
  await screen.findByRole('tab', { name: 'Plan' });

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Lessons' })).toBeOnTheScreen();
});

it('shows only the lessons that match the search', async () => {
  await launchApp({ title: 'Fractions' }, { title: 'Énergie' });

  await fillField('Search lessons', 'ENERG');

  expect(screen.getByText('Énergie')).toBeOnTheScreen();
  expect(screen.queryByText('Fractions')).not.toBeOnTheScreen();
});

it('leads from a search with no results back to every lesson', async () => {
  await launchApp({ title: 'Fractions' });
  await fillField('Search lessons', 'volcano');

  await pressButton('Show all lessons');

  expect(await screen.findByText('Fractions')).toBeOnTheScreen();
});

it('shows only the lessons of the chosen class', async () => {
  await launchApp({ title: 'Fractions', className: '7B' }, { title: 'Ratios', className: '8A' });

  await pressByRole('radio', '8A');

  expect(screen.getByText('Ratios')).toBeOnTheScreen();
  expect(screen.queryByText('Fractions')).not.toBeOnTheScreen();
});

it('shows an edit after returning from the lesson', async () => {
  await launchApp({ title: 'Fractions' });
  await openLesson('Fractions');
  await pressButton('Lesson options');
  await pressButton('Edit details');
  await fillField('Title', 'Decimals');
  await pressButton('Save');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Decimals, 7B/ })).toBeOnTheScreen();
});

it('recovers from a failed read with Try again', async () => {
  const app = new TestApp();
  await app.storeLesson({ title: 'Fractions' });
  app.connection.shouldFail = (source) => source.includes('FROM lessons');
  await app.launch();
  await screen.findByText("Couldn't load this");
  app.connection.stopFailing();

  await pressButton('Try again');

  expect(await screen.findByText('Fractions')).toBeOnTheScreen();
});

it('shows the class filter once a failed read of the classes succeeds', async () => {
  const app = new TestApp();
  await app.storeLesson({ className: '7B' });
  await app.storeLesson({ className: '8A' });
  app.connection.shouldFail = (source) => source.includes('WITH RECURSIVE');
  await app.launch();
  app.connection.stopFailing();

  await advanceTime(5000);

  expect(await screen.findByRole('radio', { name: '8A' })).toBeOnTheScreen();
});

describe('deleting a lesson', () => {
  async function requestDeletion() {
    const app = await launchApp({ title: 'Fractions' });
    await performAccessibilityAction(/^Fractions,/, 'delete');
    return app;
  }

  it('asks first, naming the lesson', async () => {
    await requestDeletion();

    expect(screen.getByText('Delete “Fractions”?')).toBeOnTheScreen();
  });

  it('removes the lesson on confirmation', async () => {
    await requestDeletion();

    await pressButton('Delete');

    expect(await screen.findByText('No lessons yet')).toBeOnTheScreen();
  });

  it('keeps the lesson on Cancel', async () => {
    const app = await requestDeletion();

    await pressButton('Cancel');

    expect(app.connection.dumpTables().lessons).toHaveLength(1);
  });

  it('reports a failed write in the dialog', async () => {
    const app = await requestDeletion();
    app.connection.failWrites();

    await pressButton('Delete');

    expect(screen.getByText(/^Couldn't delete it/)).toBeOnTheScreen();
  });
});
