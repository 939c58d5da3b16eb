import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, radii, Row, Stack, useTheme } from '@/design-system';
import { SkeletonLines } from './SkeletonLines';

const CARD_OPACITIES = [1, 0.75, 0.5, 0.25];

/** Stands in for the segment cards until the model has written the outline. */
export function OutlineSkeleton(): ReactElement {
  const { colors } = useTheme();
  return (
    <Stack aria-hidden gap="md">
      {CARD_OPACITIES.map((opacity) => (
        <Card key={opacity} style={{ opacity }}>
          <Row gap="md">
            <View style={[styles.tile, { backgroundColor: colors.surfaceMuted }]} />
            <Stack grow>
              <SkeletonLines />
            </Stack>
          </Row>
        </Card>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tile: { width: 42, height: 42, borderRadius: radii.tile },
});
