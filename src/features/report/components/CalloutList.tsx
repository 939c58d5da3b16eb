import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, radii, Row, spacing, Text } from '@/design-system';
import type { Callout } from '../formatReport';

interface CalloutListProps {
  callouts: readonly Callout[];
}

/** Tinted paragraphs, side by side where the screen is wide enough. */
export function CalloutList({ callouts }: CalloutListProps): ReactElement | null {
  if (callouts.length === 0) return null;
  return (
    <Row gap="sm" align="stretch" wrap>
      {callouts.map(({ label, text, background }) => (
        <Card key={label} background={background} gap="xs" style={styles.callout}>
          <Text variant="overline" role="heading" color="textSecondary">
            {label}
          </Text>
          <Text variant="caption">{text}</Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  callout: { flexGrow: 1, flexBasis: 220, padding: spacing.md, borderRadius: radii.input },
});
