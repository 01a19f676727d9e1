import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Columns } from '@/components/Columns';
import { Notice } from '@/components/Notice';
import { PlaybackPanel } from '@/components/quiz/PlaybackPanel';
import { SessionScreen } from '@/components/quiz/SessionScreen';
import { TextField } from '@/components/TextField';
import { useTranslation } from '@/context/LanguageContext';
import { useMixer } from '@/context/MixerContext';
import { useServices } from '@/context/ServicesContext';
import { useActiveRound, type ActiveRound } from '@/hooks/useActiveRound';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useLayout } from '@/hooks/useLayout';
import { useNameIndex } from '@/hooks/useNameIndex';
import { useProgressDispatch } from '@/hooks/useProgress';
import { useRoundAudio } from '@/hooks/useRoundAudio';
import { useStore } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { selectTypedBirdIds } from '@/quiz/examAnswer';
import { countRemainingReplays } from '@/quiz/session';

const MAX_ANSWER_LENGTH = 80;
/** In a lower window, a taller panel would push the field behind the keyboard. */
const MEDIUM_PANEL_MIN_WINDOW_HEIGHT = 800;

export function ExamPlayScreen({ route }: ScreenProps<'ExamPlay'>) {
  const activeRound = useActiveRound();
  return activeRound && <ExamPlay {...activeRound} isResumed={route.params.isResumed} />;
}

function ExamPlay({ session, round, isResumed }: ActiveRound & { isResumed: boolean }) {
  const { t } = useTranslation();
  const { height } = useLayout();
  const { screenReader } = useServices();
  const mixer = useMixer();
  const getNameIndex = useNameIndex();
  const dispatch = useProgressDispatch();
  const runGuarded = useDoubleTapGuard();
  const [text, setText] = useState('');
  const isStopped = useStore(mixer.mixStatus) === 'stopped';
  const remainingPlayCount = countRemainingReplays(session, round);
  const typedAnswer = text.trim();

  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    // A screen reader starts each round at its heading.
    if (!screenReader.isEnabled.getState()) inputRef.current?.focus();
  }, [round.index, screenReader]);

  function startPlay() {
    mixer.playMix();
    dispatch({ type: 'countReplay' });
  }

  function submitAnswer(answerText: string) {
    runGuarded(() => {
      const selectedBirdIds = selectTypedBirdIds(answerText, round, getNameIndex());
      dispatch({ type: 'checkRound', answer: { selectedBirdIds, typedAnswer: answerText } });
      dispatch({ type: 'advanceRound' });
      setText('');
    });
  }

  useRoundAudio({ isLooping: false, isResumed, onAutoplay: startPlay });

  function togglePlayback() {
    if (!isStopped) mixer.toggleMix();
    else if (remainingPlayCount > 0) startPlay();
  }

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={t('play.skip')} onPress={() => submitAnswer('')} />
      <Button
        label={t('exam.submit')}
        isDisabled={typedAnswer === ''}
        onPress={() => submitAnswer(typedAnswer)}
      />
    </ButtonRow>
  );
  return (
    <SessionScreen session={session} layout="wide" footer={footer} onMagicTap={togglePlayback}>
      <Columns
        first={
          <PlaybackPanel
            title={t('play.singing', { count: 1 })}
            subtitle={t('exam.remainingPlays', { count: remainingPlayCount })}
            size={height >= MEDIUM_PANEL_MIN_WINDOW_HEIGHT ? 'medium' : 'small'}
            isDisabled={isStopped && remainingPlayCount <= 0}
            onTogglePlayback={togglePlayback}
          />
        }
        second={
          <>
            <TextField
              label={t('exam.answerLabel')}
              value={text}
              onChangeText={setText}
              maxLength={MAX_ANSWER_LENGTH}
              ref={inputRef}
              autoComplete="off"
              enterKeyHint="next"
              blurOnSubmit={false}
              onSubmitEditing={() => typedAnswer !== '' && submitAnswer(typedAnswer)}
            />
            <Notice message={t('exam.typeText')} />
          </>
        }
      />
    </SessionScreen>
  );
}
