import type { SegmentContent } from '../lesson';

interface TemplateDefinition {
  id: string;
  segments: readonly (Pick<SegmentContent, 'plannedMinutes' | 'intent'> & {
    id: string;
    checkpointIds: readonly string[];
  })[];
}

/** The ids are keys of the string catalogue. The minutes are those of a 50-minute lesson. */
export const LESSON_TEMPLATES = [
  {
    id: 'gradualRelease',
    segments: [
      { id: 'warmUp', plannedMinutes: 5, intent: 'recall', checkpointIds: ['3.1', '8.1'] },
      { id: 'modelling', plannedMinutes: 10, intent: 'explain', checkpointIds: ['2.5', '3.2'] },
      {
        id: 'jointPractice',
        plannedMinutes: 12,
        intent: 'guidedPractice',
        checkpointIds: ['5.3', '8.5'],
      },
      {
        id: 'soloPractice',
        plannedMinutes: 17,
        intent: 'independentPractice',
        checkpointIds: ['8.2', '7.1'],
      },
      { id: 'exitTicket', plannedMinutes: 6, intent: 'assess', checkpointIds: ['6.4'] },
    ],
  },
  {
    id: 'inquiry',
    segments: [
      { id: 'engage', plannedMinutes: 5, intent: 'motivate', checkpointIds: ['7.2', '3.1'] },
      { id: 'explore', plannedMinutes: 15, intent: 'explore', checkpointIds: ['3.3', '8.3'] },
      { id: 'explain', plannedMinutes: 12, intent: 'explain', checkpointIds: ['2.1', '3.2'] },
      {
        id: 'elaborate',
        plannedMinutes: 12,
        intent: 'independentPractice',
        checkpointIds: ['3.4', '8.2'],
      },
      { id: 'evaluate', plannedMinutes: 6, intent: 'assess', checkpointIds: ['6.4', '5.1'] },
    ],
  },
  {
    id: 'workshop',
    segments: [
      { id: 'miniLesson', plannedMinutes: 10, intent: 'explain', checkpointIds: ['8.1', '2.5'] },
      { id: 'goalSetting', plannedMinutes: 3, intent: 'reflect', checkpointIds: ['6.1', '6.2'] },
      { id: 'workTime', plannedMinutes: 25, intent: 'explore', checkpointIds: ['7.1', '5.2'] },
      {
        id: 'peerFeedback',
        plannedMinutes: 7,
        intent: 'collaborate',
        checkpointIds: ['8.5', '8.3'],
      },
      { id: 'workshopShare', plannedMinutes: 5, intent: 'reflect', checkpointIds: ['9.3'] },
    ],
  },
  {
    id: 'stations',
    segments: [
      { id: 'briefing', plannedMinutes: 6, intent: 'explain', checkpointIds: ['8.1', '6.3'] },
      {
        id: 'firstRotation',
        plannedMinutes: 12,
        intent: 'guidedPractice',
        checkpointIds: ['8.2', '4.1'],
      },
      {
        id: 'secondRotation',
        plannedMinutes: 12,
        intent: 'guidedPractice',
        checkpointIds: ['3.3', '8.3'],
      },
      {
        id: 'thirdRotation',
        plannedMinutes: 12,
        intent: 'guidedPractice',
        checkpointIds: ['3.2', '5.3'],
      },
      { id: 'stationDebrief', plannedMinutes: 8, intent: 'assess', checkpointIds: ['3.4', '6.4'] },
    ],
  },
  {
    id: 'seminar',
    segments: [
      {
        id: 'openingQuestion',
        plannedMinutes: 5,
        intent: 'motivate',
        checkpointIds: ['7.2', '9.1'],
      },
      {
        id: 'evidenceGathering',
        plannedMinutes: 10,
        intent: 'independentPractice',
        checkpointIds: ['1.2', '6.3'],
      },
      {
        id: 'pairRehearsal',
        plannedMinutes: 5,
        intent: 'collaborate',
        checkpointIds: ['7.4', '5.3'],
      },
      {
        id: 'groupDiscussion',
        plannedMinutes: 22,
        intent: 'collaborate',
        checkpointIds: ['8.4', '4.1'],
      },
      {
        id: 'seminarReflection',
        plannedMinutes: 8,
        intent: 'reflect',
        checkpointIds: ['9.3', '9.2'],
      },
    ],
  },
  {
    id: 'retrievalReview',
    segments: [
      { id: 'freeRecall', plannedMinutes: 7, intent: 'recall', checkpointIds: ['3.1', '5.1'] },
      {
        id: 'recallComparison',
        plannedMinutes: 6,
        intent: 'collaborate',
        checkpointIds: ['8.3', '3.2'],
      },
      { id: 'practiceQuiz', plannedMinutes: 12, intent: 'assess', checkpointIds: ['7.4', '6.4'] },
      { id: 'reteaching', plannedMinutes: 10, intent: 'explain', checkpointIds: ['8.5', '2.5'] },
      {
        id: 'secondAttempt',
        plannedMinutes: 11,
        intent: 'independentPractice',
        checkpointIds: ['8.2', '3.4'],
      },
      { id: 'revisionPlan', plannedMinutes: 4, intent: 'reflect', checkpointIds: ['6.1'] },
    ],
  },
] as const satisfies readonly TemplateDefinition[];

export type LessonTemplate = (typeof LESSON_TEMPLATES)[number];
export type TemplateSegmentId = LessonTemplate['segments'][number]['id'];
