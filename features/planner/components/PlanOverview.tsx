import Fish from 'lucide-react-native/icons/fish';
import { useState } from 'react';
import { Button, Card } from '~/components/ui';
import type { Mark } from '~/features/mark';
import type { EpochDay } from '~/lib/time';
import { useMarkPlan } from '../hooks/useMarkPlan';
import type { Criterion } from '../model/plannerPrefs';
import { isMatch } from '../util/planDay';
import { getRemainingTrip } from '../util/planSpan';
import { toTimelineSession, type TimelineSession } from '../util/toTimelineSession';
import { ClosestMatches } from './ClosestMatches';
import { CriterionSheet } from './CriterionSheet';
import { MissingDataState } from './MissingDataState';
import { MoonSwitch } from './MoonSwitch';
import { PaneLayout } from './PaneLayout';
import { PartialDataBanner } from './PartialDataBanner';
import { PlanCalendarCard } from './PlanCalendarCard';
import { RelaxationCard } from './RelaxationCard';
import { SiteNote } from './SiteNote';
import { WishCard } from './WishCard';

export interface PlanOverviewProps {
  mark: Mark;
  onOpenSession: (session: TimelineSession) => void;
  onCompareMarks: (day: EpochDay) => void;
  onOpenSpecies: (day: EpochDay) => void;
}

export function PlanOverview({
  mark,
  onOpenSession,
  onCompareMarks,
  onOpenSpecies,
}: PlanOverviewProps) {
  const plan = useMarkPlan(mark);
  const [editedCriterion, setEditedCriterion] = useState<Criterion | null>(null);
  const { days, forecast, span } = plan;
  const trip = getRemainingTrip(plan.prefs.trip, plan.today);
  const zone = forecast.conditions?.zone;
  const hasResults =
    zone !== undefined && (plan.dataStatus === 'complete' || plan.knownDayCount > 0);

  function openDay(day: EpochDay) {
    const plannerDay = days.find(candidate => candidate.day === day);
    if (zone) onOpenSession(toTimelineSession(day, zone, plannerDay));
  }

  function compareOnNextMatch() {
    onCompareMarks((days.find(isMatch) ?? days[0])?.day ?? span.firstDay);
  }

  const calendar = hasResults ? (
    <>
      <PartialDataBanner plan={plan} />
      {plan.dataStatus !== 'loading' && plan.relaxations.length > 0 && (
        <RelaxationCard plan={plan} onEditCriterion={setEditedCriterion} />
      )}
      <PlanCalendarCard plan={plan} onOpenDay={openDay} />
      <SiteNote site={mark} tides={forecast.replies.tides} zone={zone} days={days} />
      {trip && (
        <Button
          variant='tonal'
          icon={Fish}
          label='Fish in season on this trip'
          onPress={() => onOpenSpecies(trip.firstDay)}
        />
      )}
    </>
  ) : (
    <MissingDataState plan={plan} />
  );

  const matches = hasResults && (
    <>
      <ClosestMatches
        plan={plan}
        zone={zone}
        onOpenDay={openDay}
        onCompareMarks={compareOnNextMatch}
      />
      <Card className='py-2'>
        <MoonSwitch />
      </Card>
    </>
  );

  return (
    <>
      <PaneLayout
        primary={
          <>
            <WishCard today={plan.today} onEditCriterion={setEditedCriterion} />
            {calendar}
          </>
        }
        secondary={matches}
      />
      {editedCriterion && (
        <CriterionSheet
          criterion={editedCriterion}
          plan={plan}
          onClose={() => setEditedCriterion(null)}
        />
      )}
    </>
  );
}
