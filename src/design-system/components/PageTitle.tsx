import type { ReactElement, ReactNode } from 'react';
import { Row, Stack, Text } from '../primitives';

interface PageTitleProps {
  overline: string;
  title: string;
  /** Trailing actions. */
  children?: ReactNode;
}

/** About two lines of the `title` variant on a phone. */
const MAX_LARGE_TITLE_LENGTH = 44;

/** Both platforms enlarge titles less than body text, so that a word still fits on a line. */
const MAX_TITLE_FONT_SCALE = 1.6;

export function PageTitle({ overline, title, children }: PageTitleProps): ReactElement {
  return (
    <Row gap="sm" align="flex-end">
      <Stack grow>
        <Text variant="overline" color="textSecondary" numberOfLines={2}>
          {overline}
        </Text>
        <Text
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          role="heading"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        >
          {title}
        </Text>
      </Stack>
      {children}
    </Row>
  );
}
