import { screen } from '@testing-library/react-native';
import { createSegmentContent } from '@/domain/lesson';
import { findCheckpoint, UDL_CITATION } from '@/domain/udl';
import { readLesson } from '../../support/factories';
import { linkCheckpoints } from '../../support/reflectionActions';
import { launchApp, launchAppOnLesson } from '../../support/TestApp';
import { fillField, pressButton, pressByRole, pressTab } from '../../support/userActions';

const SEARCH_LABEL = 'Search by word or number';

describe('Guidelines tab', () => {
  beforeEach(async () => {
    await launchApp();
    await pressTab('Guidelines');
  });

  it("shows a checkpoint's description and strategies, reached through its guideline", async () => {
    const { description, strategies } = findCheckpoint('2.1');

    await pressButton('2 Language & Symbols');
    await pressButton(/^2\.1 /);

    for (const text of [description, ...strategies]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('opens a related checkpoint from the detail screen', async () => {
    await pressButton(/^7\.1 /);

    await pressButton(/^7\.3 /);

    expect(screen.getByRole('heading', { name: 'Checkpoint 7.3' })).toBeOnTheScreen();
  });

  it('shows search results from a guideline that was collapsed', async () => {
    await pressButton('7 Welcoming Interests & Identities');

    await fillField(SEARCH_LABEL, 'optimise choice');

    expect(screen.getByRole('button', { name: /^\d\.\d / })).toHaveAccessibleName(
      '7.1 Optimize choice and autonomy',
    );
  });

  it('clears a search that has no results', async () => {
    await fillField(SEARCH_LABEL, 'zebra');

    await pressButton('Show all checkpoints');

    expect(screen.getByRole('heading', { name: 'Representation' })).toBeOnTheScreen();
  });

  it.each([
    ["which text is CAST's", /^The numbers and titles are CAST's/],
    ["CAST's term", /calls checkpoints “considerations”/],
    ['that CAST does not endorse the app', /not affiliated with or endorsed by CAST/],
    ['the citation', UDL_CITATION],
  ])('states %s', (_name, text) => {
    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('checkpoint field', () => {
  async function launchAppOnSegmentEditor() {
    const segment = createSegmentContent({
      title: 'Starter',
      plannedMinutes: 5,
      checkpointIds: ['2.5'],
    });
    const { app, lessonId } = await launchAppOnLesson({ segments: [segment] });
    await pressButton(/^Starter,/);
    return async function saveAndReadCheckpointIds() {
      await pressButton('Save');
      return (await readLesson(app.database, lessonId)).segments[0].checkpointIds;
    };
  }

  it('keeps the selection across searches', async () => {
    const saveAndReadCheckpointIds = await launchAppOnSegmentEditor();

    await linkCheckpoints('7.1', '8.3');

    expect(await saveAndReadCheckpointIds()).toEqual(['2.5', '7.1', '8.3']);
  });

  it('unlinks a checkpoint in the picker, which opens on its guideline', async () => {
    const saveAndReadCheckpointIds = await launchAppOnSegmentEditor();

    await pressButton('Link checkpoints');
    await pressByRole('checkbox', /^2\.5 /);
    await pressButton('Done');

    expect(await saveAndReadCheckpointIds()).toEqual([]);
  });

  it('unlinks a checkpoint without the picker', async () => {
    const saveAndReadCheckpointIds = await launchAppOnSegmentEditor();

    await pressButton(/^Unlink 2\.5 /);

    expect(await saveAndReadCheckpointIds()).toEqual([]);
  });
});
