import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Banner } from '~/components/ui';
import { HAZARDS, type Hazard } from '../../model/species';

const HAZARD_NOTES: Record<Hazard, string> = {
  venom: 'Venomous. Unhook it with pliers, and get medical help if you are stung or bitten.',
  toxic: 'Its flesh, roe or organs can be poisonous, even when cooked.',
  ciguatera: 'Can carry ciguatera, which cooking does not destroy. Ask locally before eating it.',
  teeth: 'It can bite hard. Keep fingers clear of its mouth.',
  spines: 'Mind its sharp spines or gill covers.',
};

/** The gravest hazard comes first. */
export function HazardNotes({ hazards }: { hazards: readonly Hazard[] }) {
  const notes = HAZARDS.filter(hazard => hazards.includes(hazard)).map(
    hazard => HAZARD_NOTES[hazard],
  );
  return (
    <Banner
      icon={TriangleAlert}
      tone='warning'
      message={notes.join(' ')}
      className='gap-3 rounded-2xl px-4 py-1'
    />
  );
}
