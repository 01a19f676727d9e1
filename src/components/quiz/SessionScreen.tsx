import { useEffect, useRef, type ComponentProps } from 'react';
import { StyleSheet, type View } from 'react-native';
import { useTranslation } from '@/context/LanguageContext';
import { useServices } from '@/context/ServicesContext';
import { useProgressDispatch } from '@/hooks/useProgress';
import { getRoundPosition, type QuizSession } from '@/quiz/session';
import { LeaveGuard } from '../LeaveGuard';
import { ProgressBar } from '../ProgressBar';
import { Screen } from '../Screen';

type Props = Pick<ComponentProps<typeof Screen>, 'children' | 'layout' | 'footer' | 'onMagicTap'> & {
  session: QuizSession;
  /** Replaces "Round 3 of 10". */
  title?: string;
};

/** The frame of a running session: round heading, progress bar and the confirmation before leaving. */
export function SessionScreen({ session, title, ...screenProps }: Props) {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const dispatch = useProgressDispatch();
  const titleRef = useRef<View>(null);
  const position = getRoundPosition(session);

  useEffect(() => {
    if (titleRef.current && screenReader.isEnabled.getState()) screenReader.moveFocus(titleRef.current);
  }, [screenReader, session.currentRound, title]);

  return (
    <>
      <Screen
        title={title ?? t('play.round', position)}
        titleRef={titleRef}
        backButton="close"
        subheader={<ProgressBar fraction={position.number / position.total} style={styles.progress} />}
        {...screenProps}
      />
      <LeaveGuard
        isActive={session.state === 'running'}
        title={t(`leave.title.${session.mode}`)}
        message={t(session.mode === 'exam' ? 'leave.examMessage' : 'leave.message')}
        confirmLabel={t('leave.confirm')}
        onLeave={() => dispatch({ type: 'abandonSession' })}
      />
    </>
  );
}

const styles = StyleSheet.create({ progress: { height: 6, borderRadius: 0 } });
