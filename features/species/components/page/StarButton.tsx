import Star from 'lucide-react-native/icons/star';
import { IconButton, showSaveError } from '~/components/ui';
import { TierLimitError } from '~/features/plus';
import { useServices } from '~/hooks/useServices';
import { addStar, removeStar } from '../../api/stars';
import { useStarredIds } from '../../hooks/useStarredIds';
import type { Species } from '../../model/species';
import type { OpenUpgrade } from '../../model/upgrade';

interface StarButtonProps {
  species: Species;
  onUpgrade: OpenUpgrade;
}

export function StarButton({ species, onUpgrade }: StarButtonProps) {
  const { clock } = useServices();
  const isStarred = useStarredIds().has(species.id);

  function starSpecies() {
    addStar(species.id, clock.getNow()).catch((error: unknown) => {
      if (error instanceof TierLimitError) onUpgrade(error.reason, starSpecies);
      else showSaveError();
    });
  }

  function unstarSpecies() {
    removeStar(species.id).catch(showSaveError);
  }

  return (
    <IconButton
      icon={Star}
      color='primary'
      isFilled={isStarred}
      label={`${isStarred ? 'Unstar' : 'Star'} ${species.commonName}`}
      onPress={isStarred ? unstarSpecies : starSpecies}
    />
  );
}
