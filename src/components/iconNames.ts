import type { HabitatTag } from '@/catalog/types';

/** FontAwesome5 is untyped, so the glyphs in use are listed here. */
export type IconName =
  | 'anchor'
  | 'award'
  | 'book-open'
  | 'calendar-alt'
  | 'chart-bar'
  | 'check'
  | 'check-circle'
  | 'chevron-left'
  | 'chevron-right'
  | 'clipboard-list'
  | 'cog'
  | 'dove'
  | 'download'
  | 'exclamation'
  | 'exclamation-circle'
  | 'external-link-alt'
  | 'feather-alt'
  | 'graduation-cap'
  | 'headphones'
  | 'home'
  | 'images'
  | 'info'
  | 'info-circle'
  | 'keyboard'
  | 'list-ul'
  | 'lock'
  | 'minus'
  | 'mobile-alt'
  | 'mountain'
  | 'paste'
  | 'pause'
  | 'pen'
  | 'play'
  | 'plus'
  | 'question'
  | 'random'
  | 'redo'
  | 'retweet'
  | 'search'
  | 'seedling'
  | 'shield-alt'
  | 'shopping-bag'
  | 'sliders-h'
  | 'stop'
  | 'times'
  | 'times-circle'
  | 'trash-alt'
  | 'tree'
  | 'unlock'
  | 'volume-down'
  | 'volume-mute'
  | 'volume-up'
  | 'water';

export const HABITAT_ICONS: Record<HabitatTag, IconName> = {
  garden: 'home',
  forest: 'tree',
  farmland: 'seedling',
  wetland: 'water',
  coast: 'anchor',
  mountain: 'mountain',
};
