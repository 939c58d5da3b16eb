import { useWindowDimensions } from 'react-native';
import { typography } from '@/design-system';

export interface LiveLayout {
  clockFontSize: number;
  timelineHeight: number;
  ringSize: number;
  pauseButtonSize: number;
  activityLineCount: number;
  /** The clock, the timeline and the controls are beside the cards, as on a phone held sideways. */
  hasSidePanel: boolean;
}

const SHORT_LAYOUT: LiveLayout = {
  clockFontSize: 52,
  timelineHeight: 30,
  ringSize: 88,
  pauseButtonSize: 58,
  activityLineCount: 1,
  hasSidePanel: false,
};

const SIDEWAYS_LAYOUT: LiveLayout = { ...SHORT_LAYOUT, hasSidePanel: true };

const REGULAR_LAYOUT: LiveLayout = {
  clockFontSize: typography.clock.fontSize,
  timelineHeight: 44,
  ringSize: 110,
  pauseButtonSize: 76,
  activityLineCount: 3,
  hasSidePanel: false,
};

const TALL_LAYOUT: LiveLayout = {
  clockFontSize: 160,
  timelineHeight: 64,
  ringSize: 200,
  pauseButtonSize: 92,
  activityLineCount: 8,
  hasSidePanel: false,
};

/** Returns the sizes that fit Live teach's clock, Now, Next and controls into the window. */
export function useLiveLayout(): LiveLayout {
  const { width, height } = useWindowDimensions();
  if (height >= 1000) return TALL_LAYOUT;
  if (height >= 800) return REGULAR_LAYOUT;
  return height < 500 && width > height ? SIDEWAYS_LAYOUT : SHORT_LAYOUT;
}
