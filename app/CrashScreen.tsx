import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { Button, EmptyState, Screen, ScreenHeader, ScreenScroll } from '~/components/ui';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen header={<ScreenHeader title='Youngflood' />}>
      <ScreenScroll>
        <EmptyState
          icon={TriangleAlert}
          title='Something went wrong'
          message='Your marks and settings are still saved on this phone.'
        >
          <Button label='Start again' onPress={() => resetErrorBoundary()} />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}
