import { FlatList, StyleSheet, View } from 'react-native';

import { useColors } from '../../context/AppearanceContext';
import { radii } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ListGap } from './Layout';
import { Touchable } from './Touchable';

/** A button, or a checkbox when `checked` is given; `role` can make it a radio. */
export function Chip({ label, icon, checked, ...touchableProps }) {
  const colors = useColors();
  const look = checked
    ? { backgroundColor: colors.tints.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.fieldBorder };
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      aria-label={label}
      style={[styles.chip, look]}
      {...touchableProps}
    >
      {(checked || icon) && <Icon name={icon ?? 'checkmark'} size={18} tone="primary" />}
      <AppText variant="label" tone={checked ? 'primary' : 'text'} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Suggestions on one line that scrolls sideways. */
export const ChipStrip = ({ labels, icon, onPick }) => (
  <FlatList
    horizontal
    data={labels}
    keyExtractor={(label) => label}
    renderItem={({ item }) => <Chip label={item} icon={icon} onPress={() => onPick(item)} />}
    initialNumToRender={5}
    windowSize={3}
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    ItemSeparatorComponent={ListGap}
  />
);

export function Segments({ options, value, onChange }) {
  const colors = useColors();
  return (
    <View
      role="tablist"
      style={[styles.segments, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && { backgroundColor: colors.primary }]}
        >
          <AppText variant="label" tone={option.value === value ? 'onPrimary' : 'text'}>
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: 14,
  },
  label: { flexShrink: 1 },
  segments: {
    borderRadius: radii.card + 3,
    borderWidth: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
  },
  segment: {
    alignItems: 'center',
    borderRadius: radii.card,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
  },
});
