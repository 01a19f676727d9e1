import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Columns } from '@/components/Columns';
import { Notice } from '@/components/Notice';
import { DifficultySteppers } from '@/components/quiz/DifficultySteppers';
import { PoolChips } from '@/components/quiz/PoolChips';
import { PresetCards } from '@/components/quiz/PresetCards';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { useCatalog } from '@/context/CatalogContext';
import { useBirdList } from '@/hooks/useBirdLists';
import { useSetting } from '@/hooks/useSetting';
import { useStartSession } from '@/hooks/useStartSession';
import {
  filterRecordings,
  mergeQuizSettings,
  RECORDING_FILTERS,
  REPLAY_LIMITS,
  selectPoolBirds,
  type QuizSettings,
} from '@/quiz/settings';

export function QuizSetupScreen() {
  const { t } = useTranslation();
  const { birds } = useCatalog();
  const [settings, setSettings] = useSetting('quiz');
  const { list } = useBirdList(settings.listId);
  const startSession = useStartSession('replace');
  const changeSettings = (changes: Partial<QuizSettings>) =>
    setSettings(mergeQuizSettings(settings, changes));

  const pool = list?.birdIds ?? settings.pool;
  const poolBirds = selectPoolBirds(birds, pool);
  const poolBirdIds = poolBirds
    .filter((bird) => filterRecordings(bird, settings.recordingFilter).length > 0)
    .map((bird) => bird.id);
  const filteredOutCount = poolBirds.length - poolBirdIds.length;
  const isPoolTooSmall = poolBirdIds.length < settings.choices;

  const footer = (
    <>
      {isPoolTooSmall && <Notice isError message={t('setup.poolTooSmall', { minimum: settings.choices })} />}
      <Button
        label={t('setup.start')}
        isDisabled={isPoolTooSmall}
        onPress={() => startSession({ mode: 'quiz', settings, poolBirdIds })}
      />
    </>
  );
  return (
    <Screen title={t('setup.title')} layout="wide" footer={footer}>
      <Columns
        first={
          <>
            <PresetCards settings={settings} onChange={changeSettings} />
            <DifficultySteppers settings={settings} onChange={changeSettings} />
          </>
        }
        second={
          <>
            <Section title={t('setup.birds')}>
              <PoolChips pool={pool} list={list} birdCount={poolBirds.length} onChange={changeSettings} />
            </Section>
            <Section title={t('setup.sounds')}>
              <ChipRow>
                {RECORDING_FILTERS.map((recordingFilter) => (
                  <Chip
                    key={recordingFilter}
                    label={t(`setup.recordingFilter.${recordingFilter}`)}
                    isSelected={settings.recordingFilter === recordingFilter}
                    onPress={() => changeSettings({ recordingFilter })}
                  />
                ))}
              </ChipRow>
              {filteredOutCount > 0 && (
                <Notice message={t('setup.filteredOut', { count: filteredOutCount })} />
              )}
            </Section>
            <Section title={t('setup.replays')}>
              <ChipRow>
                {REPLAY_LIMITS.map((replays) => {
                  const label = replays?.toString() ?? t('setup.unlimited');
                  return (
                    <Chip
                      key={label}
                      label={label}
                      spokenLabel={t('common.labelledValue', { label: t('setup.replays'), value: label })}
                      isSelected={settings.replays === replays}
                      onPress={() => changeSettings({ replays })}
                    />
                  );
                })}
              </ChipRow>
            </Section>
            <SwitchRow
              label={t('setup.showImages')}
              value={settings.showImages}
              onChange={(showImages) => changeSettings({ showImages })}
            />
          </>
        }
      />
    </Screen>
  );
}
