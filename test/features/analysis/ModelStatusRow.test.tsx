import { screen } from '@testing-library/react-native';
import { createAppWithModel } from '../../support/aiActions';
import { launchApp } from '../../support/TestApp';
import { pressTab } from '../../support/userActions';

it("shows the model's name and status, and which phones have a model", async () => {
  await launchApp();

  await pressTab('Settings');

  expect(await screen.findByText('Available')).toBeOnTheScreen();
  expect(screen.getByText('Stand-in with canned responses')).toBeOnTheScreen();
  expect(screen.getByText(/iPhone 15 Pro.*Gemini Nano/)).toBeOnTheScreen();
});

it('checks again when Settings is reopened', async () => {
  const app = createAppWithModel('unavailable');
  await app.launch();
  await pressTab('Settings');
  await screen.findByText('Not available');
  await pressTab('Lessons');
  app.localModel.mode = 'canned';

  await pressTab('Settings');

  expect(await screen.findByText('Available')).toBeOnTheScreen();
});

it('does not check the model at start-up', async () => {
  const app = createAppWithModel('canned');
  const isAvailable = jest.spyOn(app.localModel, 'isAvailable');

  await app.launch();

  expect(isAvailable).not.toHaveBeenCalled();
});
