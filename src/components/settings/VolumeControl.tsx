import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/context/ThemeContext';
import { useSetting } from '@/hooks/useSetting';
import { formatPercentage } from '@/i18n/format';
import { sizes } from '@/theme';
import { Icon } from '../Icon';
import { Row, RowContent } from '../Row';
import { Text } from '../Text';

export function VolumeControl() {
  const { t } = useTranslation();
  const colors = useColors();
  const [volume, setVolume] = useSetting('volume');
  const percentage = Math.round(volume * 100);
  const percentageText = formatPercentage(percentage, t);

  return (
    <View>
      <Row aria-hidden>
        <RowContent>
          <Text variant="label">{t('settings.volume')}</Text>
        </RowContent>
        <Text color="textSecondary">{percentageText}</Text>
      </Row>
      <Row>
        <Icon name={volume === 0 ? 'volume-mute' : 'volume-down'} color="textSecondary" />
        <Slider
          aria-label={t('settings.volume')}
          aria-valuenow={percentage}
          aria-valuetext={percentageText}
          maximumValue={100}
          step={10}
          tapToSeek
          value={percentage}
          onValueChange={(value) => setVolume(value / 100)}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.badge}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <Icon name="volume-up" color="textSecondary" />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: sizes.touchTarget } });
