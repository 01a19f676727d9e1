import type { ScreenReader } from '@/services/AppServices';
import { Store } from '@/state/Store';

const MAX_ANNOUNCEMENT_COUNT = 20;

/** A browser does not reveal whether a screen reader runs, so `isEnabled` is a parameter. */
export function createBrowserScreenReader(isEnabled: boolean): ScreenReader {
  const liveRegion = document.body.appendChild(document.createElement('div'));
  liveRegion.role = 'log';
  liveRegion.style.cssText = 'position: fixed; top: 0; width: 1px; height: 1px; overflow: hidden; opacity: 0';
  translateSelectedButtons();

  return {
    isEnabled: new Store(isEnabled),
    announce: (message) => {
      if (liveRegion.childElementCount >= MAX_ANNOUNCEMENT_COUNT) liveRegion.firstChild?.remove();
      liveRegion.appendChild(document.createElement('p')).textContent = message;
    },
    moveFocus: (view) => {
      if (!(view instanceof HTMLElement)) return;
      view.tabIndex = -1;
      view.focus();
    },
  };
}

/** A phone speaks "selected" for a button with that state. ARIA's name for it on a button is aria-pressed. */
function translateSelectedButtons(): void {
  new MutationObserver(() => {
    for (const button of document.querySelectorAll('button[aria-selected]')) {
      button.ariaPressed = button.ariaSelected;
      button.ariaSelected = null;
    }
  }).observe(document.body, { subtree: true, childList: true, attributeFilter: ['aria-selected'] });
}
