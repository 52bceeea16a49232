import { type ReactNode, useCallback, useState } from 'react';

import type { UploadReport } from 'src/api/generated';
import { FilePicker } from 'web/components/FilePicker';
import { useToast } from 'web/components/Toast';

import { TABLE_FILE_TYPES, TemplateButton } from './TemplateButton';
import type { TemplateName } from './templates';
import { UploadReview } from './UploadReview';

interface TableUploadProps<Options, Result> {
  template: TemplateName;
  instructions: string;
  accept?: string;
  /** Query parameters besides `dryRun`. A new object starts a new dry run. */
  options?: Options;
  optionFields?: ReactNode;
  upload: (request: NoInfer<Options> & { body: Blob; dryRun: boolean }) => {
    unwrap(): Promise<Result>;
  };
  describeResult: (result: Result) => string;
  renderPreview: (result: Result) => ReactNode;
  /** What is published now. Shown until a file is chosen. */
  children: ReactNode;
}

export function TableUpload<Result extends { report: UploadReport }, Options = object>({
  template,
  instructions,
  accept = TABLE_FILE_TYPES,
  options,
  optionFields,
  upload,
  children,
  ...reviewProps
}: TableUploadProps<Options, Result>): ReactNode {
  const showToast = useToast();
  const [file, setFile] = useState<File>();

  const sendUpload = useCallback(
    (dryRun: boolean) =>
      upload({ ...(options as Options), body: file ?? new Blob(), dryRun }).unwrap(),
    [upload, options, file],
  );

  function finishUpload(): void {
    showToast(`Published ${file?.name}.`);
    // The editor may have chosen the next file while this one was being sent.
    setFile((currentFile) => (currentFile === file ? undefined : currentFile));
  }

  return (
    <>
      <div className="halves">
        <FilePicker
          label="Choose or drop a file"
          hint="Up to 10 MB. You see a preview before anything is published."
          accept={accept}
          file={file}
          onChange={setFile}
          onClear={() => setFile(undefined)}
        />
        <div className="stack upload-help">
          <p className="muted">{instructions}</p>
          {optionFields && <div className="form-row">{optionFields}</div>}
          <TemplateButton name={template} />
        </div>
      </div>
      {file ? (
        <UploadReview
          {...reviewProps}
          sendUpload={sendUpload}
          onCancel={() => setFile(undefined)}
          onPublished={finishUpload}
        />
      ) : (
        children
      )}
    </>
  );
}
