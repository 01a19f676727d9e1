/**
 * Returns the props with which a view answers VoiceOver's two-finger double tap for its descendants.
 * React Native 0.86 emits the event only if `onAccessibilityMagicTap` is set, which patches/ adds to its view config.
 */
export function getMagicTapProps(onMagicTap: (() => void) | undefined) {
  return { onMagicTap, onAccessibilityMagicTap: onMagicTap, collapsable: false };
}
