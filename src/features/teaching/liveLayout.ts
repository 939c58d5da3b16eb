import { typography } from '@/design-system';

interface ContentLayout {
  /** The height of the clock, the timeline and both cards, without the activity text. */
  fixedHeight: number;
  clockFontSize: number;
  /** The clock is beside the lesson's title and pace, not between them. */
  isClockInline: boolean;
  timelineHeight: number;
  ringSize: number;
  titleFontSize: number;
  activityFontSize: number;
  hasIntentChip: boolean;
  hasCompactCards: boolean;
}

interface ControlsLayout {
  /** The height of the top bar and the controls. */
  controlsHeight: number;
  pauseButtonSize: number;
  /** End lesson is in the row of the transport controls, not below it. */
  isEndButtonInline: boolean;
}

export interface LiveLayout extends ContentLayout, ControlsLayout {
  activityLineCount: number;
  /** The clock, the timeline and the controls are beside the cards, as on a phone held sideways. */
  hasSidePanel: boolean;
}

const REGULAR_CONTENT: ContentLayout = {
  fixedHeight: 506,
  clockFontSize: typography.clock.fontSize,
  isClockInline: false,
  timelineHeight: 44,
  ringSize: 110,
  titleFontSize: 24,
  activityFontSize: typography.body.fontSize,
  hasIntentChip: true,
  hasCompactCards: false,
};
const TALL_CONTENT: ContentLayout = {
  ...REGULAR_CONTENT,
  fixedHeight: 710,
  clockFontSize: 160,
  timelineHeight: 64,
  ringSize: 200,
  titleFontSize: 36,
  activityFontSize: 24,
};
const SHORT_CONTENT: ContentLayout = {
  ...REGULAR_CONTENT,
  fixedHeight: 434,
  clockFontSize: 52,
  timelineHeight: 30,
  ringSize: 88,
  titleFontSize: 22,
  hasIntentChip: false,
};
const COMPACT_CONTENT: ContentLayout = {
  ...SHORT_CONTENT,
  fixedHeight: 346,
  clockFontSize: 40,
  isClockInline: true,
  titleFontSize: 20,
  hasCompactCards: true,
};
/** The side panel holds the clock and the timeline, so `fixedHeight` is that of the cards. */
const SIDEWAYS_CONTENT: ContentLayout = {
  ...SHORT_CONTENT,
  fixedHeight: 244,
  hasCompactCards: true,
};

const REGULAR_CONTROLS: ControlsLayout = {
  controlsHeight: 211,
  pauseButtonSize: 76,
  isEndButtonInline: false,
};
const COMPACT_CONTROLS: ControlsLayout = {
  controlsHeight: 149,
  pauseButtonSize: 58,
  isEndButtonInline: true,
};

export const ACTIVITY_LINE_HEIGHT_RATIO = typography.body.lineHeight / typography.body.fontSize;
/** Limits the system's text size for labels and titles, so that Now and Next stay in view. */
export const MAX_LABEL_FONT_SCALE = 1.4;

const MIN_REGULAR_CONTROLS_HEIGHT = 740;
const MAX_SIDEWAYS_HEIGHT = 500;
const SIDEWAYS_TOP_BAR_HEIGHT = 68;

interface AvailableSpace {
  width: number;
  /** Excludes the safe area's insets. */
  height: number;
  fontScale: number;
  noticesHeight: number;
}

/**
 * Returns the largest layout in which Now and Next fit without scrolling. The activity text gets
 * the remaining height. The controls ignore `noticesHeight`, so that a notice never moves them.
 */
export function getLiveLayout(space: AvailableSpace): LiveLayout {
  const { width, height, noticesHeight } = space;
  const fontScale = Math.max(1, space.fontScale);
  const hasSidePanel = height < MAX_SIDEWAYS_HEIGHT && width > height;
  const controls =
    height / fontScale >= MIN_REGULAR_CONTROLS_HEIGHT ? REGULAR_CONTROLS : COMPACT_CONTROLS;
  const reservedHeight = hasSidePanel ? SIDEWAYS_TOP_BAR_HEIGHT : controls.controlsHeight;
  const contentHeight = (height - reservedHeight - noticesHeight) / fontScale;

  function countActivityLines({ fixedHeight, activityFontSize }: ContentLayout): number {
    const lineHeight = activityFontSize * ACTIVITY_LINE_HEIGHT_RATIO;
    return Math.floor((contentHeight - fixedHeight) / lineHeight);
  }

  const fittingContent = [TALL_CONTENT, REGULAR_CONTENT, SHORT_CONTENT].find(
    (candidate) => countActivityLines(candidate) >= 1,
  );
  const content = hasSidePanel ? SIDEWAYS_CONTENT : (fittingContent ?? COMPACT_CONTENT);
  const activityLineCount = Math.max(1, countActivityLines(content));
  return { ...content, ...controls, activityLineCount, hasSidePanel };
}
