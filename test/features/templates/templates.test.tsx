import { screen } from '@testing-library/react-native';
import { createAppWithModel, launchAppOnStoredDraft } from '../../support/aiActions';
import { createSegments, readLesson } from '../../support/factories';
import { getSegmentTitles } from '../../support/planActions';
import { launchAppOnLesson } from '../../support/TestApp';
import { fillField, pressButton } from '../../support/userActions';

const INQUIRY_TITLES = ['Engage', 'Explore', 'Explain', 'Elaborate', 'Evaluate'];

async function openInquiryPreview() {
  const lesson = await launchAppOnLesson({ segments: [], targetMinutes: 100 });
  await pressButton('Use a template');
  await pressButton(/^5E inquiry,/);
  return lesson;
}

it("previews a template fitted to the lesson's target", async () => {
  await openInquiryPreview();

  expect(await screen.findByText('5 segments · 100 min')).toBeOnTheScreen();
});

it('fills the plan and returns to the lesson', async () => {
  await openInquiryPreview();

  await pressButton('Use this template');

  expect(getSegmentTitles()).toEqual(INQUIRY_TITLES);
});

it('saves the activity, notes, materials and checkpoints', async () => {
  const { app, lessonId } = await openInquiryPreview();

  await pressButton('Use this template');

  const { segments } = await readLesson(app.database, lessonId);
  expect(segments[1]).toMatchObject({
    plannedMinutes: 30,
    intent: 'explore',
    activity: expect.stringContaining('Test your ideas'),
    teacherNotes: expect.stringContaining('Give everyone a role'),
    materials: ['Sources or equipment for each group', 'Recording sheet'],
    checkpointIds: ['3.3', '8.3'],
  });
});

it('reports a failed save and keeps the preview', async () => {
  const { app } = await openInquiryPreview();
  app.connection.failWrites();

  await pressButton('Use this template');

  expect(await screen.findByText(/^Couldn't add the template/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use this template' })).toBeEnabled();
});

it('creates a new lesson where on-device AI is unavailable', async () => {
  await createAppWithModel('unavailable').launch();
  await pressButton('Generate with AI');
  await fillField('Title', 'Magnets');
  await pressButton('Generate');
  await pressButton('Use a template');
  await pressButton(/^5E inquiry,/);

  await pressButton('Use this template');

  expect(await screen.findByRole('heading', { name: 'Magnets' })).toBeOnTheScreen();
  expect(getSegmentTitles()).toEqual(INQUIRY_TITLES);
});

describe('for a lesson that has segments', () => {
  async function previewOnStoredPlan(segmentCount: number) {
    const segments = createSegments(...Array(segmentCount).fill(5));
    await launchAppOnStoredDraft({ segments }, createAppWithModel('unavailable'));
    await pressButton('Use a template');
    await pressButton(/^5E inquiry,/);
  }

  it('says that the template follows the stored segments', async () => {
    await previewOnStoredPlan(2);

    expect(
      screen.getByText('These go after the 2 segments already in your plan.'),
    ).toBeOnTheScreen();
  });

  it('appends the template to the stored segments', async () => {
    await previewOnStoredPlan(1);

    await pressButton('Use this template');

    expect(getSegmentTitles()).toEqual(['Segment 1', ...INQUIRY_TITLES]);
  });

  it('refuses a template that would exceed the segment limit', async () => {
    await previewOnStoredPlan(96);

    expect(screen.getByText(/^A lesson can have up to 100 segments, so/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use this template' })).toBeDisabled();
  });
});
