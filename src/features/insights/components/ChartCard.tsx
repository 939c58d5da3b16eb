import type { ReactElement, ReactNode } from 'react';
import { Card, Stack, Text } from '@/design-system';

interface ChartCardProps {
  title: string;
  /** What the chart shows, or why there is no chart. */
  description?: string;
  sampleSize?: string;
  children?: ReactNode;
}

export function ChartCard({
  title,
  description,
  sampleSize,
  children,
}: ChartCardProps): ReactElement {
  return (
    <Card gap="md">
      <Stack gap="xs">
        <Text variant="item" role="heading">
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </Stack>
      {children}
      {sampleSize !== undefined && (
        <Text variant="badge" weight="regular" color="textSecondary">
          {sampleSize}
        </Text>
      )}
    </Card>
  );
}
