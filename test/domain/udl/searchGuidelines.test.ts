import { CHECKPOINTS, findCheckpoint, searchGuidelines } from '@/domain/udl';

function getMatchingIds(searchText: string) {
  return searchGuidelines(searchText).principles.flatMap(({ guidelines }) =>
    guidelines.flatMap(({ checkpoints }) => checkpoints.map(({ id }) => id)),
  );
}

it.each(['', '   '])('matches every checkpoint for %j', (searchText) => {
  expect(searchGuidelines(searchText).checkpointCount).toBe(36);
});

it.each(['7.1', ' 7.1 ', '7,1', '7.1.', '７．１', '٧.١'])('finds one id for %j', (searchText) => {
  expect(getMatchingIds(searchText)).toEqual(['7.1']);
});

it.each(['7', '7.'])('finds a whole guideline for %j', (searchText) => {
  expect(getMatchingIds(searchText)).toEqual(['7.1', '7.2', '7.3', '7.4']);
});

it('finds each of several ids', () => {
  expect(getMatchingIds('8.3, 7.1')).toEqual(['7.1', '8.3']);
});

it('finds every checkpoint by its id and title together', () => {
  const results = CHECKPOINTS.map(({ id, title }) => getMatchingIds(`${id} ${title}`));

  expect(results).toEqual(CHECKPOINTS.map(({ id }) => [id]));
});

it('finds a title word in any case', () => {
  expect(getMatchingIds('AUTONOMY')).toEqual(['7.1']);
});

it("finds a guideline's checkpoints by its title", () => {
  expect(getMatchingIds('perception')).toEqual(['1.1', '1.2', '1.3']);
});

it.each([
  ['optimise', 'optimize'],
  ['behaviour', 'behavior'],
  ['honour', 'honor'],
  ['generalisation', 'generalization'],
  ['practise', 'practice'],
])('gives the same results for %s and %s', (britishWord, americanWord) => {
  const ids = getMatchingIds(britishWord);

  expect(ids).not.toEqual([]);
  expect(ids).toEqual(getMatchingIds(americanWord));
});

it.each([
  ['behaviour', '7.4'],
  ['behavior', '7.4'],
  ['optimise', '7.1'],
  ['honour', '4.1'],
])('keeps finding %s at each keystroke', (word, expectedId) => {
  const prefixes = [...word].map((_, index) => word.slice(0, index + 1));

  expect(prefixes.filter((prefix) => !getMatchingIds(prefix).includes(expectedId))).toEqual([]);
});

it('finds a singular by its plural', () => {
  expect(getMatchingIds('choices')).toContain('7.1');
});

it('requires every word, in any order', () => {
  expect(getMatchingIds('ticket exit')).toEqual(['6.4']);
});

it('matches only the start of a word', () => {
  expect(getMatchingIds('tonomy')).toEqual([]);
});

it.each(['zebra', '10.1', '.*[', '水'])('finds nothing for %j', (searchText) => {
  expect(searchGuidelines(searchText)).toMatchObject({ principles: [], checkpointCount: 0 });
});

it('gives the description as the excerpt when only it matches', () => {
  const { excerptsByCheckpointId } = searchGuidelines('working memory');

  expect(excerptsByCheckpointId.get('6.3')).toBe(findCheckpoint('6.3').description);
});

it('gives the strategy as the excerpt when only it matches', () => {
  const { excerptsByCheckpointId } = searchGuidelines('captions');

  expect(excerptsByCheckpointId.get('1.2')).toBe(findCheckpoint('1.2').strategies[0]);
});

it('gives no excerpt when the title matches', () => {
  expect(searchGuidelines('feedback').excerptsByCheckpointId.get('8.5')).toBeUndefined();
});
