import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IntentTile } from '@/components/IntentTile';
import { Row, Stack } from '@/design-system';
import type { Segment } from '@/domain/lesson';
import { ProjectionLabel } from './ProjectionLabel';
import { LINE_HEIGHT_RATIO, ScaledText } from './ScaledText';
import { SegmentTransition } from './SegmentTransition';

interface ProjectionNowProps {
  segment: Segment;
  scale: number;
}

/** The largest size whose `maxLength` the text fits is used. */
const TITLE_SIZES = [
  { maxLength: 22, fontSize: 54 },
  { maxLength: 48, fontSize: 40 },
];
const ACTIVITY_SIZES = [{ maxLength: 120, fontSize: 27 }];
const MIN_TITLE_FONT_SIZE = 30;
const MIN_ACTIVITY_FONT_SIZE = 21;

function findFontSize(text: string, fontSizes: typeof TITLE_SIZES): number | undefined {
  return fontSizes.find(({ maxLength }) => text.length <= maxLength)?.fontSize;
}

/** The current segment, within the space that its parent gives it. A long activity is truncated. */
export function ProjectionNow({ segment, scale }: ProjectionNowProps): ReactElement {
  const { id, title, activity, intent } = segment;
  const { t } = useTranslation();
  const [availableHeight, setAvailableHeight] = useState(0);
  const [headingHeight, setHeadingHeight] = useState(0);
  const titleFontSize = scale * (findFontSize(title, TITLE_SIZES) ?? MIN_TITLE_FONT_SIZE);
  const activityFontSize =
    scale * (findFontSize(activity, ACTIVITY_SIZES) ?? MIN_ACTIVITY_FONT_SIZE);
  const activityLineCount = Math.floor(
    (availableHeight - headingHeight) / (activityFontSize * LINE_HEIGHT_RATIO),
  );
  return (
    <Stack
      grow
      justify="center"
      style={styles.bounds}
      onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
    >
      <SegmentTransition segmentId={id}>
        <View
          style={{ gap: 6 * scale, paddingBottom: 6 * scale }}
          onLayout={({ nativeEvent }) => setHeadingHeight(nativeEvent.layout.height)}
        >
          <Row style={{ gap: 10 * scale }}>
            <IntentTile intent={intent} size={36 * scale} />
            <ProjectionLabel text={t('teaching.now')} fontSize={20 * scale} />
          </Row>
          <ScaledText role="heading" fontSize={titleFontSize} numberOfLines={3}>
            {title}
          </ScaledText>
        </View>
        {activity !== '' && (
          <ScaledText
            fontSize={activityFontSize}
            weight="bold"
            color="textSecondary"
            numberOfLines={Math.max(1, activityLineCount)}
          >
            {activity}
          </ScaledText>
        )}
      </SegmentTransition>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bounds: { alignSelf: 'stretch', overflow: 'hidden' },
});
