import type { Lesson, LessonDocument } from '@/domain/lesson';
import type { Barrier } from '@/domain/reflection';
import { createOutcomeDocument, type OutcomeOptions } from './createOutcomeDocument';

export interface ReportDocumentOptions extends Partial<Lesson> {
  outcomes?: OutcomeOptions[];
  barriers?: Partial<Barrier>[];
}

/** Builds a whole lesson document without a database. */
export function createReportDocument({
  outcomes = [{}],
  barriers = [],
  ...lesson
}: ReportDocumentOptions = {}): LessonDocument {
  return {
    ...createOutcomeDocument(outcomes),
    lesson: {
      title: 'Fractions',
      className: '',
      subject: '',
      date: '2027-01-11',
      learningIntentions: '',
      strengthsSummary: '',
      actionStep: '',
      ...lesson,
    } as Lesson,
    barriers: barriers.map(
      (barrier, index) =>
        ({
          id: `barrier-${index + 1}`,
          description: `Barrier ${index + 1}`,
          segmentId: null,
          learnersAffected: '',
          solution: '',
          checkpointIds: [],
          source: barrier.findingType ? 'ai' : 'manual',
          findingType: null,
          ...barrier,
        }) as Barrier,
    ),
  };
}
