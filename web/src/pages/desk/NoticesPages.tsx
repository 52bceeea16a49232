import { Bell, Megaphone } from 'lucide-react';
import type { ReactNode } from 'react';

import {
  type Notice,
  type NoticeInput,
  useCreateNoticeMutation,
  useDeleteNoticeMutation,
  useListNoticesQuery,
  useUpdateNoticeMutation,
} from 'src/api/generated';
import { NOTICE_KIND_LABELS, NOTICE_STATUS_PILLS } from 'src/features/alerts/noticeLabels';
import { formatValidity, getNoticeStatus } from 'src/features/alerts/noticeTiming';
import { formatPortDateTime } from 'src/utils/portTime';
import type { TableColumn } from 'web/components/DataTable';
import {
  defineCheckbox,
  defineInstant,
  defineLongText,
  defineSelect,
  defineText,
  type FieldDefinitions,
  makeOptional,
} from 'web/components/forms/fields';
import { Page } from 'web/components/Page';
import { createOptions } from 'web/components/SegmentedControl';
import { useAccount } from 'web/features/auth/account';
import { defineTerminalField } from 'web/features/resources/commonFields';
import { NoticeStatusPill } from 'web/features/resources/NoticeStatusPill';
import { ResourceTable } from 'web/features/resources/ResourceTable';
import { useNow } from 'web/hooks/useNow';

const ALERT_KIND_OPTIONS = createOptions(NOTICE_KIND_LABELS).filter(
  ({ value }) => value !== 'announcement',
);

const sharedFields = {
  title: defineText('Title'),
  body: { ...defineLongText('Message'), isOptional: true },
  validFrom: makeOptional(defineInstant('From', { hint: 'Port time. Empty is at once.' })),
  validTo: makeOptional(defineInstant('Until', { hint: 'Empty is until further notice.' })),
};

export function DeskAlertsPage(): ReactNode {
  const { terminals } = useAccount().referenceData;
  const fields = {
    kind: defineSelect('Type', ALERT_KIND_OPTIONS),
    terminalId: defineTerminalField(terminals),
    ...sharedFields,
  };

  return (
    <Page
      title="Alerts"
      description="Gate alerts, closures and hoot notices. Low tides are added from the tide table."
    >
      <NoticeTable noun="alert" fields={fields} />
    </Page>
  );
}

export function AnnouncementsPage(): ReactNode {
  return (
    <Page title="Announcements" description="Meetings, votes and other news for every worker.">
      <NoticeTable noun="announcement" fields={sharedFields} />
    </Page>
  );
}

/** An alert's form adds `kind` and `terminalId`. */
type NoticeValues = Omit<NoticeInput, 'kind' | 'terminalId'>;

interface NoticeTableProps {
  noun: 'alert' | 'announcement';
  fields: FieldDefinitions<NoticeValues>;
}

function NoticeTable({ noun, fields }: NoticeTableProps): ReactNode {
  const nowMs = useNow();
  const [createNotice] = useCreateNoticeMutation();
  const [updateNotice] = useUpdateNoticeMutation();
  const [deleteNotice] = useDeleteNoticeMutation();
  const isAlert = noun === 'alert';

  const detailColumn: TableColumn<Notice> = isAlert
    ? { header: 'Type', getText: ({ kind }) => NOTICE_KIND_LABELS[kind] }
    : { header: 'Published', getText: ({ publishedAt }) => formatPortDateTime(publishedAt) };

  return (
    <ResourceTable
      noun={noun}
      icon={isAlert ? Bell : Megaphone}
      emptyMessage="Add one, and workers see it at once."
      query={useListNoticesQuery()}
      selectRows={(notices) => notices.filter(({ kind }) => isAlert !== (kind === 'announcement'))}
      getKey={({ id }) => id}
      getName={({ title }) => title}
      columns={[
        { header: 'Title', getText: ({ title }) => title, format: 'long' },
        detailColumn,
        { header: 'When', getText: (notice) => formatValidity(notice, nowMs), format: 'long' },
        {
          header: 'Status',
          getText: (notice) => NOTICE_STATUS_PILLS[getNoticeStatus(notice, nowMs)].label,
          render: (notice) => <NoticeStatusPill status={getNoticeStatus(notice, nowMs)} />,
        },
      ]}
      create={{
        fields: { ...fields, sendPush: defineCheckbox('Notify phones') },
        initialValues: { sendPush: true },
        submitLabel: 'Publish',
        save: ({ sendPush, ...values }: NoticeValues & { sendPush: boolean }) =>
          createNotice({ sendPush, noticeInput: { kind: 'announcement', ...values } }),
      }}
      update={{
        fields,
        description: 'An edit sends no new push.',
        save: (values, { id, kind, terminalId }) =>
          updateNotice({ noticeId: id, noticeInput: { kind, terminalId, ...values } }),
      }}
      remove={{
        consequence: 'It leaves every phone.',
        save: ({ id }) => deleteNotice({ noticeId: id }),
      }}
    />
  );
}
