import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Stack, Text } from '../primitives';
import { spacing } from '../tokens';
import { Card } from './Card';
import { Divider } from './Divider';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them. */
export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Stack gap="sm">
      {title !== undefined && (
        <Text variant="overline" role="heading" color="textSecondary">
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
