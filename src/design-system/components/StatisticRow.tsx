import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack, Text } from '../primitives';

export interface Statistic {
  label: string;
  value: string;
}

interface StatisticRowProps {
  statistics: readonly Statistic[];
}

export function StatisticRow({ statistics }: StatisticRowProps): ReactElement {
  return (
    <Row gap="sm" align="flex-start" wrap>
      {statistics.map(({ label, value }) => (
        <Stack key={label} accessible align="center" style={styles.statistic}>
          <Text variant="heading" align="center">
            {value}
          </Text>
          <Text variant="badge" weight="regular" color="textSecondary" align="center">
            {label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  statistic: { flexGrow: 1 },
});
