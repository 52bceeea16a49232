import { LoaderCircle, Send } from 'lucide-react';
import { type ReactNode, useCallback } from 'react';

import type { LineIssue, UploadReport } from 'src/api/generated';
import { formatCount, formatInteger } from 'src/utils/text';
import { Banner, ErrorBanner } from 'web/components/Banner';
import { Button } from 'web/components/Button';
import { useAsyncAction } from 'web/hooks/useAsyncAction';
import { useAsyncResult } from 'web/hooks/useAsyncResult';

interface UploadReviewProps<Result> {
  /** Each new identity of this function starts a new dry run, so memoise it. */
  sendUpload: (dryRun: boolean) => Promise<Result>;
  /** What publishing this result will do, in a sentence. */
  describeResult: (result: Result) => string;
  renderPreview: (result: Result) => ReactNode;
  onCancel: () => void;
  onPublished: () => void;
}

/** Checks an upload with a dry run, shows its issues and preview, and then publishes it. */
export function UploadReview<Result extends { report: UploadReport }>(
  props: UploadReviewProps<Result>,
): ReactNode {
  const { sendUpload, onCancel } = props;
  const check = useAsyncResult(useCallback(() => sendUpload(true), [sendUpload]));

  if (check.data && !check.isPending) return <CheckedUpload {...props} result={check.data} />;
  return (
    <>
      <ErrorBanner error={check.error} onRetry={check.retry} />
      <div className="card action-bar">
        <strong className="dot-label" role="status">
          {check.isPending && <LoaderCircle className="spinner accent" size={18} />}
          {check.isPending ? 'Checking the file…' : 'Nothing was saved'}
        </strong>
        <Button onClick={onCancel}>Cancel</Button>
      </div>
    </>
  );
}

function CheckedUpload<Result extends { report: UploadReport }>({
  result,
  sendUpload,
  describeResult,
  renderPreview,
  onCancel,
  onPublished,
}: UploadReviewProps<Result> & { result: Result }): ReactNode {
  const publishing = useAsyncAction();
  const { report } = result;
  const isValid = report.errorCount === 0;

  return (
    <>
      <IssueBanner tone="danger" noun="error" count={report.errorCount} issues={report.errors} />
      <IssueBanner
        tone="warning"
        noun="warning"
        count={report.warningCount}
        issues={report.warnings}
      />
      {isValid && renderPreview(result)}
      <div className="card action-bar">
        <div role="status">
          <strong>{isValid ? 'Ready to publish' : 'Nothing was saved'}</strong>
          <span className="caption">
            {isValid ? describeResult(result) : 'Fix the file, then choose it again.'}
          </span>
        </div>
        <div className="row">
          <Button disabled={publishing.isWorking} onClick={onCancel}>
            Cancel
          </Button>
          <Button
            variant="primary"
            icon={Send}
            disabled={!isValid}
            isWorking={publishing.isWorking}
            onClick={() => publishing.runAction(() => sendUpload(false).then(onPublished))}
          >
            Publish
          </Button>
        </div>
        <ErrorBanner error={publishing.error} />
      </div>
    </>
  );
}

function formatLocation({ sheet, line, column }: LineIssue): string {
  return [sheet, line !== null && `Line ${line}`, column].filter(Boolean).join(', ') || 'File';
}

interface IssueBannerProps {
  tone: 'danger' | 'warning';
  noun: string;
  count: number;
  issues: LineIssue[];
}

function IssueBanner({ tone, noun, count, issues }: IssueBannerProps): ReactNode {
  if (count === 0) return null;

  return (
    <Banner tone={tone}>
      <strong>{formatCount(count, noun)}</strong>
      <ul tabIndex={0} aria-label={`List of ${noun}s`}>
        {issues.map((issue, index) => (
          <li key={index}>
            <strong>{formatLocation(issue)}:</strong> {issue.message}
          </li>
        ))}
        {count > issues.length && <li>And {formatInteger(count - issues.length)} more.</li>}
      </ul>
    </Banner>
  );
}
