import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { showSaveError } from '~/components/ui';
import { useServices } from '~/hooks/useServices';
import { saveWindow } from '../api/fishingWindows';
import {
  NEW_WINDOW_DRAFT,
  windowDraftSchema,
  type FishingWindow,
  type WindowDraft,
} from '../model/fishingWindow';

/** A form over `savedWindow`, or over a new window. The draft survives a failed save. */
export function useWindowForm(savedWindow?: FishingWindow, onSaved?: () => void) {
  const { device } = useServices();
  // One id for the form's lifetime, so that a double tap on Save cannot add two windows.
  const [id] = useState(() => savedWindow?.id ?? device.createId());
  const form = useForm<WindowDraft>({
    resolver: zodResolver(windowDraftSchema),
    defaultValues: savedWindow ?? NEW_WINDOW_DRAFT,
  });
  const submitDraft = form.handleSubmit(draft =>
    saveWindow({ ...draft, id }).then(onSaved, showSaveError),
  );
  return { form, submitForm: () => void submitDraft() };
}
