import type { BundledCatalog } from '@/catalog/types';
import type { AppServices } from '@/services/AppServices';
import { createPhoneServices } from '@/services/createPhoneServices';
import { App } from '../../App';
import { createDevServices } from '../devServices';
import { generateCatalog } from '../generateCatalog';
import { createBrowserPackStore } from './browserPackStore';
import { createBrowserScreenReader } from './browserScreenReader';
import { createFailingArticleView } from './FailingArticleView';
import { createBrowserPlayer, HiddenVideoViews, ignoreInterruptedPlay } from './HiddenVideoViews';
import { IframeArticleView } from './IframeArticleView';
import { applyFontScale, applySwitchThumbColor } from './phoneAppearance';

/** Takes the query parameters `billing`, `packPort`, `fontScale`, `screenReader`, `birdCount` and `articleFault`. */
export function createBrowserApp(bundledCatalog: BundledCatalog) {
  const query: Partial<Record<string, string>> = Object.fromEntries(new URLSearchParams(location.search));
  ignoreInterruptedPlay();
  applySwitchThumbColor();
  if (query.fontScale) applyFontScale(Number(query.fontScale));

  const services: AppServices = {
    ...createPhoneServices(
      query.birdCount ? generateCatalog(bundledCatalog, Number(query.birdCount)) : bundledCatalog,
    ),
    ...createDevServices(location.hostname, { billingMode: query.billing, packPort: query.packPort }),
    packStore: createBrowserPackStore(),
    createPlayer: createBrowserPlayer,
    ArticleView: query.articleFault ? createFailingArticleView(query.articleFault) : IframeArticleView,
    screenReader: createBrowserScreenReader('screenReader' in query),
  };

  return function BrowserApp() {
    return (
      <main style={{ display: 'flex', flex: 1, minWidth: 0 }}>
        <App services={services} />
        <HiddenVideoViews />
      </main>
    );
  };
}
