import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useColors } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { fonts, radii, sizes, spacing, typography } from '@/theme';
import { Icon } from './Icon';
import type { IconName } from './iconNames';
import { Notice } from './Notice';
import { Text } from './Text';

type Props = Omit<TextInputProps, 'style'> & {
  ref?: Ref<TextInput>;
  label: string;
  /** An icon replaces the visible label. */
  icon?: IconName;
  trailingAction?: ReactNode;
  errorMessage?: string;
};

export function TextField({ label, icon, trailingAction, errorMessage, ...inputProps }: Props) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage);
  const focusColor = isFocused ? colors.primary : colors.surface;
  return (
    <View style={styles.field}>
      {!icon && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: errorMessage ? colors.wrong : focusColor },
        ]}
      >
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          // Autocorrection replaces bird names with common words.
          autoCorrect={false}
          spellCheck={false}
          // Android would otherwise cover the whole screen with an editor in landscape.
          disableFullscreenUI
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
          {...inputProps}
        />
        {trailingAction}
      </View>
      {errorMessage && <Notice isError message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.md,
    borderRadius: radii.button,
    borderWidth: 2,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    fontFamily: fonts.regular,
    fontSize: typography.label.fontSize,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { height: 150, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
