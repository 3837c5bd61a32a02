import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { UnsavedMark } from '../model/mark';
import { markDraftSchema, type MarkDraft } from '../model/markDraft';

export type MarkDraftForm = UseFormReturn<MarkDraft, unknown, UnsavedMark>;

export function useMarkDraftForm(initialDraft: MarkDraft): MarkDraftForm {
  return useForm({ defaultValues: initialDraft, resolver: zodResolver(markDraftSchema) });
}
