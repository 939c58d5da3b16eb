import { getLiveLayout } from '@/features/teaching/liveLayout';

const PHONE = { width: 390, height: 763, fontScale: 1, noticesHeight: 0 };

it('makes the clock smaller to give a notice its height', () => {
  const layout = getLiveLayout({ ...PHONE, noticesHeight: 68 });

  expect(layout.clockFontSize).toBeLessThan(getLiveLayout(PHONE).clockFontSize);
});

it('keeps the controls in position when a notice appears', () => {
  const { pauseButtonSize, isEndButtonInline } = getLiveLayout(PHONE);

  const layout = getLiveLayout({ ...PHONE, noticesHeight: 200 });

  expect(layout).toMatchObject({ pauseButtonSize, isEndButtonInline });
});

it('uses the compact layout at 200% text', () => {
  const layout = getLiveLayout({ ...PHONE, fontScale: 2 });

  expect(layout).toMatchObject({ isClockInline: true, isEndButtonInline: true });
});

it('shows one line of the activity however little height is left', () => {
  const layout = getLiveLayout({ width: 320, height: 548, fontScale: 2, noticesHeight: 120 });

  expect(layout.activityLineCount).toBe(1);
});
