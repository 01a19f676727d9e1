import { useState } from 'react';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Columns } from '@/components/Columns';
import { EmptyState } from '@/components/EmptyState';
import { NameGroup } from '@/components/lists/NameGroup';
import { StartSessionButton } from '@/components/quiz/StartSessionButton';
import { MissedBirds } from '@/components/result/MissedBirds';
import { ResultSummary } from '@/components/result/ResultSummary';
import { Screen } from '@/components/Screen';
import { useCatalog } from '@/context/CatalogContext';
import { useTranslation } from '@/context/LanguageContext';
import { useStorage } from '@/context/StorageContext';
import type { ScreenProps } from '@/navigation/routes';
import { createRepeatRequest } from '@/quiz/createSession';
import { listCorrectBirdIds } from '@/quiz/scoring';

export function QuizResultScreen({ navigation }: ScreenProps<'QuizResult'>) {
  const { t } = useTranslation();
  const { getBirdName } = useCatalog();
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

  const correctNames = listCorrectBirdIds(session).map(getBirdName);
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
        <StartSessionButton
          label={t('result.playAgain')}
          request={createRepeatRequest(session)}
          shouldReplaceScreen
        />
      )}
    </ButtonRow>
  );
  return (
    <Screen title={t('result.title')} backButton="close" layout="wide" footer={footer}>
      <Columns
        isCentered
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
