import { screen } from '@testing-library/react-native';
import { createSegments } from '../../support/factories';
import { getSegmentTitles } from '../../support/planActions';
import { launchAppOnLesson } from '../../support/TestApp';
import { performAccessibilityAction, pressButton } from '../../support/userActions';

it('shows the minutes over the target', async () => {
  await launchAppOnLesson({ segments: createSegments(30, 23), targetMinutes: 50 });

  expect(screen.getByText('+3 min')).toBeOnTheScreen();
});

it('shows no excess for a plan that equals the target', async () => {
  await launchAppOnLesson({ segments: createSegments(30, 20), targetMinutes: 50 });

  expect(screen.queryByText(/^\+\d+ min$/)).not.toBeOnTheScreen();
});

it.each([
  ['moveUp', ['Segment 2', 'Segment 1', 'Segment 3']],
  ['moveDown', ['Segment 1', 'Segment 3', 'Segment 2']],
])('reorders with the %s accessibility action', async (actionName, expectedTitles) => {
  await launchAppOnLesson();

  await performAccessibilityAction(/^Segment 2, 10 min/, actionName);

  expect(getSegmentTitles()).toEqual(expectedTitles);
});

describe('during a run', () => {
  async function openRunningLesson() {
    await launchAppOnLesson();
    await pressButton('Start lesson');
    await pressButton('Back');
  }

  it('shows why the plan is locked, in place of Add segment', async () => {
    await openRunningLesson();

    expect(screen.getByText(/^Order and minutes are locked/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add segment' })).not.toBeOnTheScreen();
  });

  it('offers no move action', async () => {
    await openRunningLesson();

    expect(screen.getByRole('button', { name: /^Segment 2, 10 min/ })).toHaveProp(
      'accessibilityActions',
      [],
    );
  });

  it("disables a segment's minutes", async () => {
    await openRunningLesson();

    await pressButton(/^Segment 2, 10 min/);

    expect(screen.getByRole('button', { name: 'Add 1 minute' })).toBeDisabled();
    expect(screen.getByLabelText('Minutes')).toHaveProp('readOnly', true);
  });
});

describe('when a move cannot be saved', () => {
  async function failMove() {
    const { app } = await launchAppOnLesson();
    app.connection.failWrites();
    await performAccessibilityAction(/^Segment 2, 10 min/, 'moveUp');
    await screen.findByText("Couldn't save the new order.");
    return app;
  }

  it('shows the stored order', async () => {
    await failMove();

    expect(getSegmentTitles()).toEqual(['Segment 1', 'Segment 2', 'Segment 3']);
  });

  it('applies the move on Try again', async () => {
    const app = await failMove();
    app.connection.stopFailing();

    await pressButton('Try again');

    expect(getSegmentTitles()).toEqual(['Segment 2', 'Segment 1', 'Segment 3']);
  });
});
