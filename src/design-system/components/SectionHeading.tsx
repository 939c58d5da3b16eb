import type { ReactElement } from 'react';
import { Row, Text } from '../primitives';

interface SectionHeadingProps {
  title: string;
  /** A short trailing figure, such as "2 of 5". */
  detail?: string;
}

export function SectionHeading({ title, detail }: SectionHeadingProps): ReactElement {
  return (
    <Row gap="sm" justify="space-between" wrap>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
    </Row>
  );
}
