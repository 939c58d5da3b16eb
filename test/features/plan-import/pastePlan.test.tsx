import { screen } from '@testing-library/react-native';
import { readLesson } from '../../support/factories';
import { getSegmentTitles } from '../../support/planActions';
import { launchAppOnLesson } from '../../support/TestApp';
import { fillField, pressButton, pressByRole } from '../../support/userActions';

const PLAN_TEXT = 'Year 5 fractions\nStarter (5 min)\nFold a strip.\nWall (20 min)\nQuiz (10 min)';

async function submitText(text: string) {
  const lesson = await launchAppOnLesson({ segments: [] });
  await pressButton('Paste a plan');
  await fillField('Your plan', text);
  await pressButton('Find segments');
  return lesson;
}

it('adds the ticked segments and returns to the lesson', async () => {
  await submitText(PLAN_TEXT);

  await pressByRole('checkbox', 'Wall, 20 min');
  await pressButton('Add 2 segments');

  expect(getSegmentTitles()).toEqual(['Starter', 'Quiz']);
});

it('saves the lines under a segment as its activity', async () => {
  const { app, lessonId } = await submitText(PLAN_TEXT);

  await pressButton('Add 3 segments');

  const { segments } = await readLesson(app.database, lessonId);
  expect(segments[0]).toMatchObject({ plannedMinutes: 5, activity: 'Fold a strip.', intent: null });
});

it('totals only the ticked segments', async () => {
  await submitText(PLAN_TEXT);

  await pressByRole('checkbox', 'Wall, 20 min');

  expect(screen.getByText('15 min')).toBeOnTheScreen();
});

it('cannot add a plan with nothing ticked', async () => {
  await submitText('Starter (5 min)');

  await pressByRole('checkbox', 'Starter, 5 min');

  expect(screen.getByRole('button', { name: 'Tick at least one segment' })).toBeDisabled();
});

it('lists the lines that were not used', async () => {
  await submitText(PLAN_TEXT);

  expect(await screen.findByText('Year 5 fractions')).toBeOnTheScreen();
});

it('says what will happen to minutes that are out of range', async () => {
  await submitText('Field trip (3 hours)');

  expect(await screen.findByText(/^Written as 180 min. It will be 120 min/)).toBeOnTheScreen();
});

it.each([
  ['no text', ' ', 'Paste or type your plan first'],
  ['no durations', 'Talk about volcanoes.', /^No timings found.*Starter \(5 min\)/],
  ['too much text', 'a'.repeat(50_001), /^This has 50,001 characters, and the limit is 50,000/],
  ['too many segments', 'Task (1 min)\n'.repeat(101), /^This has more than 100 segments/],
])('explains a plan with %s at the field', async (_name, text, expectedMessage) => {
  await submitText(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('keeps the text after going back from the preview', async () => {
  await submitText(PLAN_TEXT);

  await pressButton('Back');

  expect(screen.getByLabelText('Your plan')).toHaveDisplayValue(PLAN_TEXT);
});

it('asks before closing with text', async () => {
  await submitText(PLAN_TEXT);
  await pressButton('Back');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('reports a failed save and keeps the selection', async () => {
  const { app } = await submitText(PLAN_TEXT);
  await pressByRole('checkbox', 'Wall, 20 min');
  app.connection.failWrites();

  await pressButton('Add 2 segments');

  expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Wall, 20 min' })).not.toBeChecked();
});
