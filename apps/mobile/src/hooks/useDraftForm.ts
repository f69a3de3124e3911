import { useSchemaForm, type Form, type FormSettings } from '@lcs/client/form';
import { useEffect, useRef, useState } from 'react';
import type { z } from 'zod';
import { savedStore } from '../storage/savedStore';

export const useDrafts = savedStore<Record<string, object | undefined>>('user', 'drafts', {});

/**
 * A form that comes back as it was left, after going back or a restart, until it is sent.
 * `unsaved` names the fields to leave out, such as secrets and identity photos. An `onSubmit` that
 * resolves to false has sent nothing, as when the PIN sheet is closed.
 */
export function useDraftForm<Values extends object, Schema extends z.ZodType>(
  name: string,
  {
    unsaved = [],
    initial,
    schema,
    onSubmit,
  }: FormSettings<Values, Schema> & { unsaved?: (keyof Values)[] },
): Form<Values> {
  const isSent = useRef(false);
  const [start] = useState(initial);
  const [restored] = useState(() => ({ ...start, ...useDrafts.getState()[name] }));
  const form = useSchemaForm({
    schema,
    initial: restored,
    async onSubmit(body) {
      if ((await onSubmit(body)) === false) return;
      isSent.current = true;
      useDrafts.setState({ [name]: undefined });
    },
  });

  // Only what was changed, so that a later default, such as another city, still applies.
  const changed = Object.entries(form.values).filter(
    ([field, value]) =>
      !unsaved.includes(field as keyof Values) &&
      JSON.stringify(value) !== JSON.stringify(start[field as keyof Values]),
  );
  const draft = JSON.stringify(Object.fromEntries(changed));
  useEffect(() => {
    if (isSent.current) return;
    useDrafts.setState({ [name]: draft === '{}' ? undefined : (JSON.parse(draft) as object) });
  }, [name, draft]);
  return form;
}
