import { StyleSheet } from 'react-native';
import { useTranslation } from '@/context/LanguageContext';
import { useServices } from '@/context/ServicesContext';
import { spacing } from '@/theme';
import { Adjustable, type AdjustableProps } from './Adjustable';
import { FormRow } from './FormRow';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

export function Stepper({ label, value, min, max, onChange }: AdjustableProps) {
  const { t } = useTranslation();
  const { screenReader } = useServices();

  // The system announces an adjustable's value only while it has the focus.
  function changeAndAnnounce(nextValue: number) {
    screenReader.announce(t('common.labelledValue', { label, value: nextValue }));
    onChange(nextValue);
  }

  return (
    <FormRow label={label}>
      <Row style={styles.controls}>
        <IconButton
          label={t('common.decrease', { label })}
          icon="minus"
          color="primary"
          fill="surface"
          isDisabled={value <= min}
          onPress={() => changeAndAnnounce(value - 1)}
        />
        <Adjustable label={label} value={value} min={min} max={max} onChange={onChange} style={styles.value}>
          <Text variant="heading" isCentered>
            {value}
          </Text>
        </Adjustable>
        <IconButton
          label={t('common.increase', { label })}
          icon="plus"
          color="primary"
          fill="surface"
          isDisabled={value >= max}
          onPress={() => changeAndAnnounce(value + 1)}
        />
      </Row>
    </FormRow>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.xs }, value: { minWidth: 36 } });
