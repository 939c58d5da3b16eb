import { CHECKPOINTS, getCheckpointPath, getCheckpoints, PRINCIPLES } from '@/domain/udl';
import castTitles from './castTitles.json';

const ownTexts = CHECKPOINTS.flatMap(({ description, strategies }) => [description, ...strategies]);

it("has CAST's ids and titles, in CAST's order", () => {
  const entries = PRINCIPLES.flatMap((principle) => [
    [principle.id, principle.title],
    ...principle.guidelines.flatMap((guideline) => [
      [`${principle.id}/${guideline.id}`, guideline.title],
      ...guideline.checkpoints.map(({ id, title }) => [
        `${principle.id}/${guideline.id}/${id}`,
        title,
      ]),
    ]),
  ]);

  expect(entries).toEqual(Object.entries(castTitles));
});

it('has three strategies for each of the 36 checkpoints', () => {
  expect(CHECKPOINTS.map(({ strategies }) => strategies.length)).toEqual(Array(36).fill(3));
});

it('has no empty or repeated description or strategy', () => {
  expect(new Set(ownTexts.filter(Boolean)).size).toBe(36 * 4);
});

it('uses British spelling in descriptions and strategies', () => {
  const americanSpelling = /\w{3}[iy]z(e|ing|ation)|\b(color|behavior|honor|center)/i;

  expect(ownTexts.filter((text) => americanSpelling.test(text))).toEqual([]);
});

describe('getCheckpoints', () => {
  it('keeps the given order and drops unknown and repeated ids', () => {
    const checkpoints = getCheckpoints(['8.3', '10.1', '7.1', '8.3']);

    expect(checkpoints.map(({ id }) => id)).toEqual(['8.3', '7.1']);
  });
});

describe('getCheckpointPath', () => {
  it('returns the principle and guideline of a checkpoint', () => {
    expect(getCheckpointPath('6.4')).toMatchObject({
      principle: { id: 'action_expression' },
      guideline: { id: '6' },
      checkpoint: { id: '6.4' },
    });
  });

  it('throws for an unknown id', () => {
    expect(() => getCheckpointPath('10.1')).toThrow('checkpointId 10.1');
  });
});
