import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useTranslation } from '@/context/LanguageContext';
import { useProgress } from '@/hooks/useProgress';
import { useToday } from '@/hooks/useToday';
import { calculateWeekAccuracy } from '@/quiz/history';
import { IconBadge } from '../IconBadge';
import type { IconName } from '../iconNames';
import { LinkRow } from '../LinkRow';

type Props = {
  routeName: 'Hear' | 'Gallery' | 'Statistics' | 'Settings';
  icon: IconName;
  title: string;
  subtitle: string;
};

export function HomeTile({ routeName, icon, ...texts }: Props) {
  const navigation = useNavigation();
  return (
    <LinkRow
      {...texts}
      titleVariant="heading"
      decoration={<IconBadge icon={icon} />}
      onPress={() => navigation.navigate(routeName)}
      style={styles.tile}
    />
  );
}

export function StatisticsTile() {
  const { t } = useTranslation();
  const percentage = calculateWeekAccuracy(useProgress('history'), useToday().today);
  const subtitle = percentage === null ? t('home.statisticsHint') : t('home.weekAccuracy', { percentage });
  return (
    <HomeTile routeName="Statistics" icon="chart-bar" title={t('statistics.title')} subtitle={subtitle} />
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 } });
