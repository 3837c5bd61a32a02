import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/ui';
import { PRIVACY_POLICY, TERMS_OF_USE, type LegalDocument } from '../model/legalDocuments';
import { LegalSheet } from './LegalSheet';

export function LegalLinks() {
  const [openDocument, setOpenDocument] = useState<LegalDocument | null>(null);
  return (
    <View className='flex-row flex-wrap justify-center'>
      {[PRIVACY_POLICY, TERMS_OF_USE].map(document => (
        <Button
          key={document.title}
          variant='plain'
          size='compact'
          label={document.title}
          onPress={() => setOpenDocument(document)}
        />
      ))}
      {openDocument && <LegalSheet document={openDocument} onClose={() => setOpenDocument(null)} />}
    </View>
  );
}
