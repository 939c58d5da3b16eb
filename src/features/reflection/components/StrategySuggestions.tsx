import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CheckpointLabel } from '@/components/CheckpointLabel';
import { SelectionMark } from '@/components/SelectionMark';
import { Card, Field, Pressable, radii, sizes, spacing, Stack, Text } from '@/design-system';
import { type BarrierContent, toggleStrategy } from '@/domain/reflection';
import { getCheckpoints } from '@/domain/udl';

interface StrategySuggestionsProps {
  form: UseFormReturn<BarrierContent>;
}

/** The strategies of the linked checkpoints. One is ticked while the solution holds its text. */
export function StrategySuggestions({ form }: StrategySuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const { control } = form;
  const checkpoints = getCheckpoints(useWatch({ control, name: 'checkpointIds' }));
  const usedStrategies = useWatch({
    control,
    compute: ({ solution, checkpointIds }: BarrierContent) =>
      getCheckpoints(checkpointIds)
        .flatMap(({ strategies }) => strategies)
        .filter((strategy) => solution.includes(strategy)),
  });

  function handleToggle(strategy: string): void {
    const solution = toggleStrategy(form.getValues('solution'), strategy);
    form.setValue('solution', solution, { shouldDirty: true, shouldValidate: true });
  }

  if (checkpoints.length === 0) return null;
  return (
    <Field
      label={t('reflection.barrierEditor.strategies')}
      hint={t('reflection.barrierEditor.strategiesHint')}
    >
      <Stack gap="sm">
        {checkpoints.map((checkpoint) => (
          <Card key={checkpoint.id} gap="xs" style={styles.card}>
            <CheckpointLabel checkpoint={checkpoint} />
            {checkpoint.strategies.map((strategy) => (
              <Pressable
                key={strategy}
                role="checkbox"
                aria-checked={usedStrategies.includes(strategy)}
                onPress={() => handleToggle(strategy)}
                style={styles.strategy}
              >
                <SelectionMark isSelected={usedStrategies.includes(strategy)} />
                <Text variant="caption">{strategy}</Text>
              </Pressable>
            ))}
          </Card>
        ))}
      </Stack>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderRadius: radii.input },
  strategy: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.xs,
  },
});
