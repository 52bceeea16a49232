import { type ReactNode, useState } from 'react';

import { type ReportReason, useReportContentMutation } from 'src/api/generated';
import { Button } from 'src/components/Button';
import { CardList } from 'src/components/Card';
import { Screen } from 'src/components/Screen';
import { ScrollContent } from 'src/components/ScrollContent';
import { Section } from 'src/components/SectionHeader';
import { Text } from 'src/components/Text';
import { showErrorToast, showToast } from 'src/components/Toast';
import { BlockAuthorRow } from 'src/features/moderation/components/BlockAuthorRow';
import { ReasonPicker } from 'src/features/moderation/components/ReasonPicker';
import type { RootScreenProps } from 'src/navigation/routes';

export function ReportContentScreen({
  route,
  navigation,
}: RootScreenProps<'ReportContent'>): ReactNode {
  const content = route.params;
  const [reason, setReason] = useState<ReportReason>();
  const [reportContent, { isLoading }] = useReportContentMutation();

  async function sendReport(selectedReason: ReportReason): Promise<void> {
    const { error } = await reportContent({ reportInput: { ...content, reason: selectedReason } });
    if (error) return showErrorToast(error);
    showToast({ message: 'Reported. An editor will take a look.' });
    if (navigation.isFocused()) navigation.goBack();
  }

  function leaveBlockedContent(): void {
    if (!navigation.isFocused()) return;
    // The thread of a blocked author is no longer available, so skip it too.
    if (content.contentType === 'post') navigation.popToTop();
    else navigation.goBack();
  }

  return (
    <Screen
      title={`Report ${content.contentType}`}
      isForm
      footer={
        <Button
          label="Send report"
          isDisabled={!reason}
          isLoading={isLoading}
          onPress={() => reason && sendReport(reason)}
        />
      }
    >
      <ScrollContent>
        <Text color="textMuted">
          The author won’t know who reported it. Three reports hide it until an editor has checked.
        </Text>
        <Section title="What is wrong with it?">
          <ReasonPicker value={reason} onChange={setReason} />
        </Section>
        <CardList>
          <BlockAuthorRow content={content} onBlocked={leaveBlockedContent} />
        </CardList>
      </ScrollContent>
    </Screen>
  );
}
