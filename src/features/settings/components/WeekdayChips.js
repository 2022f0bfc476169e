import { View } from 'react-native';

import { DAYS_PER_WEEK } from '@/domain/calendar';
import { chipRowStyle, ChoiceChip, getChipColumnStyle } from '@/shared/components/ChoiceChip';
import { formatWeekday } from '@/shared/utils/formatDate';

const DAY_INDEXES = Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => dayIndex);
// Seven touch targets do not fit in one row.
const COLUMN_COUNT = 4;

/** Selects any number of weekdays. `value` is their day indexes in ascending order. */
export function WeekdayChips({ value, onChange }) {
  function toggleDay(toggledDay) {
    const isSelected = (day) => (day === toggledDay ? !value.includes(day) : value.includes(day));
    onChange(DAY_INDEXES.filter(isSelected));
  }

  return (
    <View style={chipRowStyle}>
      {DAY_INDEXES.map((day) => (
        <ChoiceChip
          key={day}
          role="checkbox"
          label={formatWeekday(day, 'shortWeekday')}
          accessibilityLabel={formatWeekday(day, 'weekday')}
          isSelected={value.includes(day)}
          onPress={() => toggleDay(day)}
          style={getChipColumnStyle(COLUMN_COUNT)}
        />
      ))}
    </View>
  );
}
