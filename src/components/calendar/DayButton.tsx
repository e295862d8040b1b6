import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useFormatters} from '../../context/TimeContext';
import type {LocalDate} from '../../domain/dates';
import {getDayOfMonth} from '../../domain/months';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

export const DAY_HEIGHT = 44;

/** Seven columns must fit the narrowest phone. */
export const GRID_FONT_SCALE_LIMIT = 1.3;

interface DayButtonProps extends PropsWithChildren {
  date: LocalDate;
  /** Spoken after the date. */
  description?: string;
  isToday: boolean;
  isFilled: boolean;
  isDisabled: boolean;
  isSelected?: boolean;
  hasDot?: boolean;
  onPress(date: LocalDate): void;
}

/** One day of a `MonthCalendar`. `children` are drawn behind its circle. */
export function DayButton({
  date,
  description,
  isToday,
  isFilled,
  isDisabled,
  isSelected,
  hasDot = false,
  onPress,
  children,
}: DayButtonProps) {
  const {tw} = useTheme();
  const {formatFullDate} = useFormatters();
  const labelParts = [isToday && 'Today', formatFullDate(date), description];
  const isEmphasized = isFilled || isToday;
  const emphasizedColor = isFilled ? 'onPrimary' : 'primary';
  const plainColor = isDisabled ? 'outline' : 'text';

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      style={tw`h-[${DAY_HEIGHT}px] w-full min-w-0 items-center justify-center`}>
      {children}
      {isToday && isFilled && (
        <View
          style={tw`absolute size-10 rounded-full border-2 border-primary bg-card`}
        />
      )}
      <View
        style={tw.style(
          'items-center justify-center rounded-full',
          isToday && isFilled ? 'size-8' : 'size-9',
          isFilled && 'bg-primary',
          isToday && !isFilled && 'border-2 border-primary bg-card',
        )}>
        <Text
          variant={isEmphasized ? 'bodyStrong' : 'body'}
          color={isEmphasized ? emphasizedColor : plainColor}
          maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}>
          {getDayOfMonth(date)}
        </Text>
      </View>
      {hasDot && (
        <View style={tw`absolute bottom-2 size-1 rounded-full bg-onPrimary`} />
      )}
    </Touchable>
  );
}
