import type {ReactNode} from 'react';
import {Pressable, StyleSheet, Text, View} from 'react-native';

interface SectionProps {
  title: string;
  caption?: string;
  children: ReactNode;
}

export function Section({title, caption, children}: SectionProps) {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.row}>{children}</View>
      {caption ? (
        <Text selectable style={styles.caption}>
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

interface PanelButtonProps {
  label: string;
  isSelected?: boolean;
  onPress(): void;
}

export function PanelButton({label, isSelected, onPress}: PanelButtonProps) {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      hitSlop={4}
      style={({pressed}) => [
        styles.button,
        isSelected && styles.selectedButton,
        pressed && styles.pressedButton,
      ]}
      onPress={onPress}>
      <Text style={[styles.label, isSelected && styles.selectedLabel]}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  section: {gap: 6},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  title: {fontFamily: 'Figtree-SemiBold', fontSize: 15, color: '#16212E'},
  caption: {fontFamily: 'Figtree-Regular', fontSize: 13, color: '#566373'},
  button: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 18,
    backgroundColor: '#E6F0FC',
  },
  selectedButton: {backgroundColor: '#1767C6'},
  pressedButton: {opacity: 0.6},
  label: {fontFamily: 'Figtree-Medium', fontSize: 14, color: '#1767C6'},
  selectedLabel: {color: '#FFFFFF'},
});
