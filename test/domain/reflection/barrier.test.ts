import { createBarrierContent, toggleStrategy } from '@/domain/reflection';

describe('createBarrierContent', () => {
  it('keeps a link to a segment of the lesson', () => {
    expect(createBarrierContent({ segmentId: 'a' }, ['a']).segmentId).toBe('a');
  });

  it('removes a link to a deleted segment', () => {
    expect(createBarrierContent({ segmentId: 'b' }, ['a']).segmentId).toBeNull();
  });

  it('removes repeated checkpoint ids', () => {
    expect(createBarrierContent({ checkpointIds: ['7.1', '7.1'] }, []).checkpointIds).toEqual([
      '7.1',
    ]);
  });
});

describe('toggleStrategy', () => {
  it.each([
    ['', 'Use cards.'],
    ['My idea \n', 'My idea\nUse cards.'],
  ])('adds the strategy to %j', (solution, expectedSolution) => {
    expect(toggleStrategy(solution, 'Use cards.')).toBe(expectedSolution);
  });

  it.each([
    ['Use cards.', ''],
    ['First\nUse cards.', 'First'],
    ['First\nUse cards.\nLast', 'First\nLast'],
  ])('removes only the strategy from %j', (solution, expectedSolution) => {
    expect(toggleStrategy(solution, 'Use cards.')).toBe(expectedSolution);
  });
});
