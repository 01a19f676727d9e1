import { Button } from '@/components/Button';
import { BirdPicker } from '@/components/lists/BirdPicker';
import { Screen } from '@/components/Screen';
import { useCatalog } from '@/context/CatalogContext';
import { useTranslation } from '@/context/LanguageContext';
import { useSetting } from '@/hooks/useSetting';
import type { ScreenProps } from '@/navigation/routes';
import { selectPoolBirds } from '@/quiz/settings';

export function PoolPickerScreen({ navigation }: ScreenProps<'PoolPicker'>) {
  const { t } = useTranslation();
  const { birds } = useCatalog();
  const [settings, setSettings] = useSetting('quiz');
  const birdIds = settings.customPool;
  const doneLabel = t('picker.done', { count: selectPoolBirds(birds, birdIds).length });

  return (
    <Screen
      title={t('picker.title')}
      layout="custom"
      footer={<Button label={doneLabel} onPress={() => navigation.goBack()} />}
    >
      <BirdPicker
        birdIds={birdIds}
        onChange={(pool) => setSettings({ ...settings, pool, customPool: pool })}
      />
    </Screen>
  );
}
