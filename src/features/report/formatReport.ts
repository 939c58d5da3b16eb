import type { ColorRole, Statistic } from '@/design-system';
import type { Intent } from '@/domain/lesson';
import type { TimeComparison } from '@/domain/reflection';
import type { Report, ReportBarrier, ReportSegment } from '@/domain/report';
import { type Checkpoint, UDL_CITATION } from '@/domain/udl';
import { i18n } from '@/services/i18n';
import {
  formatActualMinutes,
  formatCalendarDate,
  formatMinutes,
  joinDetails,
} from '@/services/i18n/formatters';
import { formatMeanRating, getEngagementLabel } from '@/services/i18n/ratingFormatters';

export interface LabelledText {
  label: string;
  text: string;
}

export interface Callout extends LabelledText {
  background: ColorRole;
}

export interface FormattedSegment {
  id: string;
  title: string;
  intent: Intent | null;
  planned: string;
  actual: string;
  engagement: string;
  learningEvidence: string;
  note: string;
}

export interface FormattedBarrier {
  id: string;
  heading: string;
  description: string;
  fields: LabelledText[];
  checkpoints: Checkpoint[];
}

export interface BarrierSection {
  title: string;
  barriers: FormattedBarrier[];
}

/** A report as display text. The preview and the PDF only lay it out, so they cannot disagree. */
export interface FormattedReport {
  title: string;
  /** The class, the subject and the date. */
  details: string[];
  introduction: Callout[];
  statistics: Statistic[];
  timeComparison: TimeComparison;
  segments: FormattedSegment[];
  barrierSections: BarrierSection[];
  summary: Callout[];
  attribution: string;
}

function omitEmptyText<Item extends LabelledText>(items: readonly Item[]): Item[] {
  return items.filter(({ text }) => text !== '');
}

function formatStatistics({ statistics, barrierCount }: Report): Statistic[] {
  const { plannedMinutes, actualSeconds, averageRating } = statistics;
  return [
    { label: i18n.t('common.planned'), value: formatMinutes(plannedMinutes) },
    {
      label: i18n.t('report.taught'),
      value: actualSeconds === null ? i18n.t('report.noValue') : formatActualMinutes(actualSeconds),
    },
    {
      label: i18n.t('report.engagement'),
      value:
        averageRating === null
          ? i18n.t('report.noValue')
          : i18n.t('report.averageRating', { rating: formatMeanRating(averageRating) }),
    },
    { label: i18n.t('report.barrierCount', { count: barrierCount }), value: String(barrierCount) },
  ];
}

function formatSegment(segment: ReportSegment): FormattedSegment {
  const { id, title, intent, actualSeconds, learningEvidence, note } = segment;
  return {
    id,
    title,
    intent,
    planned: formatMinutes(segment.plannedMinutes),
    actual: actualSeconds === null ? i18n.t('common.notTimed') : formatActualMinutes(actualSeconds),
    engagement: joinDetails([segment.rating?.toString() ?? '', getEngagementLabel(segment)]),
    learningEvidence: learningEvidence ? i18n.t(`common.learningEvidence.${learningEvidence}`) : '',
    note,
  };
}

function formatBarrier(barrier: ReportBarrier): FormattedBarrier {
  const { id, findingType, segmentTitle, description, checkpoints } = barrier;
  return {
    id,
    heading: joinDetails([
      findingType ? i18n.t(`common.findingType.${findingType}`) : '',
      segmentTitle || i18n.t('report.wholeLesson'),
    ]),
    description,
    fields: omitEmptyText([
      { label: i18n.t('report.learnersAffected'), text: barrier.learnersAffected },
      { label: i18n.t('report.solution'), text: barrier.solution },
    ]),
    checkpoints,
  };
}

export function formatReport(report: Report): FormattedReport {
  const { title, className, subject, date, learningIntentions, strengthsSummary, actionStep } =
    report;
  return {
    title,
    details: [className, subject, formatCalendarDate(date, 'full')].filter(Boolean),
    introduction: omitEmptyText<Callout>([
      {
        label: i18n.t('report.learningIntentions'),
        text: learningIntentions,
        background: 'background',
      },
    ]),
    statistics: formatStatistics(report),
    timeComparison: report.timeComparison,
    segments: report.segments.map(formatSegment),
    barrierSections: [
      { title: i18n.t('report.barriers'), barriers: report.barriers.map(formatBarrier) },
      { title: i18n.t('report.keptFindings'), barriers: report.keptFindings.map(formatBarrier) },
    ].filter(({ barriers }) => barriers.length > 0),
    summary: omitEmptyText<Callout>([
      {
        label: i18n.t('report.strengthsSummary'),
        text: strengthsSummary,
        background: 'successContainer',
      },
      { label: i18n.t('report.actionStep'), text: actionStep, background: 'primaryContainer' },
    ]),
    attribution: `${UDL_CITATION}. ${i18n.t('common.castDisclaimer')}`,
  };
}
