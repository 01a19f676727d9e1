import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Columns } from '@/components/Columns';
import { EmptyState } from '@/components/EmptyState';
import { NameGroup } from '@/components/lists/NameGroup';
import { MissedBirds } from '@/components/result/MissedBirds';
import { ResultSummary } from '@/components/result/ResultSummary';
import { Screen } from '@/components/Screen';
import { useCatalog } from '@/context/CatalogContext';
import { useStorage } from '@/context/StorageContext';
import { useStartSession } from '@/hooks/useStartSession';
import type { ScreenProps } from '@/navigation/routes';
import { createRepeatRequest } from '@/quiz/createSession';
import { listBirdIdsByOutcome } from '@/quiz/scoring';

export function QuizResultScreen({ navigation }: ScreenProps<'QuizResult'>) {
  const { t } = useTranslation();
  const { getBirdName } = useCatalog();
  const startSession = useStartSession('replace');
  // Read once, because a session started from here replaces the stored one.
  const [session] = useState(useStorage().progress.getState().session);
  const closeScreen = () => navigation.goBack();

  if (!session || session.rounds.length === 0) {
    return (
      <Screen title={t('result.title')} backButton="close">
        <EmptyState
          message={t('result.endedEarly')}
          action={{ label: t('common.done'), onPress: closeScreen }}
        />
      </Screen>
    );
  }

  const correctNames = session.rounds
    .flatMap((round) => listBirdIdsByOutcome(round, 'correct'))
    .map(getBirdName);
  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('statistics.title')}
        onPress={() => navigation.navigate('Statistics')}
      />
      {session.mode === 'practice' ? (
        <Button label={t('common.done')} onPress={closeScreen} />
      ) : (
        <Button label={t('result.playAgain')} onPress={() => startSession(createRepeatRequest(session))} />
      )}
    </ButtonRow>
  );
  return (
    <Screen title={t('result.title')} backButton="close" layout="wide" footer={footer}>
      <Columns
        first={<ResultSummary session={session} />}
        second={
          <>
            <MissedBirds session={session} />
            {session.mode === 'exam' && (
              <NameGroup
                icon="check-circle"
                color="correct"
                title={t('result.exam.named')}
                names={correctNames}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
