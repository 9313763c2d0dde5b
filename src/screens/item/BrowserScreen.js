import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { BrowserToolbar } from './BrowserToolbar';
import { IconButton } from '../../components/controls/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { TopBar } from '../../components/layout/TopBar';
import { ErrorState } from '../../components/status/ErrorState';
import { ProgressBar } from '../../components/status/ProgressBar';
import { AppText } from '../../components/text/AppText';
import { getHostLabel } from '../../domain/itemText';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useDevice } from '../../hooks/useRuntime';
import { SPACING } from '../../theme/metrics';

export function BrowserScreen({ route }) {
  const { system, WebPage } = useDevice();
  const isFocused = useIsFocused();
  const pageRef = useRef(null);
  const [request, setRequest] = useState({ url: route.params.url, attemptCount: 1 });
  const [page, setPage] = useState({ url: route.params.url, canGoBack: false });
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  // After a failed load the web view may report about:blank.
  const url = getHostLabel(page.url) ? page.url : request.url;
  const [openOutside] = useAction(() => system.openUrl(url));
  useBackHandler(openPreviousPage, page.canGoBack && isFocused);

  function openPreviousPage() {
    setHasFailed(false);
    pageRef.current.goBack();
  }

  // A web view whose first load failed, or whose process ended, cannot reload, so it is replaced.
  function retryRequest() {
    setRequest({ url, attemptCount: request.attemptCount + 1 });
    setPage({ url, canGoBack: false });
    setProgress(0);
    setHasFailed(false);
  }

  return (
    <Screen>
      <TopBar
        leading="close"
        trailing={<IconButton icon="open-outline" label="Open in browser" onPress={openOutside} />}
      >
        <PageAddress url={url} />
      </TopBar>
      <View style={styles.page}>
        <View aria-hidden={hasFailed} style={styles.page}>
          <WebPage
            key={request.attemptCount}
            ref={pageRef}
            url={request.url}
            onStateChange={setPage}
            onProgress={setProgress}
            onError={() => setHasFailed(true)}
          />
        </View>
        {hasFailed && <PageError url={url} onRetry={retryRequest} />}
        {!hasFailed && progress < 1 && (
          <ProgressBar label="Loading page" progress={progress} style={styles.progress} />
        )}
      </View>
      <BrowserToolbar
        url={url}
        canGoBack={page.canGoBack}
        onBack={openPreviousPage}
        onReload={hasFailed ? retryRequest : () => pageRef.current.reload()}
      />
    </Screen>
  );
}

function PageAddress({ url }) {
  return (
    <>
      {/* The end of a host name identifies the site, so a long one is cut at its start. */}
      <AppText role="heading" variant="button" numberOfLines={1} ellipsizeMode="head" isCentered>
        {getHostLabel(url)}
      </AppText>
      {/^http:/i.test(url) && (
        <AppText variant="label" tone="warning" isCentered>
          Not secure
        </AppText>
      )}
    </>
  );
}

function PageError({ url, onRetry }) {
  const isOffline = useStore(useAccount().sync.store, (sync) => sync.isConnected === false);
  const content = isOffline
    ? {
        icon: 'cloud-offline-outline',
        title: 'You’re offline.',
        message: 'This page needs a connection. Try again when you’re back online.',
      }
    : {
        title: 'That page didn’t load.',
        message: `${getHostLabel(url) ?? 'The site'} didn’t answer. Try again, or open it in your browser.`,
      };

  return (
    <View style={StyleSheet.absoluteFill}>
      <ScrollScreen edges={[]}>
        <ErrorState {...content} onRetry={onRetry} style={styles.error} />
      </ScrollScreen>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  progress: { borderRadius: 0, height: 3, left: 0, position: 'absolute', right: 0, top: 0 },
  error: { paddingBottom: SPACING.xl },
});
