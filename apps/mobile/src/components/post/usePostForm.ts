import type { Form } from '@lcs/client/form';
import { refresh } from '@lcs/client/queries';
import type { DraftId } from '@lcs/contracts/api/posts';
import { useNavigation, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import type { z } from 'zod';
import { forgetSending, mayBeLive, sendOnce } from '../../api/sendOnce';
import { useDraftForm, useDrafts } from '../../hooks/useDraftForm';

interface Settings<Values, Schema extends z.ZodType, Post> {
  /** Names the draft of a new post. */
  name: string;
  /** The post to edit, if any. */
  id: string | undefined;
  schema: Schema;
  initial: Values;
  create: (body: z.output<Schema> & DraftId) => Promise<Post>;
  edit: (input: { params: { id: string }; body: z.output<Schema> }) => Promise<Post>;
  /** The paths whose reads it outdates. */
  outdates: string[];
  /** Leaves the form for the screen of what it sent. */
  show: (post: Post) => NavigationAction;
}

export interface PostForm<Values> extends Form<Values> {
  isEdit: boolean;
  /** What the form opened with, when that was not a blank form or the stored post. */
  restored: 'draft' | 'sent' | 'edit' | undefined;
  startAgain: () => void;
}

/** The one form for publishing and editing: a saved draft that makes one post, however it is sent. */
export function usePostForm<Values extends object, Schema extends z.ZodType<object>, Post>({
  name,
  id,
  schema,
  initial,
  create,
  edit,
  outdates,
  show,
}: Settings<Values, Schema, Post>): PostForm<Values> {
  const navigation = useNavigation();
  const draft = id ? `edit/${id}` : name;
  const [restored, setRestored] = useState<PostForm<Values>['restored']>(() => {
    if (mayBeLive(draft)) return 'sent';
    return useDrafts.getState()[draft] && (id ? 'edit' : 'draft');
  });
  const form = useDraftForm(draft, {
    schema,
    initial,
    async onSubmit(body) {
      const sent = id
        ? edit({ params: { id }, body })
        : sendOnce(draft, (clientId, attempt) => create({ ...body, clientId, attempt }));
      // Even a failure may have changed the post.
      const post = await sent.finally(() => void refresh(...outdates));
      if (navigation.isFocused()) navigation.dispatch(show(post));
    },
  });
  return {
    ...form,
    isEdit: id !== undefined,
    restored,
    startAgain() {
      forgetSending(draft);
      form.reset(initial);
      setRestored(undefined);
    },
  };
}
