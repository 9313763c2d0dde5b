import { useMemo, useState } from 'react';

import { KindCounts } from './KindCounts';
import { PlannedCollections } from './PlannedCollections';
import { ResultLayout } from './ResultLayout';
import { ResultStamp } from './ResultStamp';
import { Button } from '../../components/controls/Button';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { Banner } from '../../components/status/Banner';
import { formatCount } from '../../domain/formatCount';

function describeEmptyPlan({ file, alreadySavedCount, skippedRows }) {
  if (alreadySavedCount > 0) {
    return `You already have the ${formatCount(alreadySavedCount, 'save')} in “${file.fileName}”.`;
  }
  return skippedRows.length > 0
    ? `Nothing in “${file.fileName}” can be imported. The reasons are below.`
    : `There are no saves in “${file.fileName}”.`;
}

function EmptyPreview({ plan, actions }) {
  return (
    <ResultLayout
      omissionsTitle="Skipped"
      omissions={plan.skippedRows}
      onClose={actions.closeStage}
      footer={<Button label="Choose another file" onPress={actions.chooseFile} />}
    >
      <ResultStamp
        icon={plan.alreadySavedCount > 0 ? 'checkmark-done-outline' : 'document-outline'}
        title="Nothing new here."
        accent="here."
        message={describeEmptyPlan(plan)}
      />
    </ResultLayout>
  );
}

export function ImportPreview({ plan, pickedFile, actions }) {
  const { newItems, collections, alreadySavedCount, skippedRows } = plan;
  const [shouldKeepLists, setShouldKeepLists] = useState(true);
  const [shouldRestoreVisibility, setShouldRestoreVisibility] = useState(false);
  const hasVisibleRows = useMemo(
    () => [...newItems, ...collections].some((row) => row.wasVisible),
    [newItems, collections],
  );
  const hasItems = newItems.length > 0;
  if (!hasItems && collections.length === 0) return <EmptyPreview plan={plan} actions={actions} />;

  const countText = hasItems
    ? formatCount(newItems.length, 'save')
    : formatCount(collections.length, 'collection');

  function confirmImport() {
    const chosenPlan = shouldKeepLists ? plan : { ...plan, collections: [] };
    actions.importPlan(chosenPlan, { pickedFile, shouldRestoreVisibility });
  }

  return (
    <ResultLayout
      omissionsTitle="Will be skipped"
      omissions={skippedRows}
      onClose={actions.closeStage}
      footer={
        <Button
          label={`Import ${countText}`}
          isDisabled={!hasItems && !shouldKeepLists}
          onPress={confirmImport}
        />
      }
    >
      <ScreenIntro
        label={`From ${plan.sourceNames.join(' · ')}`}
        title={`${countText} found.`}
        accent="found."
      />
      {hasItems && <KindCounts items={newItems} />}
      <ListGroup>
        {hasVisibleRows ? (
          <SwitchRow
            icon={shouldRestoreVisibility ? 'lock-open-outline' : 'lock-closed-outline'}
            title="Restore who sees what"
            subtitle={
              shouldRestoreVisibility
                ? 'Followers can see what wasn’t private. Nothing is posted to Circle.'
                : 'Off: everything arrives private.'
            }
            value={shouldRestoreVisibility}
            onValueChange={setShouldRestoreVisibility}
          />
        ) : (
          <ListRow icon="lock-closed-outline" title="Visible to" value="Only you" />
        )}
        <ListRow
          icon="checkmark-done-outline"
          title="Already saved"
          value={alreadySavedCount > 0 ? formatCount(alreadySavedCount, 'save') : 'None'}
        />
        {skippedRows.length > 0 && (
          <ListRow
            icon="warning-outline"
            iconTone="warning"
            title="Skipped, listed below"
            value={formatCount(skippedRows.length, 'row')}
          />
        )}
      </ListGroup>
      {plan.notices.map((notice) => (
        <Banner key={notice} message={notice} />
      ))}
      {collections.length > 0 && (
        <PlannedCollections
          collections={collections}
          isIncluded={shouldKeepLists}
          onIncludedChange={setShouldKeepLists}
        />
      )}
    </ResultLayout>
  );
}
