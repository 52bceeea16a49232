import { Check, EyeOff, ShieldCheck, Trash2 } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import {
  api,
  type ModerationItem,
  useHideShipPhotoMutation,
  useListModerationItemsQuery,
  useRemoveContentMutation,
  useRestoreContentMutation,
} from 'src/api/generated';
import { REPORT_REASONS } from 'src/features/moderation/reportReasons';
import { formatPortDateTime } from 'src/utils/portTime';
import { formatCount, joinDetails } from 'src/utils/text';
import { ErrorBanner } from 'web/components/Banner';
import { Button } from 'web/components/Button';
import { ConfirmDialog } from 'web/components/ConfirmDialog';
import { CursorPager, useCursorPaging } from 'web/components/CursorPager';
import { EmptyState } from 'web/components/EmptyState';
import { Page } from 'web/components/Page';
import { Pill } from 'web/components/Pill';
import { QueryBoundary } from 'web/components/QueryBoundary';
import { createOptions, SegmentedControl } from 'web/components/SegmentedControl';
import { useToast } from 'web/components/Toast';
import { useAppDispatch } from 'web/hooks/redux';
import { useAsyncAction } from 'web/hooks/useAsyncAction';
import { resolveMediaUrl } from 'web/utils/apiUrl';

const FILTER_LABELS = { reported: 'Reported', post: 'Posts', reply: 'Replies', photo: 'Photos' };
const TITLE_PREFIXES = { post: '', reply: 'Reply to: ', photo: 'Photo of ' };

export function ModerationPage(): ReactNode {
  const [filter, setFilter] = useState<keyof typeof FILTER_LABELS>('reported');
  const paging = useCursorPaging<string>();
  const pageQuery = useListModerationItemsQuery({
    cursor: paging.cursor,
    ...(filter === 'reported' ? { isReported: true } : { contentType: filter }),
  });

  return (
    <Page
      title="Moderation"
      description="Three reports hide an item until an editor decides."
      isNarrow
    >
      <SegmentedControl
        label="Show"
        appearance="chips"
        options={createOptions(FILTER_LABELS)}
        value={filter}
        onChange={(newFilter) => {
          setFilter(newFilter);
          paging.setCursors([]);
        }}
      />
      <QueryBoundary query={pageQuery}>
        {({ items, nextCursor }) => (
          <>
            {items.map((item) => (
              <ModerationCard key={item.contentId} item={item} />
            ))}
            {items.length === 0 && (
              <EmptyState
                icon={ShieldCheck}
                title="Nothing to review"
                message={
                  filter === 'reported'
                    ? 'Reported posts, replies and photos appear here.'
                    : `Workers’ ${FILTER_LABELS[filter].toLowerCase()} appear here.`
                }
              />
            )}
            <CursorPager paging={paging} nextCursor={nextCursor} />
          </>
        )}
      </QueryBoundary>
    </Page>
  );
}

function ModerationCard({ item }: { item: ModerationItem }): ReactNode {
  const { contentType, contentId, reportCount, isHidden } = item;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [restoreContent] = useRestoreContentMutation();
  const [removeContent] = useRemoveContentMutation();
  const [hideShipPhoto] = useHideShipPhotoMutation();
  const restoring = useAsyncAction();
  const hiding = useAsyncAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const title = TITLE_PREFIXES[contentType] + (item.title || 'A deleted post');

  async function restoreItem(): Promise<void> {
    await restoreContent({ contentType, contentId }).unwrap();
    showToast(`Kept the ${contentType}.`);
  }

  async function hidePhoto(): Promise<void> {
    await hideShipPhoto({ photoId: contentId }).unwrap();
    // The route belongs to the photos' tag, so it does not refresh this list by itself.
    dispatch(api.util.invalidateTags(['Moderation']));
    showToast('Hid the photo.');
  }

  async function removeItem(): Promise<void> {
    await removeContent({ contentType, contentId }).unwrap();
    setIsConfirming(false);
    showToast(`Deleted the ${contentType}.`);
  }

  return (
    <article className="card notice" aria-label={title}>
      <div className="row spread">
        <span className="caption">
          {joinDetails(
            item.authorName,
            item.audience && `to ${item.audience}`,
            formatPortDateTime(item.createdAt),
          )}
        </span>
        <div className="row">
          {isHidden && <Pill tone="warning">Hidden</Pill>}
          {reportCount > 0 && <Pill tone="danger">{formatCount(reportCount, 'report')}</Pill>}
        </div>
      </div>
      <h2 className="plain-text">{title}</h2>
      {item.body && <p className="plain-text">{item.body}</p>}
      {item.photoUrl && (
        <img className="content-photo" src={resolveMediaUrl(item.photoUrl)} alt={title} />
      )}
      <ErrorBanner error={restoring.error ?? hiding.error} />
      <div className="row end card-actions">
        <span className="caption">
          {joinDetails(...[...new Set(item.reasons)].map((reason) => REPORT_REASONS[reason].label))}
        </span>
        {(reportCount > 0 || isHidden) && (
          <Button
            icon={Check}
            isWorking={restoring.isWorking}
            onClick={() => restoring.runAction(restoreItem)}
          >
            Keep
          </Button>
        )}
        {contentType === 'photo' && !isHidden && (
          <Button
            icon={EyeOff}
            isWorking={hiding.isWorking}
            onClick={() => hiding.runAction(hidePhoto)}
          >
            Hide
          </Button>
        )}
        <Button variant="danger" icon={Trash2} onClick={() => setIsConfirming(true)}>
          Delete
        </Button>
      </div>
      {isConfirming && (
        <ConfirmDialog
          title={`Delete this ${contentType}?`}
          message="It is deleted for everyone, and cannot be brought back."
          confirmLabel="Delete"
          onConfirm={removeItem}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </article>
  );
}
