import { useState } from 'react';
import { HeroCard } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Columns } from '@/components/Columns';
import { FeatureRow } from '@/components/FeatureRow';
import { IconBadge } from '@/components/IconBadge';
import { LinkRow } from '@/components/LinkRow';
import { ListPicker } from '@/components/lists/ListPicker';
import { Notice } from '@/components/Notice';
import { StartSessionButton } from '@/components/quiz/StartSessionButton';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useTranslation } from '@/context/LanguageContext';
import { useBirdList } from '@/hooks/useBirdLists';
import type { ScreenProps } from '@/navigation/routes';
import { EXAM_PASS_PERCENTAGE } from '@/quiz/scoring';

const QUESTION_LIMITS = [10, 20, 50];

export function ExamSetupScreen({ route }: ScreenProps<'ExamSetup'>) {
  const { t } = useTranslation();
  const [listId, setListId] = useState(route.params.listId);
  const [questionLimit, setQuestionLimit] = useState(Infinity);
  const { list, birds } = useBirdList(listId);
  const questionLimits = QUESTION_LIMITS.filter((limit) => limit < birds.length);
  const unavailableCount = list ? list.birdIds.length - birds.length : 0;

  return (
    <Screen
      title={t('exam.title')}
      layout="wide"
      footer={
        <StartSessionButton
          label={t('exam.start')}
          isDisabled={birds.length === 0}
          request={{
            mode: 'exam',
            poolBirdIds: birds.map((bird) => bird.id),
            questionCount: Math.min(questionLimit, birds.length),
          }}
          shouldReplaceScreen
        />
      }
    >
      <Columns
        isCentered
        first={
          <HeroCard>
            <FeatureRow icon="headphones" title={t('exam.listenTitle')} text={t('exam.listenText')} />
            <FeatureRow icon="keyboard" title={t('exam.typeTitle')} text={t('exam.typeText')} />
            <FeatureRow
              icon="graduation-cap"
              title={t('exam.passTitle', { percentage: EXAM_PASS_PERCENTAGE })}
              text={t('exam.passText')}
            />
          </HeroCard>
        }
        second={
          <>
            <Section title={t('setup.birds')}>
              <ListPicker
                listId={list?.id ?? null}
                onChange={setListId}
                renderTrigger={(openPicker) => (
                  <LinkRow
                    title={list?.name ?? t('lists.allBirds')}
                    subtitle={t('common.birdCount', { count: birds.length })}
                    decoration={<IconBadge icon="list-ul" />}
                    onPress={openPicker}
                  />
                )}
              />
              {unavailableCount > 0 && (
                <Notice message={t('exam.unavailable', { count: unavailableCount })} />
              )}
            </Section>
            {questionLimits.length > 0 && (
              <Section title={t('exam.questions')}>
                <ChipRow>
                  {questionLimits.map((limit) => (
                    <Chip
                      key={limit}
                      label={String(limit)}
                      isSelected={questionLimit === limit}
                      onPress={() => setQuestionLimit(limit)}
                    />
                  ))}
                  <Chip
                    label={t('setup.allBirds', { total: birds.length })}
                    isSelected={questionLimit >= birds.length}
                    onPress={() => setQuestionLimit(Infinity)}
                  />
                </ChipRow>
              </Section>
            )}
          </>
        }
      />
    </Screen>
  );
}
