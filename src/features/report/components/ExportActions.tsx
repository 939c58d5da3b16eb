import Check from 'lucide-react-native/icons/check';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Button, ErrorNotice, Row, ScreenFooter, useAnnouncement } from '@/design-system';
import type { Report } from '@/domain/report';
import { useReportExport } from '../hooks/useReportExport';

interface ExportActionsProps {
  report: Report;
}

export function ExportActions({ report }: ExportActionsProps): ReactElement {
  const { t } = useTranslation();
  const { exportReport, pendingAction, failedAction, isSaved } = useReportExport(report);
  useAnnouncement(isSaved ? t('report.preview.saved') : undefined);
  return (
    <ScreenFooter>
      {failedAction && (
        <ErrorNotice
          message={t(`report.preview.${failedAction}Failed`)}
          onRetry={() => exportReport(failedAction)}
        />
      )}
      {isSaved && (
        <Row justify="center">
          <Badge label={t('report.preview.saved')} icon={Check} tone="success" />
        </Row>
      )}
      <Row gap="sm" wrap>
        <Button
          label={t('report.preview.save')}
          variant="secondary"
          isBusy={pendingAction === 'save'}
          onPress={() => exportReport('save')}
          style={styles.button}
        />
        <Button
          label={t('report.preview.share')}
          icon={Share}
          isBusy={pendingAction === 'share'}
          onPress={() => exportReport('share')}
          style={styles.button}
        />
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
