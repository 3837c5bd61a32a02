import Share2 from 'lucide-react-native/icons/share-2';
import { ListRow, showToast } from '~/components/ui';
import { useServices } from '~/hooks/useServices';
import { readBuildConfig } from '~/services/buildConfig';

const INVITATION =
  'I plan my sea fishing with the Youngflood app: tide, wind, swell and light for any mark, on one timeline.';

export function ShareAppRow() {
  const { device } = useServices();

  function shareApp() {
    const { shareUrl } = readBuildConfig();
    device
      .shareText(shareUrl ? `${INVITATION} ${shareUrl}` : INVITATION)
      .catch(() => showToast({ message: 'Couldn’t open sharing. Try again.' }));
  }

  return <ListRow icon={Share2} title='Share the app' onPress={shareApp} />;
}
