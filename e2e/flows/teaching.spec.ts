import { expect, test } from '../support/fixtures';
import { getButton, openPreview } from '../support/preview';
import { setViewport } from '../support/viewport';

test('ending a lesson that was started from the list opens Reflect', async ({ page }) => {
  await openPreview(page, { samples: 'typical' });
  await getButton(page, 'Start lesson').click();

  await getButton(page, 'End lesson').click();
  await page.getByRole('dialog').getByRole('button', { name: 'End lesson' }).click();

  await expect(page.getByRole('heading', { name: 'Reflect', exact: true })).toBeInViewport();
  await expect(page.getByRole('tab', { name: 'Reflect', selected: true })).toBeVisible();
});

test('a transition plays the bundled chime', async ({ page }) => {
  const playedUrls: string[] = [];
  await page.exposeFunction('recordPlayback', (url: string) => playedUrls.push(url));
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      return play.call(this).then(() => window.recordPlayback(this.src));
    };
  });
  await openPreview(page, { samples: 'typical' });
  await getButton(page, 'Start lesson').click();
  await expect(getButton(page, 'Pause')).toBeVisible();

  await page.clock.fastForward('05:00');

  await expect(page.getByRole('heading', { name: 'How particles move' })).toBeVisible();
  await expect.poll(() => playedUrls).toEqual([expect.stringMatching(/bell.*\.wav/)]);
});

test('a long activity leaves NEXT on the projection', async ({ page }) => {
  await setViewport(page, { width: 844, height: 390 });
  await openPreview(page, { samples: 'extreme' });
  await getButton(page, 'Start lesson').click();

  await getButton(page, 'Project').click();

  await expect(getButton(page, 'Show the Close button')).toBeVisible();
  await expect(page.getByText('Register').filter({ visible: true })).toBeInViewport({ ratio: 1 });
});
