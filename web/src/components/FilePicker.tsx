import { FileCheck, FileUp } from 'lucide-react';
import { type ReactNode, useState } from 'react';

interface FilePickerProps {
  label: string;
  hint: string;
  accept: string;
  file?: File;
  onChange: (file: File) => void;
}

/** The file input covers the whole area, so the browser handles both a click and a drop. */
export function FilePicker({ label, hint, accept, file, onChange }: FilePickerProps): ReactNode {
  const [isDraggingOver, setIsDraggingOver] = useState(false);
  const Icon = file ? FileCheck : FileUp;

  return (
    <div className="file-picker" data-active={isDraggingOver || !!file}>
      <Icon size={28} />
      <strong>{file?.name ?? label}</strong>
      <span className="caption">{file ? 'Drop or choose another file to replace it' : hint}</span>
      <input
        type="file"
        aria-label={label}
        title=""
        accept={accept}
        onDragEnter={() => setIsDraggingOver(true)}
        onDragLeave={() => setIsDraggingOver(false)}
        onDrop={() => setIsDraggingOver(false)}
        onChange={({ target }) => {
          if (target.files?.[0]) onChange(target.files[0]);
          // Lets the same file be chosen again after it was corrected.
          target.value = '';
        }}
      />
    </div>
  );
}
