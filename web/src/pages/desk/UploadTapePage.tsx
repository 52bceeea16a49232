import { ArrowRight } from 'lucide-react';
import { type ReactNode, useCallback, useState } from 'react';
import { flushSync } from 'react-dom';
import { useNavigate, useParams } from 'react-router';

import { useGetTapeQuery, useListTapesQuery, useUploadTapeMutation } from 'src/api/generated';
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
import {
  type BoardIdentity,
  formatIdentity,
  getIdentity,
  suggestIdentity,
} from 'web/features/dispatch/boardIdentity';
import { IdentityFields } from 'web/features/dispatch/IdentityFields';
import { Transcript } from 'web/features/tapes/Transcript';
import { TemplateButton } from 'web/features/uploads/TemplateButton';
import { UploadReview } from 'web/features/uploads/UploadReview';
import { useNow } from 'web/hooks/useNow';

interface TapeDraft {
  audio?: File;
  /** Takes precedence over `transcriptText`. */
  transcriptFile?: File;
  transcriptText: string;
}

const EMPTY_DRAFT: TapeDraft = { transcriptText: '' };
const PARENT_PAGE = { label: 'Tapes', path: '/desk/tapes' };

export function UploadTapePage(): ReactNode {
  const nowMs = useNow();
  const { dispatchSchedule } = useAccount().referenceData;
  const pageQuery = useListTapesQuery({});

  return (
    <Page title="Upload a tape" parent={PARENT_PAGE}>
      <QueryBoundary query={pageQuery}>
        {({ items }) => (
          <TapeForm initialIdentity={suggestIdentity(dispatchSchedule, items, nowMs)} />
        )}
      </QueryBoundary>
    </Page>
  );
}

export function CorrectTapePage(): ReactNode {
  const { tapeId = '' } = useParams();
  const tapeQuery = useGetTapeQuery({ tapeId });

  return (
    <Page
      title="Correct a tape"
      description="Give a new transcript, or a new recording with its transcript."
      parent={PARENT_PAGE}
    >
      <QueryBoundary query={tapeQuery}>
        {(tape) => <TapeForm key={tape.id} initialIdentity={getIdentity(tape)} />}
      </QueryBoundary>
    </Page>
  );
}

function TapeForm({ initialIdentity }: { initialIdentity: BoardIdentity }): ReactNode {
  const navigate = useNavigate();
  const showToast = useToast();
  const [uploadTape] = useUploadTapeMutation();
  const [identity, setIdentity] = useState(initialIdentity);
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [isReviewing, setIsReviewing] = useState(false);
  const { audio, transcriptFile, transcriptText } = draft;
  const transcript = transcriptFile ?? transcriptText;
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
    setDraft((currentDraft) => ({ ...currentDraft, ...changes }));
    setIsReviewing(false);
  }

  function finishUpload(): void {
    // Removes the leave prompt before navigating.
    flushSync(() => {
      setDraft(EMPTY_DRAFT);
      setIsReviewing(false);
    });
    showToast(`Published: ${formatIdentity(identity, 'tape')}.`);
    void navigate(PARENT_PAGE.path);
  }

  return (
    <>
      <IdentityFields identity={identity} onChange={setIdentity} />
      <div className="halves">
        <FilePicker
          label="Choose or drop the recording"
          hint="MP3, M4A or WAV, up to 50 MB"
          accept=".mp3,.m4a,.wav"
          file={audio}
          onChange={(file) => updateDraft({ audio: file })}
          onClear={() => updateDraft({ audio: undefined })}
        />
        <FilePicker
          label="Choose or drop the transcript"
          hint="WebVTT keeps exact times. Plain text is spread over the recording."
          accept=".vtt,.txt"
          file={transcriptFile}
          onChange={(file) => updateDraft({ transcriptFile: file })}
          onClear={() => updateDraft({ transcriptFile: undefined })}
        />
      </div>
      {!transcriptFile && (
        <Field label="Or paste the transcript">
          {(controlProps) => (
            <textarea
              {...controlProps}
              rows={5}
              value={transcriptText}
              onChange={(event) => updateDraft({ transcriptText: event.target.value })}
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
