import { StackActions } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from 'src/components/Button';
import { Field } from 'src/components/Field';
import { IconButton } from 'src/components/IconButton';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { SegmentedControl } from 'src/components/SegmentedControl';
import { Column, Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { useConfirmedAction } from 'src/components/useConfirmedAction';
import { AUDIENCE_LABELS, listAudiences } from 'src/features/community/audience';
import {
  BodyCounter,
  DISPLAY_NAME_FIELD_PROPS,
  DraftField,
  SendErrorBanner,
} from 'src/features/community/components/MessageFields';
import { useMessageForm } from 'src/features/community/useMessageForm';
import { selectProfile } from 'src/features/profile/profileState';
import { useAppSelector } from 'src/hooks/redux';
import type { RootScreenProps } from 'src/navigation/routes';

export function NewPostScreen({ route, navigation }: RootScreenProps<'NewPost'>): ReactNode {
  const audiences = listAudiences(useAppSelector(selectProfile)?.workerClass);
  const { form, requiresDisplayName, submitDraft, clearDraft } = useMessageForm({
    defaultAudience: route.params?.audience,
    onSent({ post }) {
      if (!navigation.isFocused()) return;
      navigation.dispatch(StackActions.replace('Thread', { postId: post.id }));
    },
  });
  const { control, formState } = form;
  const [audience, title, body] = useWatch({ control, name: ['audience', 'title', 'body'] });
  const hasText = Boolean(title || body);
  const discard = useConfirmedAction({
    title: 'Discard this draft?',
    message: 'What you wrote has not been posted.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
    successMessage: 'Draft discarded',
    async run() {
      clearDraft();
      navigation.goBack();
    },
  });

  return (
    <Screen
      title="New post"
      isForm
      actions={
        hasText && <IconButton icon={Trash} label="Discard draft" onPress={discard.startAction} />
      }
      footer={
        <>
          <SendErrorBanner control={control} />
          <Row gap="md">
            <Column fill>
              <BodyCounter control={control} />
              {hasText && (
                <Text variant="caption" color="textMuted">
                  Draft saved
                </Text>
              )}
            </Column>
            <Button
              label="Post"
              isLoading={formState.isSubmitting}
              onPress={submitDraft}
              style={styles.postButton}
            />
          </Row>
        </>
      }
    >
      <ScrollContent>
        {requiresDisplayName && (
          <DraftField control={control} name="displayName" {...DISPLAY_NAME_FIELD_PROPS} />
        )}
        <Field label="Who can read it">
          <SegmentedControl
            label="Who can read it"
            segments={audiences.map((value) => ({ value, label: AUDIENCE_LABELS[value] }))}
            value={audience}
            onChange={(value) => form.setValue('audience', value)}
          />
        </Field>
        <DraftField
          control={control}
          name="title"
          label="Title"
          placeholder="What is it about?"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('body')}
        />
        <DraftField
          control={control}
          name="body"
          label="Message"
          hint="No threats, harassment, spam or anyone’s private details. Editors remove them."
          multiline
          style={styles.body}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 180 }, postButton: { flex: 1 } });
