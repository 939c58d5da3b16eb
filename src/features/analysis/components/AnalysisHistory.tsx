import { format } from 'date-fns/format';
import History from 'lucide-react-native/icons/history';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, IconButton, ListGroup, ListRow, Sheet } from '@/design-system';
import type { Analysis } from '@/domain/ai/analysis';
import { toCalendarDate } from '@/domain/time';
import { formatCalendarDate, joinDetails } from '@/services/i18n/formatters';

interface AnalysisHistoryProps {
  analyses: readonly Analysis[];
  selectedId: string;
  onSelect: (analysisId: string) => void;
}

function formatTimestamp(timestampMs: number): string {
  const date = formatCalendarDate(toCalendarDate(timestampMs), 'medium');
  return joinDetails([date, format(timestampMs, 'HH:mm')]);
}

/** A button that lists the lesson's analyses by date. */
export function AnalysisHistory({
  analyses,
  selectedId,
  onSelect,
}: AnalysisHistoryProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('analysis.history.title');

  function handleSelect(analysisId: string): void {
    setIsOpen(false);
    onSelect(analysisId);
  }

  return (
    <>
      <IconButton icon={History} label={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <ListGroup>
            {analyses.map(({ id, createdAt, modelStatus, findings }) => (
              <ListRow
                key={id}
                title={formatTimestamp(createdAt)}
                description={
                  modelStatus === 'ok'
                    ? t('analysis.history.findingCount', { count: findings.length })
                    : t(`analysis.history.status.${modelStatus}`)
                }
                trailing={
                  id === selectedId ? (
                    <Badge tone="primary" label={t('analysis.history.showing')} />
                  ) : undefined
                }
                onPress={() => handleSelect(id)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
