import Slider from '@react-native-community/slider';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { UDL_CITATION } from '@/domain/udl';
import { version } from '../../../package.json';
import { setAppState } from '../../support/runActions';
import {
  getSwitch,
  launchAppOnSettings,
  pressSwitch,
  readSettings,
} from '../../support/settingsActions';
import { TestApp } from '../../support/TestApp';
import { advanceTime, pressButton, pressByRole, selectOption } from '../../support/userActions';

const ALERTS = 'Locked-phone alerts';

describe('a switch', () => {
  it.each([
    ['Chimes', { chimeOn: false }],
    ['Warning chime', { warnChime: false }],
    ['Wait for me', { autoAdvance: false }],
  ])('%s stores its setting', async (name, expectedSettings) => {
    const app = await launchAppOnSettings();

    await pressSwitch(name);

    expect(await readSettings(app)).toMatchObject(expectedSettings);
  });

  it('responds while its write is pending', async () => {
    const app = await launchAppOnSettings();
    void app.database.runQuery(() => new Promise(() => {}));

    await pressSwitch('Wait for me');

    expect(getSwitch('Wait for me')).toBeChecked();
  });

  it('returns to its stored value with an error when the write fails', async () => {
    const app = await launchAppOnSettings();
    app.connection.failWrites();

    await pressSwitch('Wait for me');

    expect(await screen.findByText("Couldn't save that change.")).toBeOnTheScreen();
    expect(getSwitch('Wait for me')).not.toBeChecked();
  });
});

it('stores the appearance', async () => {
  const app = await launchAppOnSettings();

  await pressByRole('radio', 'Dark');

  expect(await readSettings(app)).toMatchObject({ colorScheme: 'dark' });
});

describe('the chime', () => {
  it('hides its options while chimes are off', async () => {
    await launchAppOnSettings();

    await pressSwitch('Chimes');

    expect(screen.queryByRole('slider', { name: 'Volume' })).toBeNull();
  });

  it('stores and plays a newly chosen sound', async () => {
    const app = await launchAppOnSettings();

    await selectOption('Chime sound', 'Marimba');

    expect(await readSettings(app)).toMatchObject({ chimeSound: 'marimba' });
    expect(app.chimePlayer.play.mock.calls).toEqual([['marimba', 0.8]]);
  });

  it('stores and plays the volume at the end of a drag', async () => {
    const app = await launchAppOnSettings();

    fireEvent(screen.UNSAFE_getByType(Slider), 'slidingComplete', 35);
    await advanceTime(0);

    expect(await readSettings(app)).toMatchObject({ chimeVolume: 0.35 });
    expect(app.chimePlayer.play.mock.calls).toEqual([['bell', 0.35]]);
  });

  it("changes volume by a screen reader's step", async () => {
    const app = await launchAppOnSettings();

    fireEvent(screen.getByRole('slider', { name: 'Volume' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    await advanceTime(0);

    expect(await readSettings(app)).toMatchObject({ chimeVolume: 0.75 });
  });

  it('explains a preview that fails', async () => {
    const app = await launchAppOnSettings();
    app.chimePlayer.play.mockRejectedValueOnce(new Error('No audio output'));

    await pressButton('Play the chime');

    expect(await screen.findByText(/^Couldn't play the chime/)).toBeOnTheScreen();
  });
});

describe('locked-phone alerts', () => {
  function launchWithPermission(permission) {
    const app = new TestApp();
    app.notificationScheduler.permission = permission;
    return launchAppOnSettings(app);
  }

  it('are off until the permission is granted', async () => {
    await launchWithPermission('undetermined');

    expect(getSwitch(ALERTS)).not.toBeChecked();
  });

  it('switch on through the permission prompt', async () => {
    await launchWithPermission('undetermined');

    await pressSwitch(ALERTS);

    expect(getSwitch(ALERTS)).toBeChecked();
  });

  it('store that they are switched off', async () => {
    const app = await launchWithPermission('granted');

    await pressSwitch(ALERTS);

    expect(await readSettings(app)).toMatchObject({ notificationsOn: false });
  });

  it('lead to the device settings after a refusal', async () => {
    const app = await launchWithPermission('undetermined');
    app.notificationScheduler.promptResult = 'denied';
    await pressSwitch(ALERTS);

    await pressButton('Open device settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('switch on when the teacher returns from granting the permission', async () => {
    const app = await launchWithPermission('denied');
    app.notificationScheduler.permission = 'granted';

    await setAppState('active');

    expect(getSwitch(ALERTS)).toBeChecked();
  });
});

describe('About', () => {
  it('cites CAST, and disclaims its endorsement', async () => {
    await launchAppOnSettings();

    await pressButton('About and attribution');

    expect(screen.getByText(UDL_CITATION)).toBeOnTheScreen();
    expect(screen.getByText(/not affiliated with or endorsed by CAST/)).toBeOnTheScreen();
  });

  it('shows the version of the package', async () => {
    await launchAppOnSettings();

    await pressButton('About and attribution');

    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  });
});
