import { fireEvent, screen } from '@testing-library/react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { addSegment, createBlankLesson, getSegmentTitles } from '../support/planActions';
import { launchApp, launchAppOnLesson } from '../support/TestApp';
import { advanceTime, openLesson } from '../support/userActions';

it('check 2: totals segments of 5, 10 and 5 minutes as 20 min', async () => {
  await launchApp();
  await createBlankLesson('Fractions');

  await addSegment('Starter', '5');
  await addSegment('Fraction wall', '10');
  await addSegment('Quiz', '5');

  expect(await screen.findByText('20 min')).toBeOnTheScreen();
});

it('check 2: keeps a dragged order after a restart', async () => {
  const { app } = await launchAppOnLesson({ title: 'Fractions' });

  // Jest has no layout, so this is the list's drop event. The end-to-end test performs the drag.
  fireEvent(screen.UNSAFE_getByType(DraggableFlatList), 'dragEnd', { from: 2, to: 0 });
  await advanceTime(0);
  await app.restart();
  await openLesson('Fractions');

  expect(getSegmentTitles()).toEqual(['Segment 3', 'Segment 1', 'Segment 2']);
});
