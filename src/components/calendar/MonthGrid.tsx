import {createContext, memo, type ReactNode} from 'react';
import {Calendar, type DateData} from 'react-native-calendars';
import {useRequiredContext} from '../../context/useRequiredContext';
import type {LocalDate} from '../../domain/dates';
import {getMonthStart, type MonthIndex} from '../../domain/months';

export type DayRenderer = (date: LocalDate) => ReactNode;

/** Updates the days without rendering the library's grid again. */
export const DayRendererContext = createContext<DayRenderer | null>(null);

/** The library numbers weekdays from Sunday. */
const MONDAY = 1;

/** The library reads its theme only on mount, so it must not hold a colour. */
const GRID_THEME = {calendarBackground: 'transparent', weekVerticalMargin: 0};
const GRID_STYLE = {paddingLeft: 0, paddingRight: 0};

function EmptyHeader() {
  return null;
}

function GridDay({date}: {date?: DateData}) {
  const renderDay = useRequiredContext(DayRendererContext, 'MonthCalendar');
  return date && renderDay(date.dateString);
}

/** The days of one month, in weeks from Monday. Key it by `monthIndex`. */
export const MonthGrid = memo(({monthIndex}: {monthIndex: MonthIndex}) => (
  <Calendar
    current={getMonthStart(monthIndex)}
    firstDay={MONDAY}
    hideExtraDays
    customHeader={EmptyHeader}
    dayComponent={GridDay}
    theme={GRID_THEME}
    style={GRID_STYLE}
  />
));
