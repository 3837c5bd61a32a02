import { Card } from '~/components/ui';
import type { EpochDay } from '~/lib/time';
import type { MarkPlan } from '../hooks/useMarkPlan';
import { containsDay } from '../util/calendar';
import { DayCell } from './DayCell';
import { FillLegend } from './FillLegend';
import { MonthCalendar } from './MonthCalendar';

export interface PlanCalendarCardProps {
  plan: MarkPlan;
  onOpenDay: (day: EpochDay) => void;
}

export function PlanCalendarCard({ plan, onOpenDay }: PlanCalendarCardProps) {
  const { days, forecast, mark, prefs, span, today } = plan;

  function findMoon(day: EpochDay) {
    const sky = forecast.conditions?.skyDays.find(candidate => candidate.day === day);
    return sky && { phase: sky.moonPhase, latitude: mark.lat };
  }

  function renderDay(day: EpochDay) {
    const isInSpan = containsDay(span, day);
    return (
      <DayCell
        day={day}
        plannerDay={days.find(candidate => candidate.day === day)}
        moon={prefs.showMoon && isInSpan ? findMoon(day) : undefined}
        isHighlighted={day === today}
        isDisabled={!isInSpan}
        onPress={() => onOpenDay(day)}
      />
    );
  }

  return (
    // On the narrowest phones the card takes the screen's margins, to keep each day 44 pt wide.
    <Card className='gap-2 px-1 pb-3 pt-1 max-[359px]:-mx-[11px] max-[359px]:px-0'>
      <MonthCalendar
        key={span.firstDay}
        span={span}
        initialDay={span.firstDay}
        renderDay={renderDay}
      />
      <FillLegend showsUnknown={plan.knownDayCount < days.length} />
    </Card>
  );
}
