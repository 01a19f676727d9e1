import { useEffect, useEffectEvent, useState } from 'react';
import type { ArticleViewProps } from '@/services/AppServices';

/** An iframe reports no errors, so a request of its own detects a missing connection first. */
export function IframeArticleView({ url, label, onLoad, onNetworkError }: ArticleViewProps) {
  const [isReachable, setIsReachable] = useState(false);
  const reportNetworkError = useEffectEvent(onNetworkError);

  useEffect(() => {
    fetch(url, { method: 'HEAD', mode: 'no-cors' }).then(
      () => setIsReachable(true),
      () => reportNetworkError(),
    );
  }, [url]);

  return isReachable && <iframe title={label} src={url} onLoad={onLoad} style={{ flex: 1, border: 0 }} />;
}
