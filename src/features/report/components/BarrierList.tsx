import { Fragment, type ReactElement } from 'react';
import { CheckpointLabel } from '@/components/CheckpointLabel';
import { Divider, Stack, Text } from '@/design-system';
import type { BarrierSection } from '../formatReport';
import { LabelledParagraph } from './LabelledParagraph';

export function BarrierList({ title, barriers }: BarrierSection): ReactElement {
  return (
    <Stack gap="sm">
      <Text variant="item" role="heading">
        {title}
      </Text>
      {barriers.map(({ id, heading, description, fields, checkpoints }, index) => (
        <Fragment key={id}>
          {index > 0 && <Divider />}
          <Stack gap="xs">
            <Text variant="label">{heading}</Text>
            <Text variant="caption">{description}</Text>
            {fields.map((field) => (
              <LabelledParagraph key={field.label} {...field} />
            ))}
          </Stack>
          {checkpoints.map((checkpoint) => (
            <CheckpointLabel key={checkpoint.id} checkpoint={checkpoint} />
          ))}
        </Fragment>
      ))}
    </Stack>
  );
}
