import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Banner } from '~/components/ui';
import { useIsOnline } from '~/hooks/useIsOnline';
import { useNow } from '~/hooks/useNow';
import type { SiteReplies } from '../hooks/useSiteReplies';
import { describeOutage } from '../util/describeOutage';

export interface OutageBannerProps {
  forecast: SiteReplies;
  className?: string;
}

/** Says what is missing or old, with Retry. It renders nothing while all is well. */
export function OutageBanner({ forecast, className }: OutageBannerProps) {
  const retry = useMutation({ mutationFn: forecast.retry });
  const messages = describeOutage({ ...forecast, isOnline: useIsOnline(), now: useNow() });
  if (messages.length === 0) return null;
  return (
    <Banner
      icon={CloudOff}
      tone='warning'
      message={messages.join('\n')}
      action={{ label: retry.isPending ? 'Trying…' : 'Retry', onPress: () => retry.mutate() }}
      className={className}
    />
  );
}
