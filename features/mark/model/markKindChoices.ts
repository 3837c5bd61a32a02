import Footprints from 'lucide-react-native/icons/footprints';
import Kayak from 'lucide-react-native/icons/kayak';
import Ship from 'lucide-react-native/icons/ship';
import { MARK_KINDS } from './mark';

export const MARK_KIND_DISPLAY = {
  shore: { label: 'Shore', icon: Footprints },
  kayak: { label: 'Kayak', icon: Kayak },
  boat: { label: 'Boat', icon: Ship },
};

export const MARK_KIND_CHOICES = MARK_KINDS.map(value => ({ value, ...MARK_KIND_DISPLAY[value] }));
