import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { Screen } from '~/components/ui';
import { BackButton } from '../navigation/HeaderButtons';
import type { SpeciesRoutes } from '../navigation/routes';
import { SpeciesPane } from './SpeciesPane';

export function SpeciesDetailScreen({
  route,
}: NativeStackScreenProps<SpeciesRoutes, 'SpeciesDetail'>) {
  return (
    <Screen>
      <SpeciesPane speciesId={route.params.speciesId} leading={<BackButton />} />
    </Screen>
  );
}
