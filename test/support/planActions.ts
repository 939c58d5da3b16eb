import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from './userActions';

export async function createBlankLesson(title: string) {
  await screen.findByText('No lessons yet');
  await pressButton('New lesson');
  await fillField('Title', title);
  await pressButton('Create blank');
  await screen.findByRole('tab', { name: 'Plan' });
}

export async function addSegment(title: string, minutesText: string) {
  await pressButton('Add segment');
  await fillField('Title', title);
  await fillField('Minutes', minutesText);
  await pressButton('Save');
}

/** Returns the titles of the plan's rows, in order. */
export function getSegmentTitles() {
  const rows = screen.queryAllByRole('button', { name: /, \d+ materials?$/ });
  return rows.map(({ props }) => props.accessibilityLabel.split(', ')[0]);
}
