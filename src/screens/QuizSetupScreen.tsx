import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Columns } from '@/components/Columns';
import { Notice } from '@/components/Notice';
import { DifficultySteppers } from '@/components/quiz/DifficultySteppers';
import { PoolChips } from '@/components/quiz/PoolChips';
import { PresetCards } from '@/components/quiz/PresetCards';
import { StartSessionButton } from '@/components/quiz/StartSessionButton';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { useCatalog } from '@/context/CatalogContext';
import { useTranslation } from '@/context/LanguageContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBirdList } from '@/hooks/useBirdLists';
import { useSetting } from '@/hooks/useSetting';
import {
  selectBirdsWithRecordings,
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
  const changeSettings = (changes: Partial<QuizSettings>) =>
    setSettings(mergeQuizSettings(settings, changes));

  const pool = list?.birdIds ?? settings.pool;
  const poolBirds = selectPoolBirds(birds, pool);
  const poolBirdIds = selectBirdsWithRecordings(poolBirds, settings.recordingFilter).map((bird) => bird.id);
  const filteredOutCount = poolBirds.length - poolBirdIds.length;
  const isPoolTooSmall = poolBirdIds.length < settings.choices;
  const poolError = isPoolTooSmall ? t('setup.poolTooSmall', { minimum: settings.choices }) : null;
  useAnnouncement(poolError);

  const footer = (
    <>
      {poolError && <Notice isError message={poolError} />}
      <StartSessionButton
        label={t('setup.start')}
        isDisabled={isPoolTooSmall}
        request={{ mode: 'quiz', settings, poolBirdIds }}
        shouldReplaceScreen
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
              <PoolChips
                pool={pool}
                customPool={settings.customPool}
                list={list}
                birdCount={poolBirds.length}
                onChange={changeSettings}
              />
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
