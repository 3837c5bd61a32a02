import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { Button, Screen, ScreenHeader, showSaveError } from '~/components/ui';
import { MarkEditor, useMarkDraftForm, type MarkDraft, type UnsavedMark } from '~/features/mark';
import { TierLimitError } from '~/features/plus';
import { BackButton } from '../navigation/HeaderButtons';
import { useOpenUpgrade } from '../upgrade/useOpenUpgrade';
import { DiscardGuard } from './DiscardGuard';
import { useMarksNavigation } from './useMarksNavigation';

export interface MarkEditorScreenProps {
  title: string;
  initialDraft: MarkDraft;
  onSave: (mark: UnsavedMark) => Promise<void>;
}

export function MarkEditorScreen({ title, initialDraft, onSave }: MarkEditorScreenProps) {
  const navigation = useMarksNavigation();
  const openUpgrade = useOpenUpgrade();
  const form = useMarkDraftForm(initialDraft);
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [isSaved, setIsSaved] = useState(false);

  // In an effect, so that DiscardGuard has been released first.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  async function saveMark(mark: UnsavedMark) {
    try {
      await onSave(mark);
      setIsSaved(true);
    } catch (error) {
      if (error instanceof TierLimitError) openUpgrade(error.reason, submitForm);
      else showSaveError();
    }
  }

  function submitForm() {
    void form.handleSubmit(saveMark)();
  }

  return (
    <Screen
      header={<ScreenHeader title={title} leading={<BackButton />} />}
      footer={<Button label='Save' isBusy={isSubmitting || isSaved} onPress={submitForm} />}
    >
      <MarkEditor form={form} />
      <DiscardGuard hasChanges={isDirty && !isSaved} />
    </Screen>
  );
}
