import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { View } from 'react-native';

import { FeedEmptyState } from './FeedEmptyState';
import { FeedFooter } from './FeedFooter';
import { FeedRow } from './FeedRow';
import { NotePrompt } from './NotePrompt';
import { usePinnedFeed } from './usePinnedFeed';
import { Button } from '../../components/controls/Button';
import { AppList } from '../../components/lists/AppList';
import { SyncRefreshControl } from '../../components/lists/SyncRefreshControl';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useStyles } from '../../theme/useStyles';

export function FeedList() {
  const styles = useStyles(createStyles);
  const { feed } = useAccount().sync.workers;
  const listRef = useRef(null);
  const nowMs = useCurrentTime();
  const { displayedRows, hasNewRows, handleScroll } = usePinnedFeed();
  const [loadOlderPage, isLoadingPage] = useAction(feed.requestOlderPage);
  const renderRow = useCallback(({ item }) => <FeedRow row={item} nowMs={nowMs} />, [nowMs]);
  useScrollToTop(listRef);

  return (
    <View style={styles.container}>
      <AppList
        ref={listRef}
        aria-label="Circle activity"
        data={displayedRows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        ListHeaderComponent={NotePrompt}
        ListEmptyComponent={FeedEmptyState}
        ListFooterComponent={
          displayedRows.length > 0 ? (
            <FeedFooter isLoading={isLoadingPage} onLoadPress={loadOlderPage} />
          ) : null
        }
        refreshControl={<SyncRefreshControl />}
        onEndReached={loadOlderPage}
        onScroll={handleScroll}
        contentContainerStyle={styles.content}
      />
      {hasNewRows && (
        <Button
          label="New finds"
          icon="arrow-up"
          size="small"
          onPress={() => listRef.current.scrollToTop({ animated: true })}
          style={styles.newRowsButton}
        />
      )}
    </View>
  );
}

function createStyles({ colors, spacing }) {
  return {
    container: { flex: 1 },
    content: { paddingBottom: spacing.xl, paddingHorizontal: spacing.screen },
    newRowsButton: {
      alignSelf: 'center',
      boxShadow: `0 6px 18px ${colors.shadow}`,
      position: 'absolute',
      top: spacing.sm,
    },
  };
}
