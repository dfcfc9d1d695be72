import type { ReactNode } from 'react';
import type { WebPageProps, WebView } from './webView';

import { useEffect, useRef, useState } from 'react';
import { BackHandler } from 'react-native';
import { WebView as NativeWebView } from 'react-native-webview';

const WEB_URL_PATTERN = /^(https?:|about:)/i;

function NativePage({ url, onLoad, onError }: WebPageProps): ReactNode {
  const webViewRef = useRef<NativeWebView>(null);
  const [canGoBack, setCanGoBack] = useState(false);

  // Android's back button steps through the page history before it leaves the screen.
  useEffect(() => {
    if (!canGoBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      webViewRef.current?.goBack();
      return true;
    });
    return () => subscription.remove();
  }, [canGoBack]);

  return (
    <NativeWebView
      ref={webViewRef}
      source={{ uri: url }}
      // The library passes a URL outside this list to the system, which would let a page launch other apps.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => WEB_URL_PATTERN.test(request.url)}
      allowsBackForwardNavigationGestures
      mediaCapturePermissionGrantType="deny"
      onNavigationStateChange={(state) => setCanGoBack(state.canGoBack)}
      onLoad={onLoad}
      onError={onError}
      onHttpError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}

export const nativeWebView: WebView = { Page: NativePage };
