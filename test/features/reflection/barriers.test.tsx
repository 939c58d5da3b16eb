import { screen } from '@testing-library/react-native';
import { findCheckpoint } from '@/domain/udl';
import { readLesson } from '../../support/factories';
import { linkCheckpoints, openSegmentReflection } from '../../support/reflectionActions';
import { launchAppOnLesson } from '../../support/TestApp';
import { fillField, pressButton, pressByRole, selectOption } from '../../support/userActions';

const DESCRIPTION_LABEL = 'What got in the way?';
const BARRIER = {
  description: 'Too many new words',
  learnersAffected: '',
  solution: 'Picture cards',
  checkpointIds: ['2.1'],
};

async function launchAppOnNewBarrier() {
  const context = await launchAppOnLesson();
  await pressButton('Add barrier');
  return context;
}

async function launchAppOnStoredBarrier() {
  const context = await launchAppOnLesson({ barriers: [BARRIER] });
  await pressButton(/Too many new words/);
  return context;
}

it('stores every field', async () => {
  const { app, lessonId, segmentIds } = await launchAppOnNewBarrier();
  await fillField(DESCRIPTION_LABEL, ' Too many new words ');
  await selectOption('Segment', '2. Segment 2');
  await fillField('Learners affected', 'Students new to English');
  await linkCheckpoints('7.1', '8.3');
  await fillField('Solution', 'Picture cards');

  await pressButton('Save');

  expect((await readLesson(app.database, lessonId)).barriers).toMatchObject([
    {
      description: 'Too many new words',
      segmentId: segmentIds[1],
      learnersAffected: 'Students new to English',
      solution: 'Picture cards',
      checkpointIds: ['7.1', '8.3'],
      source: 'manual',
    },
  ]);
});

it('shows the linked checkpoints on the barrier', async () => {
  await launchAppOnLesson({ barriers: [{ ...BARRIER, checkpointIds: ['7.1', '8.3'] }] });

  const card = screen.getByRole('button', { name: /Too many new words/ });

  expect(card).toHaveTextContent(/7\.1Optimize choice.*8\.3Foster collaboration/);
});

it('requires a description', async () => {
  await launchAppOnNewBarrier();
  await fillField(DESCRIPTION_LABEL, '  ');

  await pressButton('Save');

  expect(await screen.findByText('Fill this in to continue')).toBeOnTheScreen();
});

it('shows a failed save and keeps the text', async () => {
  const { app } = await launchAppOnNewBarrier();
  await fillField(DESCRIPTION_LABEL, 'Too noisy');
  app.connection.failWrites();

  await pressButton('Save');

  expect(await screen.findByText(/^Couldn't save\./)).toBeOnTheScreen();
  expect(screen.getByLabelText(DESCRIPTION_LABEL)).toHaveDisplayValue('Too noisy');
});

it("adds a linked checkpoint's strategy to the solution", async () => {
  const [strategy] = findCheckpoint('2.1').strategies;
  await launchAppOnStoredBarrier();

  await pressByRole('checkbox', strategy);

  expect(screen.getByLabelText('Solution')).toHaveDisplayValue(`Picture cards ${strategy}`);
  expect(screen.getByRole('checkbox', { name: strategy })).toBeChecked();
});

it('asks before it discards an added strategy', async () => {
  await launchAppOnStoredBarrier();
  await pressByRole('checkbox', findCheckpoint('2.1').strategies[0]);

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('shows an edit in Reflect', async () => {
  await launchAppOnStoredBarrier();
  await fillField(DESCRIPTION_LABEL, 'Six new words at once');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Six new words at once/ })).toBeOnTheScreen();
  expect(screen.queryByText('Too many new words')).toBeNull();
});

it('deletes a barrier after confirmation', async () => {
  await launchAppOnStoredBarrier();
  await pressButton('Delete barrier');

  await pressButton('Delete');

  expect(await screen.findByRole('button', { name: 'Add barrier' })).toBeOnTheScreen();
  expect(screen.queryByText('Too many new words')).toBeNull();
});

it("links a barrier added from a segment's detail to that segment", async () => {
  const { app, lessonId, segmentIds } = await launchAppOnLesson({ actualMinutes: [5, 10, 5] });
  await openSegmentReflection('Segment 2');
  await pressButton('Add barrier');
  await fillField(DESCRIPTION_LABEL, 'Too noisy');

  await pressButton('Save');

  const { barriers } = await readLesson(app.database, lessonId);
  expect(barriers).toMatchObject([{ segmentId: segmentIds[1] }]);
});
