import { Download } from 'lucide-react';
import type { ReactNode } from 'react';

import { getPortDate } from 'src/utils/portTime';
import { Button } from 'web/components/Button';
import { downloadTextFile } from 'web/utils/download';

import { type TemplateName, TEMPLATES } from './templates';

export const TABLE_FILE_TYPES = '.csv,.tsv,.txt,.xlsx';

export function TemplateButton({ name }: { name: TemplateName }): ReactNode {
  function downloadTemplate(): void {
    const { fileName, getLines } = TEMPLATES[name];
    downloadTextFile(fileName, `${getLines(getPortDate(Date.now())).join('\r\n')}\r\n`);
  }

  return (
    <Button variant="plain" icon={Download} onClick={downloadTemplate}>
      Download the template
    </Button>
  );
}
