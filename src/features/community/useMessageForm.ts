import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import uuid from 'react-native-uuid';

import { api, type Audience, type Thread } from 'src/api/generated';
import { selectProfile } from 'src/features/profile/profileState';
import {
  type CacheableEndpoint,
  cacheResponse,
  selectCachedResponse,
} from 'src/features/responseCache/responseCache';
import { useAppDispatch, useAppSelector } from 'src/hooks/redux';
import { getErrorMessage, getFieldError, isApiError } from 'src/services/apiError';
import { playSuccessHaptic } from 'src/services/haptics';
import type { AppThunk } from 'src/store/types';

import { createMessageSchema, type MessageDraft } from './messageSchema';

// Drafts are stored beside the cached responses, so they share their account and lifetime.
const draftEntry = { name: 'messageDraft' } as CacheableEndpoint<string | undefined, MessageDraft>;

interface MessageFormOptions {
  /** The thread to reply to. Without it, the form creates a post. */
  postId?: string;
  defaultAudience?: Audience;
  onSent: (thread: Thread) => void;
}

interface MessageForm {
  form: UseFormReturn<MessageDraft>;
  requiresDisplayName: boolean;
  /** A failure leaves the draft as it is and sets the `root` error or the name field's. */
  submitDraft: () => Promise<void>;
  clearDraft: () => void;
}

function createEmptyDraft(audience: Audience): MessageDraft {
  return { id: uuid.v4(), audience, title: '', body: '', displayName: '' };
}

function sendDraft(draft: MessageDraft, postId: string | undefined): AppThunk<Promise<Thread>> {
  return async (dispatch) => {
    const replyInput = { id: draft.id, body: draft.body, displayName: draft.displayName || null };
    const postInput = { ...replyInput, audience: draft.audience, title: draft.title };
    const thread = await (postId
      ? dispatch(api.endpoints.createReply.initiate({ postId, replyInput })).unwrap()
      : dispatch(api.endpoints.createPost.initiate({ postInput })).unwrap());

    // Shown at once, even if the signal fails before the refetch.
    const arg = { postId: thread.post.id };
    dispatch(cacheResponse(api.endpoints.getThread, arg, thread));
    dispatch(api.util.updateQueryData('getThread', arg, () => thread));
    if (draft.displayName) dispatch(api.util.invalidateTags(['Profile']));
    return thread;
  };
}

/** The form of a post or reply. Its draft is stored on every edit and outlives the app. */
export function useMessageForm({
  postId,
  defaultAudience = 'All',
  onSent,
}: MessageFormOptions): MessageForm {
  const dispatch = useAppDispatch();
  const requiresDisplayName = !useAppSelector(selectProfile)?.displayName;
  const storedDraft = useAppSelector(
    (state) => selectCachedResponse(state, draftEntry, postId)?.data,
  );
  const form = useForm({
    resolver: zodResolver(createMessageSchema({ requiresTitle: !postId, requiresDisplayName })),
    defaultValues:
      storedDraft?.title || storedDraft?.body ? storedDraft : createEmptyDraft(defaultAudience),
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => dispatch(cacheResponse(draftEntry, postId, { ...values })),
      }),
    [dispatch, form, postId],
  );

  function clearDraft(): void {
    const emptyDraft = createEmptyDraft(defaultAudience);
    form.reset(emptyDraft);
    // The subscription has ended if the worker left the screen during the request.
    dispatch(cacheResponse(draftEntry, postId, emptyDraft));
  }

  const submitDraft = form.handleSubmit(async (draft) => {
    try {
      const thread = await dispatch(sendDraft(draft, postId));
      playSuccessHaptic();
      clearDraft();
      onSent(thread);
    } catch (error) {
      if (isApiError(error) && error.code === 'already_posted') form.setValue('id', uuid.v4());
      const isNameError = requiresDisplayName && getFieldError(error, 'displayName');
      form.setError(isNameError ? 'displayName' : 'root', { message: getErrorMessage(error) });
    }
  });

  return { form, requiresDisplayName, submitDraft: () => submitDraft(), clearDraft };
}
