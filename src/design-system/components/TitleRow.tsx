import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '../primitives';
import { spacing } from '../tokens';

interface TitleRowProps {
  /** The width of a long word of the title, at the default text size. */
  minTitleWidth: number;
  trailing: ReactNode;
  /** The title. */
  children: ReactNode;
}

/** A title and a badge or figure, which moves below it when large text would split a word. */
export function TitleRow({ minTitleWidth, trailing, children }: TitleRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Row align="flex-start" wrap style={styles.row}>
      <View style={[styles.title, { flexBasis: minTitleWidth * fontScale }]}>{children}</View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
