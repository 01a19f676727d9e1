import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/context/ServicesContext';
import { spacing } from '@/theme';
import { FormRow } from './FormRow';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type Props = { label: string; value: number; min: number; max: number; onChange: (value: number) => void };

export function Stepper({ label, value, min, max, onChange }: Props) {
  const { t } = useTranslation();
  const { screenReader } = useServices();

  function adjustValue(actionName: string) {
    const nextValue = actionName === 'increment' ? value + 1 : value - 1;
    if (nextValue >= min && nextValue <= max) onChange(nextValue);
  }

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
        <View
          accessible
          // role="slider" does not set the adjustable trait on iOS.
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={String(value)}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={(event) => adjustValue(event.nativeEvent.actionName)}
          style={styles.value}
        >
          <Text variant="heading" isCentered>
            {value}
          </Text>
        </View>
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
