import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { Icon, Row, Stack, Text } from '../primitives';
import { useAnnouncement } from '../useAnnouncement';
import { Hint } from './Hint';

export interface FieldProps {
  label: string;
  hint?: string;
  hintIcon?: LucideIcon;
  errorMessage?: string;
  children: ReactNode;
}

/** A control's label, hint and error message. */
export function Field({ label, hint, hintIcon, errorMessage, children }: FieldProps): ReactElement {
  useAnnouncement(errorMessage);
  return (
    <Stack gap="xs">
      <Row gap="xs" justify="space-between" wrap>
        <Text variant="label">{label}</Text>
        {hint !== undefined && <Hint text={hint} icon={hintIcon} />}
      </Row>
      {children}
      {errorMessage !== undefined && (
        <Row gap="xs" role="alert" accessible>
          <Icon icon={CircleAlert} size={16} color="dangerText" />
          <Text variant="caption" weight="bold" color="dangerText">
            {errorMessage}
          </Text>
        </Row>
      )}
    </Stack>
  );
}
