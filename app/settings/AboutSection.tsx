import Database from 'lucide-react-native/icons/database';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { DisclosureRow } from '~/components/ui';
import {
  LegalSheet,
  PRIVACY_POLICY,
  SettingsSection,
  ShareAppRow,
  TERMS_OF_USE,
} from '~/features/settings';
import { CreditsSheet } from './CreditsSheet';

export function AboutSection({ onOpenCoverage }: { onOpenCoverage: () => void }) {
  const [openSheet, setOpenSheet] = useState<'credits' | 'privacy' | 'terms' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <SettingsSection title='About' isList>
      <DisclosureRow
        icon={Globe}
        title='Coverage list'
        description='Where the fish guide works'
        onPress={onOpenCoverage}
      />
      <DisclosureRow icon={Database} title='Data credits' onPress={() => setOpenSheet('credits')} />
      <DisclosureRow icon={EyeOff} title='Privacy' onPress={() => setOpenSheet('privacy')} />
      <DisclosureRow icon={FileText} title='Terms of use' onPress={() => setOpenSheet('terms')} />
      <ShareAppRow />
      {openSheet === 'credits' && <CreditsSheet onClose={closeSheet} />}
      {openSheet === 'privacy' && <LegalSheet document={PRIVACY_POLICY} onClose={closeSheet} />}
      {openSheet === 'terms' && <LegalSheet document={TERMS_OF_USE} onClose={closeSheet} />}
    </SettingsSection>
  );
}
