import { screen } from '@testing-library/react-native';
import { launchAppOnLesson } from '../../support/TestApp';
import { readLesson } from '../../support/factories';
import { getSegmentTitles } from '../../support/planActions';
import { pressButton } from '../../support/userActions';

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
