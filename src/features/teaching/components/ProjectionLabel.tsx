import type { ReactElement } from 'react';
import { ScaledText } from './ScaledText';

interface ProjectionLabelProps {
  text: string;
  fontSize: number;
}

export function ProjectionLabel({ text, fontSize }: ProjectionLabelProps): ReactElement {
  return (
    <ScaledText
      variant="overline"
      color="textSecondary"
      fontSize={fontSize}
      style={{ flexShrink: 0, letterSpacing: fontSize * 0.08 }}
    >
      {text}
    </ScaledText>
  );
}
