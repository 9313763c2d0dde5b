import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { StyleSheet, Text, View } from 'react-native';

const LINE_WIDTHS = ['100%', '94%', '98%', '62%'];

/** Returns a WebPage that draws a generic page and sends no request. It fails in airplane mode. */
export function createWebPage(simulator) {
  return function WebPage({ url, onStateChange, onProgress, onError, ref }) {
    function loadPage() {
      onStateChange({ url, canGoBack: false });
      if (simulator.conditions.getState().isAirplaneMode) onError();
      else onProgress(1);
    }
    const handleUrlChange = useEffectEvent(loadPage);
    useEffect(() => handleUrlChange(), [url]);
    useImperativeHandle(ref, () => ({ goBack: loadPage, reload: loadPage }));

    return (
      <View style={styles.page}>
        <Text style={styles.host}>{new URL(url).hostname}</Text>
        <Text style={styles.notice}>On a phone, this page loads here.</Text>
        <View style={styles.image} />
        {LINE_WIDTHS.map((width) => (
          <View key={width} style={[styles.line, { width }]} />
        ))}
      </View>
    );
  };
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: 14, padding: 22, backgroundColor: '#FFFFFF' },
  host: { fontSize: 24, fontWeight: '700', color: '#1C1C1E' },
  notice: { fontSize: 15, color: '#5C5C60' },
  image: { height: 200, borderRadius: 8, backgroundColor: '#E9E9EC' },
  line: { height: 12, borderRadius: 6, backgroundColor: '#E9E9EC' },
});
