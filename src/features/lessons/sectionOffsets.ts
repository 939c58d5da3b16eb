import { LESSON_SECTIONS, type LessonSection } from '@/state/navigation';

/** The list reserves this height below the title, because the control is drawn over the list. */
export const SECTION_CONTROL_HEIGHT = 58;

/** A section becomes the visible one when its top is this close to the section control. */
const ACTIVATION_DISTANCE = 96;

/** The measured heights from which the section offsets follow. */
export interface DocumentHeights {
  viewport: number;
  content: number;
  title: number;
  teach: number;
  reflect: number;
}

/** Returns the scroll offset that puts `section` directly below the section control. */
export function getSectionOffset(section: LessonSection, heights: DocumentHeights): number {
  if (section === 'plan') return 0;
  const reflectOffset = heights.content - heights.reflect - SECTION_CONTROL_HEIGHT;
  return section === 'reflect' ? reflectOffset : reflectOffset - heights.teach;
}

export function getSectionAtOffset(offset: number, heights: DocumentHeights): LessonSection {
  const reachedSections = LESSON_SECTIONS.filter(
    (section) => offset > 0 && offset + ACTIVATION_DISTANCE >= getSectionOffset(section, heights),
  );
  return reachedSections.at(-1) ?? 'plan';
}
