import { ArrowRight } from 'lucide-react';
import { type ReactNode, useCallback, useState } from 'react';
import { flushSync } from 'react-dom';
import { useNavigate } from 'react-router';

import { type TapeSummary, useListTapesQuery, useUploadTapeMutation } from 'src/api/generated';
import { formatPlaybackTime } from 'src/features/tapes/tapeText';
import { formatCount, joinDetails } from 'src/utils/text';
import { Button } from 'web/components/Button';
import { LeavePrompt } from 'web/components/ConfirmDialog';
import { FilePicker } from 'web/components/FilePicker';
import { Field } from 'web/components/forms/Field';
import { Page, Section } from 'web/components/Page';
import { QueryBoundary } from 'web/components/QueryBoundary';
import { useToast } from 'web/components/Toast';
import { useAccount } from 'web/features/auth/account';
import { formatIdentity, suggestIdentity } from 'web/features/dispatch/boardIdentity';
import { IdentityFields } from 'web/features/dispatch/IdentityFields';
import { Transcript } from 'web/features/tapes/Transcript';
import { TemplateButton } from 'web/features/uploads/TemplateButton';
import { UploadReview } from 'web/features/uploads/UploadReview';

interface TapeDraft {
  audio?: File;
  /** A chosen file, or typed text. */
  transcript: File | string;
}

const EMPTY_DRAFT: TapeDraft = { transcript: '' };

export function UploadTapePage(): ReactNode {
  const pageQuery = useListTapesQuery({});

  return (
    <Page title="Upload a tape" parent={{ label: 'Tapes', path: '/desk/tapes' }}>
      <QueryBoundary query={pageQuery}>{({ items }) => <TapeForm tapes={items} />}</QueryBoundary>
    </Page>
  );
}

function TapeForm({ tapes }: { tapes: TapeSummary[] }): ReactNode {
  const navigate = useNavigate();
  const showToast = useToast();
  const { dispatchSchedule } = useAccount().referenceData;
  const [uploadTape] = useUploadTapeMutation();
  const [identity, setIdentity] = useState(() =>
    suggestIdentity(dispatchSchedule, tapes, Date.now()),
  );
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [isReviewing, setIsReviewing] = useState(false);
  const { audio, transcript } = draft;
  const hasContent = !!audio || transcript !== '';

  const sendUpload = useCallback(
    (dryRun: boolean) => {
      const formData = new FormData();
      if (audio) formData.set('audio', audio);
      formData.set('transcript', new Blob([transcript]));
      // The generated type describes the parts; the request needs them as FormData.
      return uploadTape({ ...identity, dryRun, body: formData as object }).unwrap();
    },
    [uploadTape, identity, audio, transcript],
  );

  function updateDraft(changes: Partial<TapeDraft>): void {
    setDraft({ ...draft, ...changes });
    setIsReviewing(false);
  }

  function finishUpload(): void {
    // Removes the leave prompt before navigating.
    flushSync(() => updateDraft({ audio: undefined, transcript: '' }));
    showToast(`Published: ${formatIdentity(identity, 'tape')}.`);
    void navigate('/desk/tapes');
  }

  return (
    <>
      <IdentityFields identity={identity} onChange={setIdentity} />
      <div className="halves">
        <FilePicker
          label="Choose or drop the recording"
          hint="MP3, M4A or WAV, up to 50 MB. Leave it out to correct only the transcript."
          accept=".mp3,.m4a,.wav"
          file={audio}
          onChange={(file) => updateDraft({ audio: file })}
        />
        <FilePicker
          label="Choose or drop the transcript"
          hint="WebVTT keeps exact times. Plain text is spread over the recording."
          accept=".vtt,.txt"
          file={typeof transcript === 'string' ? undefined : transcript}
          onChange={(file) => updateDraft({ transcript: file })}
        />
      </div>
      {typeof transcript === 'string' && (
        <Field label="Or paste the transcript">
          {(controlProps) => (
            <textarea
              {...controlProps}
              rows={5}
              value={transcript}
              onChange={(event) => updateDraft({ transcript: event.target.value })}
            />
          )}
        </Field>
      )}
      {isReviewing ? (
        <UploadReview
          sendUpload={sendUpload}
          describeResult={({ durationMs, replacesTape }) =>
            joinDetails(
              formatIdentity(identity, 'tape'),
              formatPlaybackTime(durationMs),
              replacesTape && 'replaces the published one',
            )
          }
          renderPreview={({ cues }) => (
            <Section title="Transcript" detail={formatCount(cues.length, 'line')}>
              <div className="card">
                <Transcript cues={cues} />
              </div>
            </Section>
          )}
          onCancel={() => setIsReviewing(false)}
          onPublished={finishUpload}
        />
      ) : (
        <div className="row">
          <Button
            variant="primary"
            icon={ArrowRight}
            disabled={!hasContent}
            onClick={() => setIsReviewing(true)}
          >
            Preview
          </Button>
          <TemplateButton name="transcript" />
        </div>
      )}
      {hasContent && <LeavePrompt />}
    </>
  );
}
