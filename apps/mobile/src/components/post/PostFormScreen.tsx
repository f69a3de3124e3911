import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePostingBar } from '../../api/posts/usePostingBar';
import { Banner } from '../common/Banner';
import { confirm } from '../common/confirm';
import { Loaded, usableData, type Read } from '../common/Loaded';
import { SubmitButton } from '../forms/SubmitButton';
import { Screen } from '../layout/Screen';
import { PostingBarred } from './PostingBarred';
import type { PostForm } from './usePostForm';

interface Props {
  /** Of a new post, as is `submitLabel`. */
  title: string;
  submitLabel?: string;
  form: Omit<PostForm<object>, 'field' | 'reset'>;
  children: ReactNode;
}

export function PostFormScreen({ title, submitLabel, form, children }: Props): ReactNode {
  const { t } = useTranslation();
  const bar = usePostingBar();
  const { isEdit, restored } = form;
  const heading = isEdit ? t('posts.edit') : title;
  if (bar) return <PostingBarred title={heading} reason={bar} />;

  const label = isEdit ? t('common.save') : (submitLabel ?? t('common.publish'));
  const action = t(isEdit ? 'posts.dropChanges' : 'posts.startAgain');
  async function startAgain(): Promise<void> {
    const message = t('posts.startAgainWarning');
    if (await confirm({ title: action, message, action, danger: true })) form.startAgain();
  }
  return (
    <Screen title={heading} footer={<SubmitButton form={form} isLong label={label} />}>
      <Banner
        tone={restored === 'sent' ? 'amber' : 'blue'}
        text={restored && t(`posts.restored.${restored}`)}
        action={{ label: action, onPress: startAgain }}
      />
      {children}
    </Screen>
  );
}

/** Reads a post, then gives way to the form that edits it. */
export function EditScreen<Post>({
  query,
  children,
}: {
  query: Read<Post>;
  children: (post: Post) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const post = usableData(query);
  if (post !== undefined) return children(post);
  return (
    <Screen title={t('posts.edit')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
