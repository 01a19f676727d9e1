import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BirdIdPair } from '@/practice/confusionPairs';
import type { QuizSession } from '@/quiz/session';

export type RootStackParamList = {
  Home: undefined;
  Hear: undefined;
  BirdDetail: { birdId: string };
  Gallery: undefined;
  QuizSetup: undefined;
  PoolPicker: undefined;
  QuizPlay: { isResumed: boolean };
  QuizResult: undefined;
  ExamSetup: { listId: string | null };
  ExamPlay: { isResumed: boolean };
  Statistics: undefined;
  ConfusionPairs: undefined;
  /** `isInSession` hides the pair drill, which would replace the open session. */
  Compare: { birdIds: BirdIdPair; isInSession?: boolean };
  Lists: undefined;
  ListDetail: { listId: string };
  ListEdit: { listId: string | null };
  ListPaste: undefined;
  Settings: undefined;
  Unlock: undefined;
  Credits: undefined;
  Privacy: undefined;
  ErrorLog: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's documented way to type useNavigation.
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

export function getPlayRouteName(mode: QuizSession['mode']): 'ExamPlay' | 'QuizPlay' {
  return mode === 'exam' ? 'ExamPlay' : 'QuizPlay';
}
