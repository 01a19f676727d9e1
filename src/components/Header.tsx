import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/context/LanguageContext';
import { useColors } from '@/context/ThemeContext';
import { sizes, spacing } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export type HeaderProps = {
  title: string;
  backButton?: 'back' | 'close' | 'none';
  headerAction?: ReactNode;
  titleRef?: Ref<View>;
};

export const Header = memo(function Header({
  title,
  backButton = 'back',
  headerAction,
  titleRef,
}: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const insetStyle = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View style={[styles.header, insetStyle, { backgroundColor: colors.header }]}>
      <View style={styles.side}>
        {backButton !== 'none' && (
          <IconButton
            label={t(`common.${backButton}`)}
            icon={backButton === 'back' ? 'chevron-left' : 'times'}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <View ref={titleRef} accessible role="heading" aria-level={1} aria-label={title} style={styles.title}>
        <Text variant="screenTitle" isCentered>
          {title}
        </Text>
      </View>
      <View style={styles.side}>{headerAction}</View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  side: { width: sizes.touchTarget, height: sizes.touchTarget, margin: spacing.xs },
  title: { flex: 1 },
});
