import { useEffect } from 'react';
import type { ArticleViewProps } from '@/services/AppServices';

/** Shows the states that an iframe cannot produce. `fault` is an HTTP status code or 'crash'. */
export function createFailingArticleView(fault: string) {
  return function FailingArticleView({ onHttpError }: ArticleViewProps) {
    useEffect(() => onHttpError(Number(fault)), [onHttpError]);
    if (fault === 'crash') throw new Error('Injected articleFault=crash');
    return null;
  };
}
