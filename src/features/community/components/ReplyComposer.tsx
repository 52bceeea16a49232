import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ActivityIndicator, TextInput, View } from 'react-native';

import type { Thread } from 'src/api/generated';
import { useControlStyles } from 'src/components/Field';
import { Icon } from 'src/components/Icon';
import { Row } from 'src/components/Stack';
import { Touchable } from 'src/components/Touchable';
import { createStylesHook, useTheme } from 'src/theme/theme';

import { countCharacters, MAX_BODY_LENGTH } from '../messageSchema';
import { useMessageForm } from '../useMessageForm';
import {
  BodyCounter,
  DISPLAY_NAME_FIELD_PROPS,
  DraftField,
  SendErrorBanner,
} from './MessageFields';

const COUNTER_THRESHOLD = 1500;

interface ReplyComposerProps {
  postId: string;
  onSent: (thread: Thread) => void;
}

export function ReplyComposer({ postId, onSent }: ReplyComposerProps): ReactNode {
  const styles = useStyles();
  const controlStyles = useControlStyles();
  const { colors, scheme } = useTheme();
  const { form, requiresDisplayName, submitDraft } = useMessageForm({ postId, onSent });
  const { control } = form;
  const { field, formState } = useController({ control, name: 'body' });
  const { isSubmitting } = formState;
  const characterCount = countCharacters(field.value);

  return (
    <>
      <SendErrorBanner control={control} />
      {requiresDisplayName && characterCount > 0 && (
        <DraftField
          control={control}
          name="displayName"
          {...DISPLAY_NAME_FIELD_PROPS}
          placeholder="Shown on what you write"
          hint={undefined}
        />
      )}
      <Row gap="sm" align="flex-end">
        <View style={[controlStyles.box, styles.box]}>
          <TextInput
            aria-label="Reply"
            placeholder="Write a reply"
            placeholderTextColor={colors.textMuted}
            keyboardAppearance={scheme}
            multiline
            readOnly={isSubmitting}
            value={field.value}
            onChangeText={field.onChange}
            style={[controlStyles.input, styles.input]}
          />
        </View>
        <Touchable
          aria-label="Send reply"
          aria-busy={isSubmitting}
          disabled={isSubmitting || characterCount === 0 || characterCount > MAX_BODY_LENGTH}
          onPress={submitDraft}
          style={styles.sendButton}
        >
          {isSubmitting ? (
            <ActivityIndicator color={colors.onAccentFill} />
          ) : (
            <Icon icon={SendHorizontal} color="onAccentFill" />
          )}
        </Touchable>
      </Row>
      <BodyCounter control={control} minVisibleCount={COUNTER_THRESHOLD} />
    </>
  );
}

const useStyles = createStylesHook(({ colors, radius }) => ({
  box: { flex: 1, backgroundColor: colors.background },
  input: { maxHeight: 132 },
  sendButton: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.accentFill,
  },
}));
