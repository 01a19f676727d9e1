import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { useMixer } from '@/context/MixerContext';
import { useColors } from '@/context/ThemeContext';
import { BirdDetailScreen } from '@/screens/BirdDetailScreen';
import { CompareScreen } from '@/screens/CompareScreen';
import { ConfusionPairsScreen } from '@/screens/ConfusionPairsScreen';
import { CreditsScreen } from '@/screens/CreditsScreen';
import { ErrorLogScreen } from '@/screens/ErrorLogScreen';
import { ExamPlayScreen } from '@/screens/ExamPlayScreen';
import { ExamSetupScreen } from '@/screens/ExamSetupScreen';
import { GalleryScreen } from '@/screens/GalleryScreen';
import { HearScreen } from '@/screens/HearScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import { ListDetailScreen } from '@/screens/ListDetailScreen';
import { ListEditScreen } from '@/screens/ListEditScreen';
import { ListPasteScreen } from '@/screens/ListPasteScreen';
import { ListsScreen } from '@/screens/ListsScreen';
import { PoolPickerScreen } from '@/screens/PoolPickerScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen';
import { QuizPlayScreen } from '@/screens/QuizPlayScreen';
import { QuizResultScreen } from '@/screens/QuizResultScreen';
import { QuizSetupScreen } from '@/screens/QuizSetupScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { StatisticsScreen } from '@/screens/StatisticsScreen';
import { UnlockScreen } from '@/screens/UnlockScreen';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function AppNavigator() {
  const { background } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        // From iOS 26 the back swipe starts anywhere by default, where it competes with the pager and the slider.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        layout={({ state, children }) => (
          <RouteAudioScope routeKey={state.routes[state.index]?.key}>{children}</RouteAudioScope>
        )}
      >
        <Stack.Screen name="Home" getComponent={() => HomeScreen} />
        <Stack.Screen name="Hear" getComponent={() => HearScreen} />
        <Stack.Screen name="BirdDetail" getComponent={() => BirdDetailScreen} />
        <Stack.Screen name="Gallery" getComponent={() => GalleryScreen} />
        <Stack.Screen name="QuizSetup" getComponent={() => QuizSetupScreen} />
        <Stack.Screen name="PoolPicker" getComponent={() => PoolPickerScreen} />
        <Stack.Screen name="QuizPlay" getComponent={() => QuizPlayScreen} />
        <Stack.Screen name="QuizResult" getComponent={() => QuizResultScreen} />
        <Stack.Screen name="ExamSetup" getComponent={() => ExamSetupScreen} />
        <Stack.Screen name="ExamPlay" getComponent={() => ExamPlayScreen} />
        <Stack.Screen name="Statistics" getComponent={() => StatisticsScreen} />
        <Stack.Screen name="ConfusionPairs" getComponent={() => ConfusionPairsScreen} />
        <Stack.Screen name="Compare" getComponent={() => CompareScreen} />
        <Stack.Screen name="Lists" getComponent={() => ListsScreen} />
        <Stack.Screen name="ListDetail" getComponent={() => ListDetailScreen} />
        <Stack.Screen name="ListEdit" getComponent={() => ListEditScreen} />
        <Stack.Screen name="ListPaste" getComponent={() => ListPasteScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="Unlock" getComponent={() => UnlockScreen} />
        <Stack.Screen name="Credits" getComponent={() => CreditsScreen} />
        <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
        <Stack.Screen name="ErrorLog" getComponent={() => ErrorLogScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Silences the previous screen. A layout effect runs before the effects in which the new screen may start sound. */
function RouteAudioScope({ routeKey, children }: { routeKey: string | undefined; children: ReactNode }) {
  const mixer = useMixer();
  useLayoutEffect(() => mixer.pauseAll(), [mixer, routeKey]);
  return children;
}
