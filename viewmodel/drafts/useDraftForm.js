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
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => draft.edit(() => ({ ...values }), 'fields'),
    });
  }, [draft, reset, subscribe]);
  return form;
};
