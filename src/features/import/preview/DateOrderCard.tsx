import type { ReactNode } from 'react';

import { QuestionCard } from './QuestionCard';
import { convertFromLocalTime } from '../../../domain/timeZones';
import type { DateOrder } from '../../../formats/cells/parseDateTime';
import type { DateOrderQuestion } from '../../../formats/cells/resolveDateOrder';
import { ChipGroup } from '../../../ui/ChipGroup';
import { useDateFormatter } from '../../../ui/DateFormatterContext';

const DATE_ORDER_NAMES: Record<DateOrder, string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
};

interface DateOrderCardProps {
  question: DateOrderQuestion;
  value: DateOrder | null;
  onChange: (dateOrder: DateOrder) => void;
}

export function DateOrderCard({ question, value, onChange }: DateOrderCardProps): ReactNode {
  const { formatDateWithYear, timeZone } = useDateFormatter();
  const options = question.choices.map(({ dateOrder, dateMs }) => {
    const dateText =
      dateMs === null ? 'not a date' : formatDateWithYear(convertFromLocalTime(dateMs, timeZone));
    return { value: dateOrder, title: `${DATE_ORDER_NAMES[dateOrder]}: ${dateText}` };
  });
  return (
    <QuestionCard question={question.text} isAnswered={value !== null}>
      <ChipGroup
        accessibilityLabel="Date order"
        options={options}
        value={value ?? undefined}
        onChange={onChange}
      />
    </QuestionCard>
  );
}
