import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfToday } from 'date-fns/startOfToday';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../../components/ui/FilterChips/FilterChips';
import { SegmentedControl } from '../../../components/ui/SegmentedControl/SegmentedControl';
import { useFormatters } from '../../../hooks/useFormatters';
import { useDevice } from '../../../providers/DeviceProvider';

const MODES = ['all', 'online', 'onsite'];
const PERIODS = ['any', 'custom', 'week', 'month'];

export function EventFilters({ filters, onChange }) {
  const { t, i18n } = useTranslation();
  const { formatDate } = useFormatters();
  const { CalendarView } = useDevice().datePicker;
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  function getPeriodLabel(period) {
    return period === 'custom' && filters.fromDate
      ? t('events.fromDate', { date: formatDate(filters.fromDate) })
      : t(`events.periods.${period}`);
  }

  function selectPeriod(period) {
    setIsCalendarOpen(period === 'custom' && !isCalendarOpen);
    if (period !== 'custom') {
      onChange({ ...filters, period, fromDate: null });
    }
  }

  function selectDate(date) {
    setIsCalendarOpen(false);
    onChange({
      ...filters,
      period: 'custom',
      fromDate: formatISO(date, { representation: 'date' }),
    });
  }

  return (
    <>
      <SegmentedControl
        options={MODES.map((value) => ({ value, label: t(`events.modes.${value}`) }))}
        value={filters.mode}
        onChange={(mode) => onChange({ ...filters, mode })}
      />
      <FilterChips
        options={PERIODS.map((value) => ({ value, label: getPeriodLabel(value) }))}
        value={filters.period}
        onChange={selectPeriod}
      />
      {isCalendarOpen && (
        <CalendarView
          value={filters.fromDate ? parseISO(filters.fromDate) : startOfToday()}
          minimumDate={startOfToday()}
          language={i18n.language}
          onSelect={selectDate}
          onDismiss={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}
