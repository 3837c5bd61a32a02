import Info from 'lucide-react-native/icons/info';
import { Banner } from '~/components/ui';

export interface ForecastNoticeProps {
  notice: string | null;
  className?: string;
}

export function ForecastNotice({ notice, className }: ForecastNoticeProps) {
  return notice !== null && <Banner icon={Info} message={notice} className={className} />;
}
