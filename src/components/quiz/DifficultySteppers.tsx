import { View } from 'react-native';
import { useTranslation } from '@/context/LanguageContext';
import { useServices } from '@/context/ServicesContext';
import { CHOICES_RANGE, ROUNDS_RANGE, SIMULTANEOUS_RANGE, type QuizSettings } from '@/quiz/settings';
import { Notice } from '../Notice';
import { Stepper } from '../Stepper';

type Props = { settings: QuizSettings; onChange: (changes: Partial<QuizSettings>) => void };

export function DifficultySteppers({ settings, onChange }: Props) {
  const { t } = useTranslation();
  const { screenReader } = useServices();

  function changeSimultaneous(simultaneous: number) {
    if (simultaneous > settings.choices) {
      screenReader.announce(t('common.labelledValue', { label: t('setup.choices'), value: simultaneous }));
    }
    onChange({ simultaneous });
  }

  return (
    <>
      <View>
        <Stepper
          label={t('setup.simultaneous')}
          {...SIMULTANEOUS_RANGE}
          value={settings.simultaneous}
          onChange={changeSimultaneous}
        />
        <Stepper
          label={t('setup.choices')}
          min={Math.max(CHOICES_RANGE.min, settings.simultaneous)}
          max={CHOICES_RANGE.max}
          value={settings.choices}
          onChange={(choices) => onChange({ choices })}
        />
        <Stepper
          label={t('setup.rounds')}
          {...ROUNDS_RANGE}
          value={settings.rounds}
          onChange={(rounds) => onChange({ rounds })}
        />
      </View>
      {settings.choices === settings.simultaneous && <Notice message={t('setup.allAnswersCorrect')} />}
    </>
  );
}
