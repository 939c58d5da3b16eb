import SearchX from 'lucide-react-native/icons/search-x';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Divider, EmptyState, Hint, SearchField, useAnnouncement } from '@/design-system';
import { type Checkpoint, type Guideline, searchGuidelines } from '@/domain/udl';
import { CheckpointRow } from './CheckpointRow';
import { GuidelineGroup } from './GuidelineGroup';
import { PrincipleCard } from './PrincipleCard';

interface CheckpointBrowserProps {
  /** Makes the browser a multi-select picker. */
  selectedIds?: readonly string[];
  onPressCheckpoint: (checkpoint: Checkpoint) => void;
}

/** The searchable principles, guidelines and checkpoints, as children of a scrolling column. */
export function CheckpointBrowser({
  selectedIds,
  onPressCheckpoint,
}: CheckpointBrowserProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const { principles, checkpointCount, excerptsByCheckpointId } = searchGuidelines(searchText);
  const resultSummary = t('guidelines.resultCount', { count: checkpointCount });
  useAnnouncement(isSearching ? resultSummary : undefined);

  function renderGuideline(guideline: Guideline): ReactElement {
    const selectedCount = guideline.checkpoints.filter(({ id }) =>
      selectedIds?.includes(id),
    ).length;
    const isExpandedByDefault = selectedIds?.length
      ? selectedCount > 0
      : guideline.id === principles[0]?.guidelines[0]?.id;
    return (
      <GuidelineGroup
        // A new search resets the group, so that no result is hidden in a collapsed one.
        key={searchText}
        guideline={guideline}
        isInitiallyExpanded={isSearching || isExpandedByDefault}
        badgeLabel={
          selectedCount > 0
            ? t('guidelines.field.selectedCount', { count: selectedCount })
            : undefined
        }
      >
        {guideline.checkpoints.map((checkpoint) => (
          <CheckpointRow
            key={checkpoint.id}
            checkpoint={checkpoint}
            detail={
              excerptsByCheckpointId.get(checkpoint.id) ?? (selectedIds && checkpoint.description)
            }
            isSelected={selectedIds?.includes(checkpoint.id)}
            onPress={() => onPressCheckpoint(checkpoint)}
          />
        ))}
      </GuidelineGroup>
    );
  }

  return (
    <>
      <SearchField label={t('guidelines.search')} value={searchText} onChangeText={setSearchText} />
      {isSearching && checkpointCount > 0 && <Hint text={resultSummary} />}
      {checkpointCount === 0 && (
        <EmptyState
          icon={SearchX}
          title={t('guidelines.noResultsTitle')}
          message={t('guidelines.noResultsMessage')}
        >
          <Button
            label={t('guidelines.showAll')}
            variant="secondary"
            onPress={() => setSearchText('')}
          />
        </EmptyState>
      )}
      {principles.map((principle) => (
        <PrincipleCard key={principle.id} principle={principle}>
          {principle.guidelines.map((guideline, index) => (
            <Fragment key={guideline.id}>
              {index > 0 && <Divider />}
              {renderGuideline(guideline)}
            </Fragment>
          ))}
        </PrincipleCard>
      ))}
    </>
  );
}
