import { expect, test } from '../support/fixtures';
import { dragVertically, swipeHorizontally } from '../support/gestures';
import { getButton, getTextbox, openLesson, openPreview, selectTab } from '../support/preview';

test('a swipe deletes a lesson after confirmation', async ({ page }) => {
  await openPreview(page, { samples: 'typical' });

  await swipeHorizontally(getButton(page, /^Food webs/), -150);
  await getButton(page, 'Delete').click();

  await expect(page.getByText('Series circuits')).toBeVisible();
  await expect(page.getByText(/Food webs/)).toHaveCount(0);
});

test('the search field scrolls with the lessons, and New lesson stays in view', async ({
  page,
}) => {
  await openPreview(page, { samples: 'typical' });

  await getButton(page, /^Food webs/).hover();
  await page.mouse.wheel(0, 500);

  await expect(page.getByRole('searchbox')).not.toBeInViewport();
  await expect(getButton(page, 'New lesson')).toBeInViewport();
});

test('a row stays under the finger when it is held again after scrolling', async ({ page }) => {
  await openPreview(page, { samples: 'typical' });
  await openLesson(page, 'Particles and diffusion');
  // This card loads after the plan, and moves its rows down.
  await expect(page.getByText('Your next step for 7B')).toBeVisible();
  const handle = page.getByTestId('drag-handle-2');
  const row = handle.locator('..');
  await dragVertically(handle, 0);
  await expect(row).toHaveCSS('box-shadow', 'none');
  await page.mouse.wheel(0, 200);
  await expect(page.getByRole('heading', { name: 'Teach', exact: true })).toBeInViewport();
  await handle.hover();
  const expectedBox = await row.boundingBox();

  await page.mouse.down();
  await expect(row).not.toHaveCSS('box-shadow', 'none');

  expect(await row.boundingBox()).toEqual(expectedBox);
});

test('holding a handle far from the previous drag keeps the order', async ({ page }) => {
  await openPreview(page, { samples: 'extreme' });
  await openLesson(page, 'Thirty stations');
  await dragVertically(page.getByTestId('drag-handle-1'), 0);
  const row = getButton(page, /^Station 11, 3 min, Spark interest/).locator('..');

  await dragVertically(page.getByTestId('drag-handle-10'), 0);

  await expect(row).toHaveCSS('box-shadow', 'none');
  await expect(row).toContainText('23–26');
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
