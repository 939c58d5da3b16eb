import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { SegmentListHandle } from '@/features/planning';
import { type LessonSection, useAppNavigation } from '@/state/navigation';
import { type DocumentHeights, getSectionAtOffset, getSectionOffset } from '../sectionOffsets';

interface SectionScroll {
  listRef: RefObject<SegmentListHandle | null>;
  heights: DocumentHeights;
  setHeight: (part: keyof DocumentHeights, height: number) => void;
  visibleSection: LessonSection;
  isTitleHidden: boolean;
  handleScroll: (offset: number) => void;
  requestSection: (section: LessonSection) => void;
  clearRequestedSection: () => void;
}

const INITIAL_HEIGHTS: DocumentHeights = {
  viewport: 0,
  content: 0,
  title: 0,
  teach: 0,
  reflect: 0,
};

/**
 * Tracks the visible section. `requestedSection`, the route's `section` parameter, is kept at the
 * top while the layout changes, until the teacher touches the list or leaves the screen.
 */
export function useSectionScroll(requestedSection: LessonSection | undefined): SectionScroll {
  const navigation = useAppNavigation();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<SegmentListHandle>(null);
  const heightsRef = useRef(INITIAL_HEIGHTS);
  const [heights, setHeights] = useState(INITIAL_HEIGHTS);
  const [visibleSection, setVisibleSection] = useState<LessonSection>('plan');
  const [isTitleHidden, setIsTitleHidden] = useState(false);

  const setHeight = useCallback((part: keyof DocumentHeights, height: number) => {
    heightsRef.current = { ...heightsRef.current, [part]: height };
    setHeights(heightsRef.current);
  }, []);

  // draggable-flatlist keeps the first scroll callback that it receives, so this one reads a ref.
  const handleScroll = useCallback((offset: number) => {
    setVisibleSection(getSectionAtOffset(offset, heightsRef.current));
    setIsTitleHidden(offset > 0 && offset >= heightsRef.current.title);
  }, []);

  const scrollToOffset = useCallback(
    (offset: number) => listRef.current?.scrollToOffset({ offset, animated: !isMotionReduced }),
    [isMotionReduced],
  );

  const requestedOffset = requestedSection && getSectionOffset(requestedSection, heights);
  useEffect(() => {
    if (requestedOffset !== undefined) scrollToOffset(requestedOffset);
  }, [requestedOffset, scrollToOffset]);

  function requestSection(section: LessonSection): void {
    if (section === requestedSection) scrollToOffset(getSectionOffset(section, heights));
    else navigation.setParams({ section });
  }

  const clearRequestedSection = useCallback(() => {
    if (requestedSection) navigation.setParams({ section: undefined });
  }, [navigation, requestedSection]);

  useEffect(
    () => navigation.addListener('blur', clearRequestedSection),
    [navigation, clearRequestedSection],
  );

  return {
    listRef,
    heights,
    setHeight,
    visibleSection,
    isTitleHidden,
    handleScroll,
    requestSection,
    clearRequestedSection,
  };
}
