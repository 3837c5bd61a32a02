import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Banner } from '~/components/ui';
import { formatCount } from '~/lib/text';
import type { MarkPlan } from '../hooks/useMarkPlan';
import { describeMissingData } from '../util/describeMissingData';

export function PartialDataBanner({ plan }: { plan: MarkPlan }) {
  const { dataStatus, days, knownDayCount, forecast } = plan;
  if (dataStatus === 'complete') return null;
  if (dataStatus === 'loading') {
    return <Banner icon={CloudDownload} message='Fetching the rest of the tides and light…' />;
  }
  return (
    <Banner
      icon={CloudOff}
      tone='warning'
      message={`This plan leaves out ${formatCount(days.length - knownDayCount, 'day')} with no saved ${describeMissingData(plan, plan.prefs)}.`}
      action={{ label: 'Retry', onPress: () => void forecast.retry() }}
    />
  );
}
