import { View } from 'react-native';
import { Heading, Sheet, Text } from '~/components/ui';
import type { LegalDocument } from '../model/legalDocuments';

export interface LegalSheetProps {
  document: LegalDocument;
  onClose: () => void;
}

export function LegalSheet({ document, onClose }: LegalSheetProps) {
  return (
    <Sheet title={document.title} onClose={onClose}>
      {/* Focusable, so that a keyboard can scroll text that holds no control. */}
      <View tabIndex={0} className='gap-4'>
        {document.sections.map(({ heading, body }) => (
          <View key={heading} className='gap-1'>
            <Heading level={3}>{heading}</Heading>
            <Text>{body}</Text>
          </View>
        ))}
      </View>
    </Sheet>
  );
}
