import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Language } from '@/catalog/types';
import { createI18n } from '@/i18n/createI18n';
import type { QuizRound } from '@/quiz/session';
import { DOCUMENTS } from '@/storage/appStorage';
import { readCatalogFacts } from '../../test/birdFacts';
import {
  parseStoredProgress,
  requireCurrentRound,
  serializeDocuments,
  type StoredState,
} from '../../test/storedState';

/** Slightly above the app's double tap interval. */
const TAP_INTERVAL_MS = 400;
const BIRD_FACTS = readCatalogFacts();

type Role = Parameters<Page['getByRole']>[0];
export type OpenOptions = StoredState & { query?: Record<string, string> };

/** Drives the preview by roles and accessible names, in one language. */
export class AppPage {
  readonly t: TFunction;
  /** Console warnings, console errors and uncaught errors. */
  readonly consoleProblems: string[] = [];

  constructor(
    readonly page: Page,
    private readonly url: string,
    private readonly language: Language = 'en',
  ) {
    this.t = createI18n(language).t;
    page.on('pageerror', (error) => this.consoleProblems.push(String(error)));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) this.consoleProblems.push(message.text());
    });
  }

  async openHome({ query = {}, ...state }: OpenOptions = {}): Promise<void> {
    const documents = serializeDocuments({
      ...state,
      settings: { language: this.language, ...state.settings },
    });
    await this.page.addInitScript((entries) => {
      if (window !== window.top) return;
      // A reload keeps what the app has stored since.
      if (localStorage.length === 0) for (const [key, value] of entries) localStorage.setItem(key, value);
    }, documents);
    const url = new URL(this.url);
    for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);
    await this.page.goto(url.href);
    await this.getTile(this.t('quiz.title')).waitFor();
  }

  getBirdName(birdId: string): string {
    return BIRD_FACTS.find((bird) => bird.id === birdId)?.names[this.language] ?? birdId;
  }

  getControl(name: string | RegExp, role: Role = 'button'): Locator {
    // An open dialog is last in the document.
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getTile(title: string): Locator {
    return this.getControl(new RegExp(`^${title}, `));
  }

  async pressControl(name: string | RegExp, role?: Role): Promise<void> {
    await this.getControl(name, role).click();
    await this.page.waitForTimeout(TAP_INTERVAL_MS);
  }

  async openTile(title: string): Promise<void> {
    await this.getTile(title).click();
  }

  async startQuiz(options?: OpenOptions): Promise<void> {
    await this.openHome(options);
    await this.openTile(this.t('quiz.title'));
    await this.pressControl(this.t('setup.start'));
  }

  async readRound(): Promise<QuizRound> {
    const json = await this.page.evaluate((key) => localStorage.getItem(key), DOCUMENTS.progress.key);
    return requireCurrentRound(parseStoredProgress(json));
  }

  /** Selects as many answers as birds sing, `wrongCount` of them wrong. */
  async selectAnswers(wrongCount = 0): Promise<void> {
    const { targetBirdIds, choiceBirdIds } = await this.readRound();
    const wrongBirdIds = choiceBirdIds
      .filter((birdId) => !targetBirdIds.includes(birdId))
      .slice(0, wrongCount);
    for (const birdId of [...targetBirdIds.slice(wrongCount), ...wrongBirdIds])
      await this.getControl(this.getBirdName(birdId)).click();
  }

  /** Plays to the result, with one entry of `wrongCounts` per round. */
  async playRounds(wrongCounts: number[]): Promise<void> {
    for (const [index, wrongCount] of wrongCounts.entries()) {
      await this.selectAnswers(wrongCount);
      await this.pressControl(this.t('play.check'));
      await this.pressControl(this.t(index === wrongCounts.length - 1 ? 'play.showResult' : 'play.next'));
    }
  }

  /** Returns the state of the media elements that are playing. */
  readPlayingMedia() {
    return this.page.evaluate(() =>
      [...document.querySelectorAll('video')]
        .filter((element) => !element.paused)
        .map(({ src, volume, currentTime }) => ({ src, volume, currentTime })),
    );
  }
}
