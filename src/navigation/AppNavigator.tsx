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
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Hear" component={HearScreen} />
        <Stack.Screen name="BirdDetail" component={BirdDetailScreen} />
        <Stack.Screen name="Gallery" component={GalleryScreen} />
        <Stack.Screen name="QuizSetup" component={QuizSetupScreen} />
        <Stack.Screen name="PoolPicker" component={PoolPickerScreen} />
        <Stack.Screen name="QuizPlay" component={QuizPlayScreen} />
        <Stack.Screen name="QuizResult" component={QuizResultScreen} />
        <Stack.Screen name="ExamSetup" component={ExamSetupScreen} />
        <Stack.Screen name="ExamPlay" component={ExamPlayScreen} />
        <Stack.Screen name="Statistics" component={StatisticsScreen} />
        <Stack.Screen name="ConfusionPairs" component={ConfusionPairsScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="Lists" component={ListsScreen} />
        <Stack.Screen name="ListDetail" component={ListDetailScreen} />
        <Stack.Screen name="ListEdit" component={ListEditScreen} />
        <Stack.Screen name="ListPaste" component={ListPasteScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Unlock" component={UnlockScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="ErrorLog" component={ErrorLogScreen} />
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
