import {useCallback, useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useAsyncValue} from 'hooks/useAsyncValue';
import {useEventListener} from 'hooks/useEventListener';
import {useServices} from 'hooks/useServices';
import {ErrorState} from 'common/EmptyState/ErrorState';
import {installPage} from 'services/pages/installPage';

const PageWebView = ({ref, label, loadPage, connection, onRestart}) => {
  const services = useServices();
  const {WebView} = services.nativeModules;
  const webViewRef = useRef(null);
  const {value: urls, error} = useAsyncValue(
    useCallback(
      async () => installPage(services, (await loadPage()).default),
      [services, loadPage],
    ),
  );

  useEventListener(connection, 'failed', failure => {
    services.prompts.showError(failure);
    onRestart();
  });
  useImperativeHandle(ref, () => ({
    requestFocus: () => webViewRef.current?.requestFocus(),
  }));

  const attachWebView = useCallback(
    webView => {
      webViewRef.current = webView;
      if (!webView) {
        connection.disconnect();
      }
    },
    [connection],
  );

  if (error) {
    return <ErrorState title={label} error={error} onRetry={onRestart} />;
  }

  const handleMessage = event => {
    const message = JSON.parse(event.nativeEvent.data);
    if (message.type === 'ready') {
      connection.connect(outgoingMessage =>
        webViewRef.current?.postMessage(JSON.stringify(outgoingMessage)),
      );
    } else {
      connection.receiveMessage(message);
    }
  };

  return (
    urls && (
      <WebView
        ref={attachWebView}
        accessibilityLabel={label}
        source={{uri: urls.pageUrl}}
        // A URL outside originWhitelist would open in the browser, so all are listed and refused here.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={request => request.url === urls.pageUrl}
        allowFileAccess
        allowingReadAccessToURL={urls.directoryUrl}
        hideKeyboardAccessoryView
        keyboardDisplayRequiresUserAction={false}
        automaticallyAdjustContentInsets={false}
        scrollEnabled={false}
        overScrollMode="never"
        setBuiltInZoomControls={false}
        textZoom={100}
        style={styles.webView}
        onMessage={handleMessage}
        onContentProcessDidTerminate={onRestart}
        onRenderProcessGone={onRestart}
      />
    )
  );
};

/**
 * Hosts the generated page that `loadPage()` imports, and starts a new WebView
 * when the system terminates its process or `connection` emits "failed". `connection` gets `connect(postMessage)`
 * when the page posts `{type: 'ready'}`, `receiveMessage(message)` for its other
 * messages, and `disconnect()` when the page is gone.
 */
export const PageView = props => {
  const [startCount, setStartCount] = useState(0);
  return (
    <PageWebView
      key={startCount}
      onRestart={() => setStartCount(count => count + 1)}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  webView: {flex: 1, backgroundColor: 'transparent'},
});
