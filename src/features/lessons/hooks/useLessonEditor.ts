import { type Editor, useEditor } from '@/components/form';
import { type LessonDetails, lessonFormSchema, type LessonFormValues } from '@/domain/lesson';

export type LessonEditor = Editor<LessonFormValues, LessonDetails>;

export function useLessonEditor(initialDetails: LessonDetails): LessonEditor {
  return useEditor({
    schema: lessonFormSchema,
    defaultValues: { ...initialDetails, targetMinutes: String(initialDetails.targetMinutes) },
  });
}
