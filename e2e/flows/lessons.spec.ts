import { expect, test } from '../support/fixtures';
import { swipeHorizontally } from '../support/gestures';
import { getButton, getTextbox, openLesson, openPreview, selectTab } from '../support/preview';

test('a swipe deletes a lesson after confirmation', async ({ page }) => {
  await openPreview(page, { samples: 'typical' });

  await swipeHorizontally(getButton(page, /^Food webs/), -150);
  await getButton(page, 'Delete').click();

  await expect(page.getByText('Series circuits')).toBeVisible();
  await expect(page.getByText(/Food webs/)).toHaveCount(0);
});

test('the section control stays in view and follows the scroll position', async ({ page }) => {
  await openPreview(page, { samples: 'typical' });
  await openLesson(page, 'Food webs');

  await getButton(page, /^Food chain recap, 6 min/)
    .first()
    .hover();
  await page.mouse.wheel(0, 5000);

  await expect(page.getByRole('tab', { name: 'Reflect', selected: true })).toBeInViewport();
});

test('the section control scrolls to a section', async ({ page }) => {
  await openPreview(page, { samples: 'typical' });
  await openLesson(page, 'Food webs');

  await selectTab(page, 'Teach');

  await expect(page.getByRole('tab', { name: 'Teach', selected: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Teach', exact: true })).toBeInViewport();
});

test('focus moves to the first invalid field', async ({ page }) => {
  await openPreview(page);
  await getButton(page, 'New lesson').click();
  await getTextbox(page, 'Target minutes').fill('5');
  await getTextbox(page, 'Title').fill('Fractions');

  await getButton(page, 'Create blank').click();

  await expect(getTextbox(page, 'Target minutes')).toBeFocused();
});
