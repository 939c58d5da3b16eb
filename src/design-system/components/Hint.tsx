import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text } from '../primitives';

interface HintProps {
  text: string;
  icon?: LucideIcon;
  isCentered?: boolean;
}

/** Secondary text that explains the control beside it. */
export function Hint({ text, icon, isCentered = false }: HintProps): ReactElement {
  return (
    <Row justify={isCentered ? 'center' : undefined} style={styles.hint}>
      {icon && <Icon icon={icon} size={15} color="textSecondary" />}
      <Text
        variant="caption"
        color="textSecondary"
        align={isCentered && !icon ? 'center' : undefined}
      >
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  hint: { flexShrink: 1, gap: 6 },
});
