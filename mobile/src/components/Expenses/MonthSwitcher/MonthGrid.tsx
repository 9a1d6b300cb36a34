import dayjs from 'dayjs';
import chunk from 'lodash/chunk';
import times from 'lodash/times';
import { useState } from 'react';

import { AppText } from '@/components/Shared/AppText';
import { Chip } from '@/components/Shared/Chip';
import { Columns, Stack } from '@/components/Shared/Stack';
import { formatIsoMonth, formatShortMonthName } from '@/lib/format/date';

import { PeriodStepper } from './PeriodStepper';

const COLUMN_COUNT = 4;

export interface MonthProps {
  /** An ISO month: 2027-01. */
  month: string;
  onChange: (month: string) => void;
}

/** The twelve months of a year, starting with the year of `month`. */
export function MonthGrid({ month, onChange }: MonthProps) {
  const [year, setYear] = useState(dayjs(month).year());
  const options = times(12, (monthIndex) => formatIsoMonth(new Date(year, monthIndex)));

  return (
    <Stack gap="sm">
      <PeriodStepper period="year" onStep={(offset) => setYear(year + offset)}>
        <AppText aria-live="polite" variant="section" align="center">
          {year}
        </AppText>
      </PeriodStepper>
      <Stack role="radiogroup" gap="sm">
        {chunk(options, COLUMN_COUNT).map((rowOptions, rowIndex) => (
          <Columns key={rowIndex} gap="sm">
            {rowOptions.map((option) => (
              <Chip
                key={option}
                label={formatShortMonthName(option)}
                isSelected={option === month}
                onPress={() => onChange(option)}
              />
            ))}
          </Columns>
        ))}
      </Stack>
    </Stack>
  );
}
