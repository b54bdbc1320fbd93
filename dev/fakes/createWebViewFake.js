import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

const BRIDGE_SCRIPT = `<script>
window.ReactNativeWebView = {postMessage: data => parent.postMessage(data, '*')};
</script>`;

const FRAME_STYLE = {flex: 1, width: '100%', minHeight: 0, border: 0};

/**
 * react-native-webview as an iframe. A "terminate" event on the iframe element
 * acts as the system terminating the WebView's process.
 */
export function createWebViewFake({fileSystem, platform}) {
  return function WebView({
    ref,
    source,
    accessibilityLabel,
    onMessage,
    onContentProcessDidTerminate,
  }) {
    const frameRef = useRef(null);
    const [html, setHtml] = useState(null);
    const handleMessage = useEffectEvent(data =>
      onMessage({nativeEvent: {data}}),
    );
    const handleTermination = useEffectEvent(() =>
      onContentProcessDidTerminate(),
    );

    useImperativeHandle(
      ref,
      () => ({
        postMessage(data) {
          const frameWindow = frameRef.current.contentWindow;
          const target =
            platform === 'ios' ? frameWindow : frameWindow.document;
          // A real WebView delivers messages asynchronously.
          frameWindow.queueMicrotask(() =>
            target.dispatchEvent(
              new frameWindow.MessageEvent('message', {data}),
            ),
          );
        },
        requestFocus: () => frameRef.current.focus(),
      }),
      [],
    );

    useEffect(() => {
      fileSystem.readFile(decodeURI(source.uri)).then(setHtml);
    }, [source.uri]);

    useEffect(() => {
      const frame = frameRef.current;
      const controller = new AbortController();
      const {signal} = controller;
      window.addEventListener(
        'message',
        event =>
          event.source === frame.contentWindow && handleMessage(event.data),
        {signal},
      );
      frame.addEventListener('terminate', () => handleTermination(), {signal});
      return () => controller.abort();
    }, []);

    return (
      <iframe
        ref={frameRef}
        // A closing Modal would otherwise set -1, which hides the page from the keyboard.
        tabIndex={0}
        title={accessibilityLabel}
        srcDoc={html?.replace('<body>', `<body>${BRIDGE_SCRIPT}`)}
        style={FRAME_STYLE}
      />
    );
  };
}
