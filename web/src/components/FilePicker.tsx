import { FileCheck, FileUp, X } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import { useAsyncAction } from 'web/hooks/useAsyncAction';

import { IconButton } from './Button';

/** Above every upload limit. A larger file is passed on unread, for the server to refuse. */
const MAX_COPIED_BYTES = 64 * 1024 * 1024;

interface FilePickerProps {
  label: string;
  hint: string;
  accept: string;
  file?: File;
  onChange: (file: File) => void;
  onClear?: () => void;
}

/**
 * A chosen `File` is read from the disk on each request. If it is saved again after the preview,
 * Chromium fails the request as a network error. The copy keeps the bytes that were previewed.
 */
async function copyIntoMemory(file: File): Promise<File> {
  return file.size > MAX_COPIED_BYTES ? file : new File([await file.arrayBuffer()], file.name);
}

/** The file input covers the whole area, so the browser handles both a click and a drop. */
export function FilePicker(props: FilePickerProps): ReactNode {
  const { label, hint, accept, file, onChange, onClear } = props;
  const [isDraggingOver, setIsDraggingOver] = useState(false);
  const reading = useAsyncAction();
  const Icon = file ? FileCheck : FileUp;

  return (
    <div className="file-picker" data-active={isDraggingOver || !!file}>
      <Icon size={28} />
      <strong>{file?.name ?? label}</strong>
      <span className="caption">{file ? 'Drop or choose another to replace it' : hint}</span>
      {!!reading.error && (
        <span className="field-error" role="alert">
          That file couldn’t be opened. Close it in other programs, then choose it again.
        </span>
      )}
      <input
        type="file"
        aria-label={label}
        title=""
        accept={accept}
        onDragEnter={() => setIsDraggingOver(true)}
        onDragLeave={() => setIsDraggingOver(false)}
        onDrop={() => setIsDraggingOver(false)}
        onChange={({ target }) => {
          const chosenFile = target.files?.[0];
          if (chosenFile) void reading.runAction(() => copyIntoMemory(chosenFile).then(onChange));
          // Lets the same file be chosen again after it was corrected.
          target.value = '';
        }}
      />
      {file && onClear && <IconButton icon={X} label={`Remove ${file.name}`} onClick={onClear} />}
    </div>
  );
}
