import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Columns } from '@/components/Columns';
import { HomeTile, StatisticsTile } from '@/components/home/HomeTile';
import { PracticeCard } from '@/components/home/PracticeCard';
import { QuizTile } from '@/components/home/QuizTile';
import { ResumeCard } from '@/components/home/ResumeCard';
import { SeasonBirds } from '@/components/home/SeasonBirds';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useTranslation } from '@/context/LanguageContext';
import { useStorage } from '@/context/StorageContext';
import { useEditionLabel } from '@/hooks/useEditionLabel';
import { useLayout } from '@/hooks/useLayout';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const { t } = useTranslation();
  const { isTablet, isLandscape, isLargeText } = useLayout();
  const { hadCorruptData } = useStorage();
  const editionLabel = useEditionLabel();

  return (
    <Screen title={t('app.name')} backButton="none" layout="wide">
      <View style={styles.headline}>
        <Text role="heading" variant="display" style={styles.question}>
          {t('home.headline')}
        </Text>
        <Badge label={editionLabel} />
      </View>
      {hadCorruptData && <Notice isError message={t('storage.corrupt')} />}
      <ResumeCard />
      <Columns
        isSplitInPortrait
        gap={spacing.md}
        first={
          <>
            <QuizTile onPress={() => navigation.navigate('QuizSetup')} />
            <PracticeCard />
            <ButtonRow>
              <Button
                variant="secondary"
                icon="list-ul"
                label={t('lists.title')}
                onPress={() => navigation.navigate('Lists')}
              />
              <Button
                variant="secondary"
                icon="graduation-cap"
                label={t('exam.title')}
                onPress={() => navigation.navigate('ExamSetup', { listId: null })}
              />
            </ButtonRow>
          </>
        }
        second={
          <View style={styles.tiles}>
            <HomeTile
              routeName="Hear"
              icon="headphones"
              title={t('hear.title')}
              subtitle={t('home.hearHint')}
            />
            <HomeTile
              routeName="Gallery"
              icon="images"
              title={t('gallery.title')}
              subtitle={t('home.galleryHint')}
            />
            <StatisticsTile />
            <HomeTile
              routeName="Settings"
              icon="cog"
              title={t('settings.title')}
              subtitle={t('home.settingsHint')}
            />
          </View>
        }
      />
      {isTablet && !isLargeText && <SeasonBirds rowCount={isLandscape ? 1 : 2} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  question: { maxWidth: '100%' },
  tiles: { flexGrow: 1, gap: spacing.sm },
});
