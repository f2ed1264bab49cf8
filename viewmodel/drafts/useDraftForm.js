import { zodResolver } from '@hookform/resolvers/zod';
import { useLayoutEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

/** react-hook-form on a draft of flat fields, which gets every keystroke. */
export const useDraftForm = (draft, schema) => {
  const [defaultValues] = useState(draft.current);
  const form = useForm({ defaultValues, resolver: zodResolver(schema) });
  const { reset, subscribe } = form;
  const shown = useRef(draft);
  useLayoutEffect(() => {
    if (shown.current !== draft) reset(draft.current());
    shown.current = draft;
    let { original } = draft;
    const stopEditing = subscribe({
      formState: { values: true },
      callback: ({ values }) => original === draft.original && draft.edit(() => ({ ...values }), 'fields'),
    });
    // Taking over a renewed original is no edit.
    const stopRenewing = draft.store.subscribe(() => {
      if (original === draft.original) return;
      reset(draft.original);
      original = draft.original;
    });
    return () => {
      stopEditing();
      stopRenewing();
    };
  }, [draft, reset, subscribe]);
  return form;
};
