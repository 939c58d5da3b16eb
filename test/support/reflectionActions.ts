import { screen } from '@testing-library/react-native';
import { fillField, matchPrefix, pressButton, pressByRole } from './userActions';

export function getRatingName(segmentTitle: string, rating: number) {
  return matchPrefix(`${segmentTitle}: ${rating},`);
}

/** One tap on a value of the segment's rating scale. */
export function pressRating(segmentTitle: string, rating: number) {
  return pressByRole('radio', getRatingName(segmentTitle, rating));
}

export async function openSegmentReflection(segmentTitle: string) {
  await pressButton(matchPrefix(`Reflect on ${segmentTitle},`));
  await screen.findByLabelText('Notes');
}

/** Links checkpoints through the picker of the open segment or barrier editor. */
export async function linkCheckpoints(...checkpointIds: string[]) {
  await pressButton('Link checkpoints');
  for (const checkpointId of checkpointIds) {
    await fillField('Search by word or number', checkpointId);
    await pressByRole('checkbox', matchPrefix(`${checkpointId} `));
  }
  await pressButton('Done');
}
