import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { Bird } from '@/catalog/types';
import { useTranslation } from '@/context/LanguageContext';
import { useColors } from '@/context/ThemeContext';
import { sizes, spacing } from '@/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { InfoTab } from './InfoTab';
import { WikiTab } from './WikiTab';

const Tab = createBottomTabNavigator<{ Info: undefined; Wiki: undefined }>();
const TABS = [
  { name: 'Info', labelKey: 'detail.infoTab', icon: 'feather-alt' },
  { name: 'Wiki', labelKey: 'detail.wikiTab', icon: 'book-open' },
] as const;

/** `width` is the width of the pane, which is less than the window's beside the Hear list. */
export const BirdDetailPane = memo(function BirdDetailPane({ bird, width }: { bird: Bird; width: number }) {
  return (
    // With backBehavior 'none', Android Back leaves the screen from either tab.
    <Tab.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Info">{() => <InfoTab key={bird.id} bird={bird} width={width} />}</Tab.Screen>
      <Tab.Screen name="Wiki">{() => <WikiTab bird={bird} />}</Tab.Screen>
    </Tab.Navigator>
  );
});

/** The library's bar has a fixed height that clips large text, and speaks English on iOS. */
function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View role="tablist" style={styles.tabBar}>
      {TABS.map(({ name, labelKey, icon }, index) => {
        const isSelected = state.index === index;
        return (
          <Touchable
            key={name}
            // iOS has no trait for a tab, and would read it as plain text.
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, { borderColor: isSelected ? colors.primary : colors.surface }]}
          >
            <Icon name={icon} color={isSelected ? 'primary' : 'textSecondary'} />
            <Text variant={isSelected ? 'bodyStrong' : 'body'} color={isSelected ? 'text' : 'textSecondary'}>
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabBar: { flexDirection: 'row' },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderTopWidth: 3,
  },
});
