import { useState } from 'react';
import { WebView } from 'react-native-webview';
import { isWikipediaUrl } from '@/catalog/wikipedia';
import type { ArticleViewProps } from './AppServices';

export function WebArticleView({
  url,
  label,
  onLoad,
  onNetworkError,
  onHttpError,
  onExternalLink,
}: ArticleViewProps) {
  // A web view whose process the system has terminated stays blank until it is mounted again.
  const [mountCount, setMountCount] = useState(0);
  const remountWebView = () => setMountCount(mountCount + 1);

  return (
    <WebView
      key={mountCount}
      source={{ uri: url }}
      accessibilityLabel={label}
      incognito
      thirdPartyCookiesEnabled={false}
      setSupportMultipleWindows={false}
      // originWhitelist matches by prefix, so the host is checked below instead.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={(request) => {
        if (isWikipediaUrl(request.url)) return true;
        // isTopFrame is undefined on Android.
        if (request.isTopFrame !== false) onExternalLink(request.url);
        return false;
      }}
      onLoad={onLoad}
      onError={(event) => {
        // Suppresses the library's own English error page.
        event.preventDefault();
        onNetworkError();
      }}
      onHttpError={(event) => onHttpError(event.nativeEvent.statusCode)}
      onRenderProcessGone={remountWebView}
      onContentProcessDidTerminate={remountWebView}
    />
  );
}
