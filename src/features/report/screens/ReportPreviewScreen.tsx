import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Hint,
  ListGroup,
  Screen,
  ScreenScrollView,
  Stack,
  SwitchRow,
  TopBar,
} from '@/design-system';
import { createReport, DEFAULT_REPORT_OPTIONS } from '@/domain/report';
import { type RouteProps, useAppNavigation } from '@/state/navigation';
import { useLessonDocument } from '@/state/useLessonDocument';
import { ExportActions } from '../components/ExportActions';
import { ReportPage } from '../components/ReportPage';

export function ReportPreviewScreen({ route }: RouteProps<'ReportPreview'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [options, setOptions] = useState(DEFAULT_REPORT_OPTIONS);
  const report = useLessonDocument(route.params.lessonId, (document) =>
    createReport(document, options),
  );
  return (
    <Screen>
      <TopBar title={t('report.preview.title')} onExit={() => navigation.goBack()} />
      <ScreenScrollView>
        <Stack gap="sm">
          <ListGroup>
            <SwitchRow
              title={t('report.preview.includeNotes')}
              isOn={options.includeNotes}
              onChange={(includeNotes) => setOptions({ ...options, includeNotes })}
            />
            <SwitchRow
              title={t('report.preview.includeLearnersAffected')}
              isOn={options.includeLearnersAffected}
              onChange={(includeLearnersAffected) =>
                setOptions({ ...options, includeLearnersAffected })
              }
            />
          </ListGroup>
          <Hint icon={ShieldCheck} text={t('report.preview.privacyHint')} />
        </Stack>
        <ReportPage report={report} />
      </ScreenScrollView>
      <ExportActions report={report} />
    </Screen>
  );
}
