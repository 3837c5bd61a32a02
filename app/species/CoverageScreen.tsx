import { Screen, ScreenHeader } from '~/components/ui';
import { CoverageList, type Area } from '~/features/coverage';
import { browseArea, countAreaSpecies, listSpecies } from '~/features/species';
import { BackButton } from '../navigation/HeaderButtons';
import { useRootNavigation } from '../navigation/useRootNavigation';

function describeArea(area: Area): string {
  return `${countAreaSpecies(area)} species`;
}

export function CoverageScreen() {
  const navigation = useRootNavigation();

  function openArea(area: Area) {
    browseArea(area.code);
    navigation.navigate('Sections', {
      screen: 'Species',
      params: { screen: 'SpeciesList', pop: true },
    });
  }

  return (
    <Screen header={<ScreenHeader title='Coverage' leading={<BackButton />} />}>
      <CoverageList
        speciesCount={listSpecies().length}
        describeArea={describeArea}
        onOpenArea={openArea}
      />
    </Screen>
  );
}
