import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '@/context/LanguageContext';
import { useColors } from '@/context/ThemeContext';
import { useSetting } from '@/hooks/useSetting';
import { formatPercentage } from '@/i18n/format';
import { sizes } from '@/theme';
import { Adjustable } from '../Adjustable';
import { Icon } from '../Icon';
import { Row, RowContent } from '../Row';
import { Text } from '../Text';

const PERCENTAGE_STEP = 10;

export function VolumeControl() {
  const { t } = useTranslation();
  const colors = useColors();
  const [volume, setVolume] = useSetting('volume');
  const percentage = Math.round(volume * 100);
  const setPercentage = (value: number) => setVolume(value / 100);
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
        <Adjustable
          label={t('settings.volume')}
          value={percentage}
          valueText={percentageText}
          min={0}
          max={100}
          step={PERCENTAGE_STEP}
          onChange={setPercentage}
          style={styles.fill}
        >
          <Slider
            maximumValue={100}
            step={PERCENTAGE_STEP}
            tapToSeek
            value={percentage}
            onValueChange={setPercentage}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.badge}
            thumbTintColor={colors.primary}
            style={styles.slider}
          />
        </Adjustable>
        <Icon name="volume-up" color="textSecondary" />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, slider: { height: sizes.touchTarget } });
