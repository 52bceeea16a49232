import type { Audience, ContentReference } from 'src/api/generated';
import { BlockedAuthorsScreen } from 'src/screens/BlockedAuthorsScreen';
import { NewPostScreen } from 'src/screens/NewPostScreen';
import { ReportContentScreen } from 'src/screens/ReportContentScreen';
import { ReportQueueScreen } from 'src/screens/ReportQueueScreen';
import { ThreadScreen } from 'src/screens/ThreadScreen';

import type { ScreenGroup } from '../screenGroup';

export type CommunityRoutes = {
  Thread: { postId: string };
  NewPost: { audience: Audience } | undefined;
  ReportContent: ContentReference;
  ReportQueue: undefined;
  BlockedAuthors: undefined;
};

const discussionPrompt = {
  title: 'Join the discussion',
  message: 'Sign in to read and write posts with your class and the whole hall.',
};

export const communityScreens: ScreenGroup<CommunityRoutes> = {
  Thread: {
    component: ThreadScreen,
    path: 'posts/:postId',
    guestAccess: { screenTitle: 'Thread', ...discussionPrompt },
  },
  NewPost: {
    component: NewPostScreen,
    path: 'new-post',
    isForm: true,
    guestAccess: { screenTitle: 'New post', ...discussionPrompt },
  },
  ReportContent: {
    component: ReportContentScreen,
    path: 'report/:contentType/:contentId',
    isForm: true,
    guestAccess: {
      screenTitle: 'Report',
      title: 'Tell an editor',
      message: 'Sign in to report this or to block the person who shared it.',
    },
  },
  ReportQueue: {
    component: ReportQueueScreen,
    path: 'report-queue',
    guestAccess: {
      screenTitle: 'Report queue',
      title: 'For editors',
      message: 'Sign in as an editor to review what workers have reported.',
    },
  },
  BlockedAuthors: {
    component: BlockedAuthorsScreen,
    path: 'blocked',
    guestAccess: {
      screenTitle: 'Blocked people',
      title: 'Choose who you see',
      message: 'Sign in to see and unblock the people you have blocked.',
    },
  },
};
