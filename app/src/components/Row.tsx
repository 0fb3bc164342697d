import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type ColorRole } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Toggle } from './Toggle';
import { Touchable } from './Touchable';

interface Wording {
  label: string;
  hint?: string | null;
  value?: string;
  color?: ColorRole;
}

function RowText({ label, hint, value, color }: Wording): ReactElement {
  return (
    <View style={layout.fill}>
      <View style={layout.spread}>
        <Text color={color} style={layout.shrink}>
          {label}
        </Text>
        {!!value && (
          <Text color="muted" style={layout.shrink}>
            {value}
          </Text>
        )}
      </View>
      {!!hint && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

export function InfoRow(wording: Wording): ReactElement {
  return (
    <View style={[layout.row, styles.row]}>
      <RowText {...wording} />
    </View>
  );
}

interface PressRowProps extends Wording {
  icon?: IconName;
  onPress: () => void;
}

export function PressRow({
  icon = 'chevronRight',
  onPress,
  ...wording
}: PressRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={[layout.row, styles.row]}>
      <RowText {...wording} />
      <Icon name={icon} color={wording.color} size={18} />
    </Touchable>
  );
}

interface SwitchRowProps extends Omit<Wording, 'value'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...wording }: SwitchRowProps): ReactElement {
  return (
    <Toggle
      label={wording.label}
      value={value}
      onChange={onChange}
      style={[layout.row, styles.row]}
    >
      <RowText {...wording} />
    </Toggle>
  );
}

interface RadioRowProps extends Wording {
  selected: boolean;
  onPress: () => void;
}

export function RadioRow({ selected, onPress, ...wording }: RadioRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[layout.row, styles.row]}
    >
      <RowText {...wording} />
      {selected && <Icon name="check" color="link" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, paddingVertical: space.sm },
});
