import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { SECTION_CONTROL_HEIGHT } from '../components/SectionControl';
import type { SegmentListHandle } from '@/features/planning';
import { LESSON_SECTIONS, type LessonSection } from '@/state/navigation';

/** The measured heights from which the section offsets follow. */
interface DocumentHeights {
  viewport: number;
  content: number;
  title: number;
  teach: number;
  reflect: number;
}

interface SectionScroll {
  listRef: RefObject<SegmentListHandle | null>;
  heights: DocumentHeights;
  setHeight: (part: keyof DocumentHeights, height: number) => void;
  visibleSection: LessonSection;
  isTitleHidden: boolean;
  handleScroll: (offset: number) => void;
  scrollToSection: (section: LessonSection) => void;
}

/** A section becomes the visible one when its top is this close to the section control. */
const ACTIVATION_DISTANCE = 96;

function getSectionOffset(section: LessonSection, heights: DocumentHeights): number {
  if (section === 'plan') return 0;
  const reflectOffset = heights.content - heights.reflect - SECTION_CONTROL_HEIGHT;
  return section === 'reflect' ? reflectOffset : reflectOffset - heights.teach;
}

/** Keeps `requestedSection` at the top while the layout changes, and tracks the visible section. */
export function useSectionScroll(requestedSection: LessonSection | undefined): SectionScroll {
  const listRef = useRef<SegmentListHandle>(null);
  const isMotionReduced = useReducedMotion();
  const [heights, setHeights] = useState<DocumentHeights>({
    viewport: 0,
    content: 0,
    title: 0,
    teach: 0,
    reflect: 0,
  });
  const [visibleSection, setVisibleSection] = useState<LessonSection>('plan');
  const [isTitleHidden, setIsTitleHidden] = useState(false);

  const setHeight = useCallback((part: keyof DocumentHeights, height: number) => {
    setHeights((previousHeights) => ({ ...previousHeights, [part]: height }));
  }, []);

  const requestedOffset = requestedSection && getSectionOffset(requestedSection, heights);
  useEffect(() => {
    if (requestedOffset === undefined) return;
    listRef.current?.scrollToOffset({ offset: requestedOffset, animated: false });
  }, [requestedOffset]);

  function scrollToSection(section: LessonSection): void {
    const offset = getSectionOffset(section, heights);
    listRef.current?.scrollToOffset({ offset, animated: !isMotionReduced });
  }

  function handleScroll(offset: number): void {
    const reachedSections = LESSON_SECTIONS.filter(
      (section) => offset > 0 && offset + ACTIVATION_DISTANCE >= getSectionOffset(section, heights),
    );
    setVisibleSection(reachedSections.at(-1) ?? 'plan');
    setIsTitleHidden(offset > 0 && offset >= heights.title);
  }

  return {
    listRef,
    heights,
    setHeight,
    visibleSection,
    isTitleHidden,
    handleScroll,
    scrollToSection,
  };
}
