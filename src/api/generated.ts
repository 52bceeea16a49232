import { baseApi as api } from "src/api/baseApi";
export const addTagTypes = [
  "Boards",
  "AccountDeletion",
  "Profile",
  "Editors",
  "Archive",
  "Summary",
  "AuditLog",
  "Auth",
  "Billing",
  "Posts",
  "Moderation",
  "Contacts",
  "Documents",
  "EditorOverview",
  "Health",
  "Media",
  "Notices",
  "Tides",
  "Operator",
  "Passkeys",
  "Push",
  "ReferenceData",
  "Spins",
  "LiftList",
  "ClerkEarnings",
  "WatchList",
  "Tapes",
  "Timebook",
  "Vessels",
  "MapFeatures",
  "ShipPhotos",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getLatestBoard: build.query<
        GetLatestBoardApiResponse,
        GetLatestBoardApiArg
      >({
        query: (queryArg) => ({
          url: `/boards/latest`,
          params: {
            session: queryArg.session,
          },
        }),
        providesTags: ["Boards"],
      }),
      getBoardByDate: build.query<
        GetBoardByDateApiResponse,
        GetBoardByDateApiArg
      >({
        query: (queryArg) => ({
          url: `/boards/by-date`,
          params: {
            session: queryArg.session,
            date: queryArg.date,
          },
        }),
        providesTags: ["Boards"],
      }),
      getBoard: build.query<GetBoardApiResponse, GetBoardApiArg>({
        query: (queryArg) => ({
          url: `/boards/${encodeURIComponent(String(queryArg.boardId))}`,
        }),
        providesTags: ["Boards"],
      }),
      withdrawBoard: build.mutation<
        WithdrawBoardApiResponse,
        WithdrawBoardApiArg
      >({
        query: (queryArg) => ({
          url: `/boards/${encodeURIComponent(String(queryArg.boardId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Boards"],
      }),
      listRecentBoards: build.query<
        ListRecentBoardsApiResponse,
        ListRecentBoardsApiArg
      >({
        query: () => ({ url: `/boards` }),
        providesTags: ["Boards"],
      }),
      publishBoard: build.mutation<PublishBoardApiResponse, PublishBoardApiArg>(
        {
          query: (queryArg) => ({
            url: `/boards`,
            method: "POST",
            body: queryArg.boardInput,
            params: {
              sendPush: queryArg.sendPush,
              dryRun: queryArg.dryRun,
            },
          }),
          invalidatesTags: ["Boards"],
        },
      ),
      publishBoardTable: build.mutation<
        PublishBoardTableApiResponse,
        PublishBoardTableApiArg
      >({
        query: (queryArg) => ({
          url: `/boards/table`,
          method: "POST",
          body: queryArg.body,
          params: {
            date: queryArg.date,
            session: queryArg.session,
            kind: queryArg.kind,
            sendPush: queryArg.sendPush,
            dryRun: queryArg.dryRun,
          },
        }),
        invalidatesTags: ["Boards"],
      }),
      deleteAccount: build.mutation<
        DeleteAccountApiResponse,
        DeleteAccountApiArg
      >({
        query: () => ({ url: `/account`, method: "DELETE" }),
        invalidatesTags: ["AccountDeletion"],
      }),
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: () => ({ url: `/profile` }),
        providesTags: ["Profile"],
      }),
      updateProfile: build.mutation<
        UpdateProfileApiResponse,
        UpdateProfileApiArg
      >({
        query: (queryArg) => ({
          url: `/profile`,
          method: "PATCH",
          body: queryArg.profileUpdate,
        }),
        invalidatesTags: ["Profile"],
      }),
      listEditors: build.query<ListEditorsApiResponse, ListEditorsApiArg>({
        query: () => ({ url: `/editors` }),
        providesTags: ["Editors"],
      }),
      grantEditor: build.mutation<GrantEditorApiResponse, GrantEditorApiArg>({
        query: (queryArg) => ({
          url: `/editors`,
          method: "POST",
          body: queryArg.editorGrant,
        }),
        invalidatesTags: ["Editors"],
      }),
      removeEditor: build.mutation<RemoveEditorApiResponse, RemoveEditorApiArg>(
        {
          query: (queryArg) => ({
            url: `/editors/${encodeURIComponent(String(queryArg.userId))}`,
            method: "DELETE",
          }),
          invalidatesTags: ["Editors"],
        },
      ),
      searchArchive: build.query<SearchArchiveApiResponse, SearchArchiveApiArg>(
        {
          query: (queryArg) => ({
            url: `/archive`,
            params: {
              text: queryArg.text,
              jobCode: queryArg.jobCode,
              type: queryArg["type"],
              startDate: queryArg.startDate,
              endDate: queryArg.endDate,
              cursor: queryArg.cursor,
            },
          }),
          providesTags: ["Archive"],
        },
      ),
      getDispatchSummary: build.query<
        GetDispatchSummaryApiResponse,
        GetDispatchSummaryApiArg
      >({
        query: (queryArg) => ({
          url: `/dispatch-summary`,
          params: {
            date: queryArg.date,
            session: queryArg.session,
          },
        }),
        providesTags: ["Summary"],
      }),
      listPickTimes: build.query<ListPickTimesApiResponse, ListPickTimesApiArg>(
        {
          query: () => ({ url: `/pick-times` }),
          providesTags: ["Summary"],
        },
      ),
      savePickTimes: build.mutation<
        SavePickTimesApiResponse,
        SavePickTimesApiArg
      >({
        query: (queryArg) => ({
          url: `/pick-times`,
          method: "PUT",
          body: queryArg.dispatchPickTimesInput,
        }),
        invalidatesTags: ["Summary"],
      }),
      uploadPickTimes: build.mutation<
        UploadPickTimesApiResponse,
        UploadPickTimesApiArg
      >({
        query: (queryArg) => ({
          url: `/pick-times/table`,
          method: "POST",
          body: queryArg.body,
          params: {
            dryRun: queryArg.dryRun,
          },
        }),
        invalidatesTags: ["Summary"],
      }),
      deletePickTimes: build.mutation<
        DeletePickTimesApiResponse,
        DeletePickTimesApiArg
      >({
        query: (queryArg) => ({
          url: `/pick-times/${encodeURIComponent(String(queryArg.date))}/${encodeURIComponent(String(queryArg.session))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Summary"],
      }),
      listAuditEntries: build.query<
        ListAuditEntriesApiResponse,
        ListAuditEntriesApiArg
      >({
        query: (queryArg) => ({
          url: `/audit-log`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["AuditLog"],
      }),
      requestPasscode: build.mutation<
        RequestPasscodeApiResponse,
        RequestPasscodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/passcodes`,
          method: "POST",
          body: queryArg.passcodeRequest,
        }),
        invalidatesTags: ["Auth"],
      }),
      listSignedInDevices: build.query<
        ListSignedInDevicesApiResponse,
        ListSignedInDevicesApiArg
      >({
        query: () => ({ url: `/auth/sessions` }),
        providesTags: ["Auth"],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: (queryArg) => ({
          url: `/auth/sessions`,
          method: "POST",
          body: queryArg.signInRequest,
        }),
        invalidatesTags: ["Auth"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/sessions/current`, method: "DELETE" }),
        invalidatesTags: ["Auth"],
      }),
      signOutDevice: build.mutation<
        SignOutDeviceApiResponse,
        SignOutDeviceApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/sessions/${encodeURIComponent(String(queryArg.sessionId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Auth"],
      }),
      getEntitlement: build.query<
        GetEntitlementApiResponse,
        GetEntitlementApiArg
      >({
        query: () => ({ url: `/billing/entitlement` }),
        providesTags: ["Billing"],
      }),
      startTrial: build.mutation<StartTrialApiResponse, StartTrialApiArg>({
        query: () => ({ url: `/billing/trial`, method: "POST" }),
        invalidatesTags: ["Billing"],
      }),
      listPosts: build.query<ListPostsApiResponse, ListPostsApiArg>({
        query: (queryArg) => ({
          url: `/posts`,
          params: {
            audience: queryArg.audience,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Posts"],
      }),
      createPost: build.mutation<CreatePostApiResponse, CreatePostApiArg>({
        query: (queryArg) => ({
          url: `/posts`,
          method: "POST",
          body: queryArg.postInput,
        }),
        invalidatesTags: ["Posts"],
      }),
      getThread: build.query<GetThreadApiResponse, GetThreadApiArg>({
        query: (queryArg) => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}`,
        }),
        providesTags: ["Posts"],
      }),
      deletePost: build.mutation<DeletePostApiResponse, DeletePostApiArg>({
        query: (queryArg) => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Posts"],
      }),
      createReply: build.mutation<CreateReplyApiResponse, CreateReplyApiArg>({
        query: (queryArg) => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}/replies`,
          method: "POST",
          body: queryArg.replyInput,
        }),
        invalidatesTags: ["Posts"],
      }),
      deleteReply: build.mutation<DeleteReplyApiResponse, DeleteReplyApiArg>({
        query: (queryArg) => ({
          url: `/replies/${encodeURIComponent(String(queryArg.replyId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Posts"],
      }),
      reportContent: build.mutation<
        ReportContentApiResponse,
        ReportContentApiArg
      >({
        query: (queryArg) => ({
          url: `/reports`,
          method: "POST",
          body: queryArg.reportInput,
        }),
        invalidatesTags: ["Posts"],
      }),
      listBlocks: build.query<ListBlocksApiResponse, ListBlocksApiArg>({
        query: () => ({ url: `/blocks` }),
        providesTags: ["Posts"],
      }),
      blockAuthor: build.mutation<BlockAuthorApiResponse, BlockAuthorApiArg>({
        query: (queryArg) => ({
          url: `/blocks`,
          method: "POST",
          body: queryArg.contentReference,
        }),
        invalidatesTags: ["Posts"],
      }),
      unblockAuthor: build.mutation<
        UnblockAuthorApiResponse,
        UnblockAuthorApiArg
      >({
        query: (queryArg) => ({
          url: `/blocks/${encodeURIComponent(String(queryArg.blockId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Posts"],
      }),
      listModerationItems: build.query<
        ListModerationItemsApiResponse,
        ListModerationItemsApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/items`,
          params: {
            isReported: queryArg.isReported,
            contentType: queryArg.contentType,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Moderation"],
      }),
      restoreContent: build.mutation<
        RestoreContentApiResponse,
        RestoreContentApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/items/${encodeURIComponent(String(queryArg.contentType))}/${encodeURIComponent(String(queryArg.contentId))}/restore`,
          method: "POST",
        }),
        invalidatesTags: ["Moderation"],
      }),
      removeContent: build.mutation<
        RemoveContentApiResponse,
        RemoveContentApiArg
      >({
        query: (queryArg) => ({
          url: `/moderation/items/${encodeURIComponent(String(queryArg.contentType))}/${encodeURIComponent(String(queryArg.contentId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Moderation"],
      }),
      listContacts: build.query<ListContactsApiResponse, ListContactsApiArg>({
        query: () => ({ url: `/contacts` }),
        providesTags: ["Contacts"],
      }),
      createContact: build.mutation<
        CreateContactApiResponse,
        CreateContactApiArg
      >({
        query: (queryArg) => ({
          url: `/contacts`,
          method: "POST",
          body: queryArg.contactInput,
        }),
        invalidatesTags: ["Contacts"],
      }),
      updateContact: build.mutation<
        UpdateContactApiResponse,
        UpdateContactApiArg
      >({
        query: (queryArg) => ({
          url: `/contacts/${encodeURIComponent(String(queryArg.contactId))}`,
          method: "PUT",
          body: queryArg.contactInput,
        }),
        invalidatesTags: ["Contacts"],
      }),
      deleteContact: build.mutation<
        DeleteContactApiResponse,
        DeleteContactApiArg
      >({
        query: (queryArg) => ({
          url: `/contacts/${encodeURIComponent(String(queryArg.contactId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Contacts"],
      }),
      listDocuments: build.query<ListDocumentsApiResponse, ListDocumentsApiArg>(
        {
          query: () => ({ url: `/documents` }),
          providesTags: ["Documents"],
        },
      ),
      createDocument: build.mutation<
        CreateDocumentApiResponse,
        CreateDocumentApiArg
      >({
        query: (queryArg) => ({
          url: `/documents`,
          method: "POST",
          body: queryArg.documentInput,
        }),
        invalidatesTags: ["Documents"],
      }),
      updateDocument: build.mutation<
        UpdateDocumentApiResponse,
        UpdateDocumentApiArg
      >({
        query: (queryArg) => ({
          url: `/documents/${encodeURIComponent(String(queryArg.documentId))}`,
          method: "PUT",
          body: queryArg.documentInput,
        }),
        invalidatesTags: ["Documents"],
      }),
      deleteDocument: build.mutation<
        DeleteDocumentApiResponse,
        DeleteDocumentApiArg
      >({
        query: (queryArg) => ({
          url: `/documents/${encodeURIComponent(String(queryArg.documentId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Documents"],
      }),
      getEditorOverview: build.query<
        GetEditorOverviewApiResponse,
        GetEditorOverviewApiArg
      >({
        query: () => ({ url: `/editor-overview` }),
        providesTags: ["EditorOverview"],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["Health"],
      }),
      getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
        query: () => ({ url: `/health/ready` }),
        providesTags: ["Health"],
      }),
      getMediaFile: build.query<GetMediaFileApiResponse, GetMediaFileApiArg>({
        query: (queryArg) => ({
          url: `/media/${encodeURIComponent(String(queryArg.category))}/${encodeURIComponent(String(queryArg.name))}`,
          params: {
            expires: queryArg.expires,
            signature: queryArg.signature,
          },
        }),
        providesTags: ["Media"],
      }),
      listAlerts: build.query<ListAlertsApiResponse, ListAlertsApiArg>({
        query: () => ({ url: `/notices/alerts` }),
        providesTags: ["Notices"],
      }),
      listAnnouncements: build.query<
        ListAnnouncementsApiResponse,
        ListAnnouncementsApiArg
      >({
        query: () => ({ url: `/notices/announcements` }),
        providesTags: ["Notices"],
      }),
      getNotice: build.query<GetNoticeApiResponse, GetNoticeApiArg>({
        query: (queryArg) => ({
          url: `/notices/${encodeURIComponent(String(queryArg.noticeId))}`,
        }),
        providesTags: ["Notices"],
      }),
      updateNotice: build.mutation<UpdateNoticeApiResponse, UpdateNoticeApiArg>(
        {
          query: (queryArg) => ({
            url: `/notices/${encodeURIComponent(String(queryArg.noticeId))}`,
            method: "PUT",
            body: queryArg.noticeInput,
          }),
          invalidatesTags: ["Notices"],
        },
      ),
      deleteNotice: build.mutation<DeleteNoticeApiResponse, DeleteNoticeApiArg>(
        {
          query: (queryArg) => ({
            url: `/notices/${encodeURIComponent(String(queryArg.noticeId))}`,
            method: "DELETE",
          }),
          invalidatesTags: ["Notices"],
        },
      ),
      listNotices: build.query<ListNoticesApiResponse, ListNoticesApiArg>({
        query: () => ({ url: `/notices` }),
        providesTags: ["Notices"],
      }),
      createNotice: build.mutation<CreateNoticeApiResponse, CreateNoticeApiArg>(
        {
          query: (queryArg) => ({
            url: `/notices`,
            method: "POST",
            body: queryArg.noticeInput,
            params: {
              sendPush: queryArg.sendPush,
              dryRun: queryArg.dryRun,
            },
          }),
          invalidatesTags: ["Notices"],
        },
      ),
      uploadNotices: build.mutation<
        UploadNoticesApiResponse,
        UploadNoticesApiArg
      >({
        query: (queryArg) => ({
          url: `/notices/table`,
          method: "POST",
          body: queryArg.body,
          params: {
            sendPush: queryArg.sendPush,
            dryRun: queryArg.dryRun,
          },
        }),
        invalidatesTags: ["Notices"],
      }),
      getTideTable: build.query<GetTideTableApiResponse, GetTideTableApiArg>({
        query: () => ({ url: `/tides` }),
        providesTags: ["Tides"],
      }),
      uploadTideTable: build.mutation<
        UploadTideTableApiResponse,
        UploadTideTableApiArg
      >({
        query: (queryArg) => ({
          url: `/tides`,
          method: "POST",
          body: queryArg.body,
          params: {
            timeZone: queryArg.timeZone,
            unit: queryArg.unit,
            dryRun: queryArg.dryRun,
          },
        }),
        invalidatesTags: ["Tides"],
      }),
      getOperator: build.query<GetOperatorApiResponse, GetOperatorApiArg>({
        query: () => ({ url: `/operator` }),
        providesTags: ["Operator"],
      }),
      listPasskeys: build.query<ListPasskeysApiResponse, ListPasskeysApiArg>({
        query: () => ({ url: `/passkeys` }),
        providesTags: ["Passkeys"],
      }),
      finishPasskeyRegistration: build.mutation<
        FinishPasskeyRegistrationApiResponse,
        FinishPasskeyRegistrationApiArg
      >({
        query: (queryArg) => ({
          url: `/passkeys`,
          method: "POST",
          body: queryArg.passkeyCodeExchange,
        }),
        invalidatesTags: ["Passkeys"],
      }),
      deletePasskey: build.mutation<
        DeletePasskeyApiResponse,
        DeletePasskeyApiArg
      >({
        query: (queryArg) => ({
          url: `/passkeys/${encodeURIComponent(String(queryArg.passkeyId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Passkeys"],
      }),
      startPasskeyRegistration: build.mutation<
        StartPasskeyRegistrationApiResponse,
        StartPasskeyRegistrationApiArg
      >({
        query: (queryArg) => ({
          url: `/passkeys/registrations`,
          method: "POST",
          body: queryArg.passkeyPageRequest,
        }),
        invalidatesTags: ["Passkeys"],
      }),
      startPasskeySignIn: build.mutation<
        StartPasskeySignInApiResponse,
        StartPasskeySignInApiArg
      >({
        query: (queryArg) => ({
          url: `/passkeys/sign-in`,
          method: "POST",
          body: queryArg.passkeyPageRequest,
        }),
        invalidatesTags: ["Passkeys"],
      }),
      finishPasskeySignIn: build.mutation<
        FinishPasskeySignInApiResponse,
        FinishPasskeySignInApiArg
      >({
        query: (queryArg) => ({
          url: `/passkeys/sessions`,
          method: "POST",
          body: queryArg.passkeyCodeExchange,
        }),
        invalidatesTags: ["Passkeys"],
      }),
      createPasskeyChallenge: build.mutation<
        CreatePasskeyChallengeApiResponse,
        CreatePasskeyChallengeApiArg
      >({
        query: () => ({ url: `/passkeys/sign-in/challenges`, method: "POST" }),
        invalidatesTags: ["Passkeys"],
      }),
      signInWithPasskeyAssertion: build.mutation<
        SignInWithPasskeyAssertionApiResponse,
        SignInWithPasskeyAssertionApiArg
      >({
        query: (queryArg) => ({
          url: `/passkeys/sign-in/assertions`,
          method: "POST",
          body: queryArg.passkeyAssertion,
        }),
        invalidatesTags: ["Passkeys"],
      }),
      getPasskeyCeremony: build.query<
        GetPasskeyCeremonyApiResponse,
        GetPasskeyCeremonyApiArg
      >({
        query: (queryArg) => ({
          url: `/passkeys/ceremonies/${encodeURIComponent(String(queryArg.ceremonyId))}`,
        }),
        providesTags: ["Passkeys"],
      }),
      submitPasskeyCredential: build.mutation<
        SubmitPasskeyCredentialApiResponse,
        SubmitPasskeyCredentialApiArg
      >({
        query: (queryArg) => ({
          url: `/passkeys/ceremonies/${encodeURIComponent(String(queryArg.ceremonyId))}/credential`,
          method: "POST",
          body: queryArg.passkeyCredential,
        }),
        invalidatesTags: ["Passkeys"],
      }),
      registerPushDevice: build.mutation<
        RegisterPushDeviceApiResponse,
        RegisterPushDeviceApiArg
      >({
        query: (queryArg) => ({
          url: `/push-registration`,
          method: "PUT",
          body: queryArg.pushRegistrationInput,
        }),
        invalidatesTags: ["Push"],
      }),
      getReferenceData: build.query<
        GetReferenceDataApiResponse,
        GetReferenceDataApiArg
      >({
        query: () => ({ url: `/reference-data` }),
        providesTags: ["ReferenceData"],
      }),
      listTerminals: build.query<ListTerminalsApiResponse, ListTerminalsApiArg>(
        {
          query: () => ({ url: `/terminals` }),
          providesTags: ["ReferenceData"],
        },
      ),
      createTerminal: build.mutation<
        CreateTerminalApiResponse,
        CreateTerminalApiArg
      >({
        query: (queryArg) => ({
          url: `/terminals`,
          method: "POST",
          body: queryArg.terminalInput,
        }),
        invalidatesTags: ["ReferenceData"],
      }),
      updateTerminal: build.mutation<
        UpdateTerminalApiResponse,
        UpdateTerminalApiArg
      >({
        query: (queryArg) => ({
          url: `/terminals/${encodeURIComponent(String(queryArg.terminalId))}`,
          method: "PUT",
          body: queryArg.terminalInput,
        }),
        invalidatesTags: ["ReferenceData"],
      }),
      createJobCode: build.mutation<
        CreateJobCodeApiResponse,
        CreateJobCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/job-codes`,
          method: "POST",
          body: queryArg.jobCode,
        }),
        invalidatesTags: ["ReferenceData"],
      }),
      updateJobCode: build.mutation<
        UpdateJobCodeApiResponse,
        UpdateJobCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/job-codes/${encodeURIComponent(String(queryArg.code))}`,
          method: "PUT",
          body: queryArg.jobCodeUpdate,
        }),
        invalidatesTags: ["ReferenceData"],
      }),
      applyRateIncrease: build.mutation<
        ApplyRateIncreaseApiResponse,
        ApplyRateIncreaseApiArg
      >({
        query: (queryArg) => ({
          url: `/rate-increases`,
          method: "POST",
          body: queryArg.rateIncrease,
        }),
        invalidatesTags: ["ReferenceData"],
      }),
      updatePremium: build.mutation<
        UpdatePremiumApiResponse,
        UpdatePremiumApiArg
      >({
        query: (queryArg) => ({
          url: `/premiums/${encodeURIComponent(String(queryArg.shiftType))}/${encodeURIComponent(String(queryArg.dayType))}`,
          method: "PUT",
          body: queryArg.premiumUpdate,
        }),
        invalidatesTags: ["ReferenceData"],
      }),
      createHoliday: build.mutation<
        CreateHolidayApiResponse,
        CreateHolidayApiArg
      >({
        query: (queryArg) => ({
          url: `/holidays`,
          method: "POST",
          body: queryArg.holiday,
        }),
        invalidatesTags: ["ReferenceData"],
      }),
      updateHoliday: build.mutation<
        UpdateHolidayApiResponse,
        UpdateHolidayApiArg
      >({
        query: (queryArg) => ({
          url: `/holidays/${encodeURIComponent(String(queryArg.date))}`,
          method: "PUT",
          body: queryArg.holiday,
        }),
        invalidatesTags: ["ReferenceData"],
      }),
      deleteHoliday: build.mutation<
        DeleteHolidayApiResponse,
        DeleteHolidayApiArg
      >({
        query: (queryArg) => ({
          url: `/holidays/${encodeURIComponent(String(queryArg.date))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["ReferenceData"],
      }),
      createPayPeriod: build.mutation<
        CreatePayPeriodApiResponse,
        CreatePayPeriodApiArg
      >({
        query: (queryArg) => ({
          url: `/pay-periods`,
          method: "POST",
          body: queryArg.payPeriod,
        }),
        invalidatesTags: ["ReferenceData"],
      }),
      updatePayPeriod: build.mutation<
        UpdatePayPeriodApiResponse,
        UpdatePayPeriodApiArg
      >({
        query: (queryArg) => ({
          url: `/pay-periods/${encodeURIComponent(String(queryArg.start))}`,
          method: "PUT",
          body: queryArg.payPeriod,
        }),
        invalidatesTags: ["ReferenceData"],
      }),
      deletePayPeriod: build.mutation<
        DeletePayPeriodApiResponse,
        DeletePayPeriodApiArg
      >({
        query: (queryArg) => ({
          url: `/pay-periods/${encodeURIComponent(String(queryArg.start))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["ReferenceData"],
      }),
      replaceDispatchSchedule: build.mutation<
        ReplaceDispatchScheduleApiResponse,
        ReplaceDispatchScheduleApiArg
      >({
        query: (queryArg) => ({
          url: `/dispatch-schedule`,
          method: "PUT",
          body: queryArg.dispatchSchedule,
        }),
        invalidatesTags: ["ReferenceData"],
      }),
      getMySpins: build.query<GetMySpinsApiResponse, GetMySpinsApiArg>({
        query: () => ({ url: `/spins/mine` }),
        providesTags: ["Spins"],
      }),
      listSpinSheets: build.query<
        ListSpinSheetsApiResponse,
        ListSpinSheetsApiArg
      >({
        query: () => ({ url: `/spin-sheets` }),
        providesTags: ["Spins"],
      }),
      uploadSpinSheets: build.mutation<
        UploadSpinSheetsApiResponse,
        UploadSpinSheetsApiArg
      >({
        query: (queryArg) => ({
          url: `/spin-sheets`,
          method: "POST",
          body: queryArg.body,
          params: {
            weekStart: queryArg.weekStart,
            dryRun: queryArg.dryRun,
          },
        }),
        invalidatesTags: ["Spins"],
      }),
      deleteSpinSheet: build.mutation<
        DeleteSpinSheetApiResponse,
        DeleteSpinSheetApiArg
      >({
        query: (queryArg) => ({
          url: `/spin-sheets/${encodeURIComponent(String(queryArg.weekStart))}/${encodeURIComponent(String(queryArg.spinList))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Spins"],
      }),
      searchLiftList: build.mutation<
        SearchLiftListApiResponse,
        SearchLiftListApiArg
      >({
        query: (queryArg) => ({
          url: `/lift-list/search`,
          method: "POST",
          body: queryArg.liftListSearch,
        }),
        invalidatesTags: ["LiftList"],
      }),
      getLiftListStatus: build.query<
        GetLiftListStatusApiResponse,
        GetLiftListStatusApiArg
      >({
        query: () => ({ url: `/lift-list/status` }),
        providesTags: ["LiftList"],
      }),
      uploadLiftList: build.mutation<
        UploadLiftListApiResponse,
        UploadLiftListApiArg
      >({
        query: (queryArg) => ({
          url: `/lift-list`,
          method: "POST",
          body: queryArg.body,
          params: {
            dryRun: queryArg.dryRun,
          },
        }),
        invalidatesTags: ["LiftList"],
      }),
      searchClerkEarnings: build.mutation<
        SearchClerkEarningsApiResponse,
        SearchClerkEarningsApiArg
      >({
        query: (queryArg) => ({
          url: `/clerk-earnings/search`,
          method: "POST",
          body: queryArg.clerkSearch,
        }),
        invalidatesTags: ["ClerkEarnings"],
      }),
      listClerkPeriods: build.query<
        ListClerkPeriodsApiResponse,
        ListClerkPeriodsApiArg
      >({
        query: () => ({ url: `/clerk-earnings/periods` }),
        providesTags: ["ClerkEarnings"],
      }),
      uploadClerkEarnings: build.mutation<
        UploadClerkEarningsApiResponse,
        UploadClerkEarningsApiArg
      >({
        query: (queryArg) => ({
          url: `/clerk-earnings`,
          method: "POST",
          body: queryArg.body,
          params: {
            dryRun: queryArg.dryRun,
          },
        }),
        invalidatesTags: ["ClerkEarnings"],
      }),
      deleteClerkPeriod: build.mutation<
        DeleteClerkPeriodApiResponse,
        DeleteClerkPeriodApiArg
      >({
        query: (queryArg) => ({
          url: `/clerk-earnings/periods/${encodeURIComponent(String(queryArg.periodStart))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["ClerkEarnings"],
      }),
      getWatchList: build.query<GetWatchListApiResponse, GetWatchListApiArg>({
        query: () => ({ url: `/watch-list` }),
        providesTags: ["WatchList"],
      }),
      addWatchItem: build.mutation<AddWatchItemApiResponse, AddWatchItemApiArg>(
        {
          query: (queryArg) => ({
            url: `/watch-list`,
            method: "POST",
            body: queryArg.watchItemInput,
          }),
          invalidatesTags: ["WatchList"],
        },
      ),
      reorderWatchList: build.mutation<
        ReorderWatchListApiResponse,
        ReorderWatchListApiArg
      >({
        query: (queryArg) => ({
          url: `/watch-list/order`,
          method: "PUT",
          body: queryArg.watchListOrder,
        }),
        invalidatesTags: ["WatchList"],
      }),
      renameWatchItem: build.mutation<
        RenameWatchItemApiResponse,
        RenameWatchItemApiArg
      >({
        query: (queryArg) => ({
          url: `/watch-list/${encodeURIComponent(String(queryArg.itemId))}`,
          method: "PATCH",
          body: queryArg.watchItemUpdate,
        }),
        invalidatesTags: ["WatchList"],
      }),
      deleteWatchItem: build.mutation<
        DeleteWatchItemApiResponse,
        DeleteWatchItemApiArg
      >({
        query: (queryArg) => ({
          url: `/watch-list/${encodeURIComponent(String(queryArg.itemId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["WatchList"],
      }),
      listTapes: build.query<ListTapesApiResponse, ListTapesApiArg>({
        query: (queryArg) => ({
          url: `/tapes`,
          params: {
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Tapes"],
      }),
      uploadTape: build.mutation<UploadTapeApiResponse, UploadTapeApiArg>({
        query: (queryArg) => ({
          url: `/tapes`,
          method: "POST",
          body: queryArg.body,
          params: {
            date: queryArg.date,
            session: queryArg.session,
            kind: queryArg.kind,
            dryRun: queryArg.dryRun,
          },
        }),
        invalidatesTags: ["Tapes"],
      }),
      getTape: build.query<GetTapeApiResponse, GetTapeApiArg>({
        query: (queryArg) => ({
          url: `/tapes/${encodeURIComponent(String(queryArg.tapeId))}`,
        }),
        providesTags: ["Tapes"],
      }),
      deleteTape: build.mutation<DeleteTapeApiResponse, DeleteTapeApiArg>({
        query: (queryArg) => ({
          url: `/tapes/${encodeURIComponent(String(queryArg.tapeId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Tapes"],
      }),
      getBackup: build.query<GetBackupApiResponse, GetBackupApiArg>({
        query: () => ({ url: `/timebook/backup` }),
        providesTags: ["Timebook"],
      }),
      createBackup: build.mutation<CreateBackupApiResponse, CreateBackupApiArg>(
        {
          query: (queryArg) => ({
            url: `/timebook/backup`,
            method: "POST",
            body: queryArg.backupCreation,
          }),
          invalidatesTags: ["Timebook"],
        },
      ),
      replaceBackupKey: build.mutation<
        ReplaceBackupKeyApiResponse,
        ReplaceBackupKeyApiArg
      >({
        query: (queryArg) => ({
          url: `/timebook/backup/key`,
          method: "PUT",
          body: queryArg.backupKeyUpdate,
        }),
        invalidatesTags: ["Timebook"],
      }),
      resetBackup: build.mutation<ResetBackupApiResponse, ResetBackupApiArg>({
        query: (queryArg) => ({
          url: `/timebook/backup/reset`,
          method: "POST",
          body: queryArg.backupKeyUpdate,
        }),
        invalidatesTags: ["Timebook"],
      }),
      pullRecords: build.query<PullRecordsApiResponse, PullRecordsApiArg>({
        query: (queryArg) => ({
          url: `/timebook/records`,
          params: {
            keyId: queryArg.keyId,
            epoch: queryArg.epoch,
            cursor: queryArg.cursor,
          },
        }),
        providesTags: ["Timebook"],
      }),
      pushRecords: build.mutation<PushRecordsApiResponse, PushRecordsApiArg>({
        query: (queryArg) => ({
          url: `/timebook/records`,
          method: "POST",
          body: queryArg.recordBatch,
        }),
        invalidatesTags: ["Timebook"],
      }),
      listVessels: build.query<ListVesselsApiResponse, ListVesselsApiArg>({
        query: () => ({ url: `/vessels` }),
        providesTags: ["Vessels"],
      }),
      createVessel: build.mutation<CreateVesselApiResponse, CreateVesselApiArg>(
        {
          query: (queryArg) => ({
            url: `/vessels`,
            method: "POST",
            body: queryArg.vesselInput,
          }),
          invalidatesTags: ["Vessels"],
        },
      ),
      listVesselParticulars: build.query<
        ListVesselParticularsApiResponse,
        ListVesselParticularsApiArg
      >({
        query: () => ({ url: `/vessels/particulars` }),
        providesTags: ["Vessels"],
      }),
      findVesselByName: build.query<
        FindVesselByNameApiResponse,
        FindVesselByNameApiArg
      >({
        query: (queryArg) => ({
          url: `/vessels/by-name`,
          params: {
            name: queryArg.name,
          },
        }),
        providesTags: ["Vessels"],
      }),
      getVesselProfile: build.query<
        GetVesselProfileApiResponse,
        GetVesselProfileApiArg
      >({
        query: (queryArg) => ({
          url: `/vessels/${encodeURIComponent(String(queryArg.vesselId))}`,
        }),
        providesTags: ["Vessels"],
      }),
      updateVessel: build.mutation<UpdateVesselApiResponse, UpdateVesselApiArg>(
        {
          query: (queryArg) => ({
            url: `/vessels/${encodeURIComponent(String(queryArg.vesselId))}`,
            method: "PUT",
            body: queryArg.vesselInput,
          }),
          invalidatesTags: ["Vessels"],
        },
      ),
      deleteVessel: build.mutation<DeleteVesselApiResponse, DeleteVesselApiArg>(
        {
          query: (queryArg) => ({
            url: `/vessels/${encodeURIComponent(String(queryArg.vesselId))}`,
            method: "DELETE",
          }),
          invalidatesTags: ["Vessels"],
        },
      ),
      getVesselTrack: build.query<
        GetVesselTrackApiResponse,
        GetVesselTrackApiArg
      >({
        query: (queryArg) => ({
          url: `/vessels/${encodeURIComponent(String(queryArg.mmsi))}/track`,
        }),
        providesTags: ["Vessels"],
      }),
      listVesselCalls: build.query<
        ListVesselCallsApiResponse,
        ListVesselCallsApiArg
      >({
        query: (queryArg) => ({
          url: `/vessel-calls`,
          params: {
            firstDate: queryArg.firstDate,
            lastDate: queryArg.lastDate,
          },
        }),
        providesTags: ["Vessels"],
      }),
      createVesselCall: build.mutation<
        CreateVesselCallApiResponse,
        CreateVesselCallApiArg
      >({
        query: (queryArg) => ({
          url: `/vessel-calls`,
          method: "POST",
          body: queryArg.vesselCallInput,
        }),
        invalidatesTags: ["Vessels"],
      }),
      uploadShipSchedule: build.mutation<
        UploadShipScheduleApiResponse,
        UploadShipScheduleApiArg
      >({
        query: (queryArg) => ({
          url: `/vessel-calls/table`,
          method: "POST",
          body: queryArg.body,
          params: {
            dryRun: queryArg.dryRun,
          },
        }),
        invalidatesTags: ["Vessels"],
      }),
      updateVesselCall: build.mutation<
        UpdateVesselCallApiResponse,
        UpdateVesselCallApiArg
      >({
        query: (queryArg) => ({
          url: `/vessel-calls/${encodeURIComponent(String(queryArg.callId))}`,
          method: "PUT",
          body: queryArg.vesselCallInput,
        }),
        invalidatesTags: ["Vessels"],
      }),
      deleteVesselCall: build.mutation<
        DeleteVesselCallApiResponse,
        DeleteVesselCallApiArg
      >({
        query: (queryArg) => ({
          url: `/vessel-calls/${encodeURIComponent(String(queryArg.callId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Vessels"],
      }),
      listMapFeatures: build.query<
        ListMapFeaturesApiResponse,
        ListMapFeaturesApiArg
      >({
        query: () => ({ url: `/map-features` }),
        providesTags: ["MapFeatures"],
      }),
      createMapFeature: build.mutation<
        CreateMapFeatureApiResponse,
        CreateMapFeatureApiArg
      >({
        query: (queryArg) => ({
          url: `/map-features`,
          method: "POST",
          body: queryArg.mapFeatureInput,
        }),
        invalidatesTags: ["MapFeatures"],
      }),
      updateMapFeature: build.mutation<
        UpdateMapFeatureApiResponse,
        UpdateMapFeatureApiArg
      >({
        query: (queryArg) => ({
          url: `/map-features/${encodeURIComponent(String(queryArg.featureId))}`,
          method: "PUT",
          body: queryArg.mapFeatureInput,
        }),
        invalidatesTags: ["MapFeatures"],
      }),
      deleteMapFeature: build.mutation<
        DeleteMapFeatureApiResponse,
        DeleteMapFeatureApiArg
      >({
        query: (queryArg) => ({
          url: `/map-features/${encodeURIComponent(String(queryArg.featureId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["MapFeatures"],
      }),
      listShipPhotos: build.query<
        ListShipPhotosApiResponse,
        ListShipPhotosApiArg
      >({
        query: (queryArg) => ({
          url: `/vessels/${encodeURIComponent(String(queryArg.vesselId))}/photos`,
        }),
        providesTags: ["ShipPhotos"],
      }),
      uploadShipPhoto: build.mutation<
        UploadShipPhotoApiResponse,
        UploadShipPhotoApiArg
      >({
        query: (queryArg) => ({
          url: `/vessels/${encodeURIComponent(String(queryArg.vesselId))}/photos`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["ShipPhotos"],
      }),
      hideShipPhoto: build.mutation<
        HideShipPhotoApiResponse,
        HideShipPhotoApiArg
      >({
        query: (queryArg) => ({
          url: `/ship-photos/${encodeURIComponent(String(queryArg.photoId))}/hide`,
          method: "POST",
        }),
        invalidatesTags: ["ShipPhotos"],
      }),
      deleteShipPhoto: build.mutation<
        DeleteShipPhotoApiResponse,
        DeleteShipPhotoApiArg
      >({
        query: (queryArg) => ({
          url: `/ship-photos/${encodeURIComponent(String(queryArg.photoId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["ShipPhotos"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetLatestBoardApiResponse =
  /** status 200 Successful Response */ Board | null;
export type GetLatestBoardApiArg = {
  session: DispatchSession;
};
export type GetBoardByDateApiResponse =
  /** status 200 Successful Response */ Board | null;
export type GetBoardByDateApiArg = {
  session: DispatchSession;
  date: string;
};
export type GetBoardApiResponse = /** status 200 Successful Response */ Board;
export type GetBoardApiArg = {
  boardId: string;
};
export type WithdrawBoardApiResponse = unknown;
export type WithdrawBoardApiArg = {
  boardId: string;
};
export type ListRecentBoardsApiResponse =
  /** status 200 Successful Response */ BoardVersion[];
export type ListRecentBoardsApiArg = void;
export type PublishBoardApiResponse =
  /** status 200 Successful Response */ BoardPublication;
export type PublishBoardApiArg = {
  /** False publishes a correction without a push. */
  sendPush?: boolean;
  /** Validate and preview; write nothing. */
  dryRun?: boolean;
  boardInput: BoardInput;
};
export type PublishBoardTableApiResponse =
  /** status 200 Successful Response */ BoardTablePublication;
export type PublishBoardTableApiArg = {
  date: string;
  session: DispatchSession;
  kind: BoardKind;
  /** False publishes a correction without a push. */
  sendPush?: boolean;
  /** Validate and preview; write nothing. */
  dryRun?: boolean;
  body: Blob;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type GetProfileApiResponse =
  /** status 200 Successful Response */ Profile;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse =
  /** status 200 Successful Response */ Profile;
export type UpdateProfileApiArg = {
  profileUpdate: ProfileUpdate;
};
export type ListEditorsApiResponse =
  /** status 200 Successful Response */ Editor[];
export type ListEditorsApiArg = void;
export type GrantEditorApiResponse =
  /** status 200 Successful Response */ Editor;
export type GrantEditorApiArg = {
  editorGrant: EditorGrant;
};
export type RemoveEditorApiResponse = unknown;
export type RemoveEditorApiArg = {
  userId: string;
};
export type SearchArchiveApiResponse =
  /** status 200 Successful Response */ ArchivePage;
export type SearchArchiveApiArg = {
  /** Ship, job or spoken words. */
  text?: string;
  jobCode?: string | null;
  type?: ArchiveItemType | null;
  startDate?: string | null;
  endDate?: string | null;
  cursor?: string | null;
};
export type GetDispatchSummaryApiResponse =
  /** status 200 Successful Response */ DispatchSummary;
export type GetDispatchSummaryApiArg = {
  date: string;
  session: DispatchSession;
};
export type ListPickTimesApiResponse =
  /** status 200 Successful Response */ DispatchPickTimes[];
export type ListPickTimesApiArg = void;
export type SavePickTimesApiResponse =
  /** status 200 Successful Response */ DispatchPickTimes;
export type SavePickTimesApiArg = {
  dispatchPickTimesInput: DispatchPickTimes2;
};
export type UploadPickTimesApiResponse =
  /** status 200 Successful Response */ PickTimesUpload;
export type UploadPickTimesApiArg = {
  /** Validate and preview; write nothing. */
  dryRun?: boolean;
  body: Blob;
};
export type DeletePickTimesApiResponse = unknown;
export type DeletePickTimesApiArg = {
  date: string;
  session: DispatchSession;
};
export type ListAuditEntriesApiResponse =
  /** status 200 Successful Response */ AuditPage;
export type ListAuditEntriesApiArg = {
  cursor?: number | null;
};
export type RequestPasscodeApiResponse = unknown;
export type RequestPasscodeApiArg = {
  passcodeRequest: PasscodeRequest;
};
export type ListSignedInDevicesApiResponse =
  /** status 200 Successful Response */ SignedInDevice[];
export type ListSignedInDevicesApiArg = void;
export type SignInApiResponse =
  /** status 201 Successful Response */ SignInResult;
export type SignInApiArg = {
  signInRequest: SignInRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type SignOutDeviceApiResponse = unknown;
export type SignOutDeviceApiArg = {
  sessionId: string;
};
export type GetEntitlementApiResponse =
  /** status 200 Successful Response */ Entitlement;
export type GetEntitlementApiArg = void;
export type StartTrialApiResponse =
  /** status 200 Successful Response */ Entitlement;
export type StartTrialApiArg = void;
export type ListPostsApiResponse =
  /** status 200 Successful Response */ PostPage;
export type ListPostsApiArg = {
  audience?: Audience | null;
  /** The previous page's `nextCursor`. */
  cursor?: string | null;
};
export type CreatePostApiResponse =
  /** status 201 Successful Response */ Thread;
export type CreatePostApiArg = {
  postInput: PostInput;
};
export type GetThreadApiResponse = /** status 200 Successful Response */ Thread;
export type GetThreadApiArg = {
  postId: string;
};
export type DeletePostApiResponse = unknown;
export type DeletePostApiArg = {
  postId: string;
};
export type CreateReplyApiResponse =
  /** status 201 Successful Response */ Thread;
export type CreateReplyApiArg = {
  postId: string;
  replyInput: ReplyInput;
};
export type DeleteReplyApiResponse = unknown;
export type DeleteReplyApiArg = {
  replyId: string;
};
export type ReportContentApiResponse = unknown;
export type ReportContentApiArg = {
  reportInput: ReportInput;
};
export type ListBlocksApiResponse =
  /** status 200 Successful Response */ Block[];
export type ListBlocksApiArg = void;
export type BlockAuthorApiResponse = unknown;
export type BlockAuthorApiArg = {
  contentReference: ContentReference;
};
export type UnblockAuthorApiResponse = unknown;
export type UnblockAuthorApiArg = {
  blockId: string;
};
export type ListModerationItemsApiResponse =
  /** status 200 Successful Response */ ModerationPage;
export type ListModerationItemsApiArg = {
  /** Only what waits in the Report queue. */
  isReported?: boolean;
  contentType?: ContentType | null;
  /** The previous page's `nextCursor`. */
  cursor?: string | null;
};
export type RestoreContentApiResponse = unknown;
export type RestoreContentApiArg = {
  contentType: ContentType;
  contentId: string;
};
export type RemoveContentApiResponse = unknown;
export type RemoveContentApiArg = {
  contentType: ContentType;
  contentId: string;
};
export type ListContactsApiResponse =
  /** status 200 Successful Response */ Contact[];
export type ListContactsApiArg = void;
export type CreateContactApiResponse =
  /** status 201 Successful Response */ Contact;
export type CreateContactApiArg = {
  contactInput: ContactInput;
};
export type UpdateContactApiResponse =
  /** status 200 Successful Response */ Contact;
export type UpdateContactApiArg = {
  contactId: string;
  contactInput: ContactInput;
};
export type DeleteContactApiResponse = unknown;
export type DeleteContactApiArg = {
  contactId: string;
};
export type ListDocumentsApiResponse =
  /** status 200 Successful Response */ Document[];
export type ListDocumentsApiArg = void;
export type CreateDocumentApiResponse =
  /** status 201 Successful Response */ Document;
export type CreateDocumentApiArg = {
  documentInput: DocumentInput;
};
export type UpdateDocumentApiResponse =
  /** status 200 Successful Response */ Document;
export type UpdateDocumentApiArg = {
  documentId: string;
  documentInput: DocumentInput;
};
export type DeleteDocumentApiResponse = unknown;
export type DeleteDocumentApiArg = {
  documentId: string;
};
export type GetEditorOverviewApiResponse =
  /** status 200 Successful Response */ EditorOverview;
export type GetEditorOverviewApiArg = void;
export type GetHealthApiResponse =
  /** status 200 Successful Response */ HealthStatus;
export type GetHealthApiArg = void;
export type GetReadinessApiResponse =
  /** status 200 Successful Response */ HealthStatus;
export type GetReadinessApiArg = void;
export type GetMediaFileApiResponse = unknown;
export type GetMediaFileApiArg = {
  category: string;
  name: string;
  expires: number;
  signature: string;
};
export type ListAlertsApiResponse =
  /** status 200 Successful Response */ Notice[];
export type ListAlertsApiArg = void;
export type ListAnnouncementsApiResponse =
  /** status 200 Successful Response */ Notice[];
export type ListAnnouncementsApiArg = void;
export type GetNoticeApiResponse = /** status 200 Successful Response */ Notice;
export type GetNoticeApiArg = {
  noticeId: string;
};
export type UpdateNoticeApiResponse =
  /** status 200 Successful Response */ Notice;
export type UpdateNoticeApiArg = {
  noticeId: string;
  noticeInput: NoticeInput;
};
export type DeleteNoticeApiResponse = unknown;
export type DeleteNoticeApiArg = {
  noticeId: string;
};
export type ListNoticesApiResponse =
  /** status 200 Successful Response */ Notice[];
export type ListNoticesApiArg = void;
export type CreateNoticeApiResponse =
  /** status 201 Successful Response */ Notice;
export type CreateNoticeApiArg = {
  /** False publishes without a push. */
  sendPush?: boolean;
  /** Validate and preview; write nothing. */
  dryRun?: boolean;
  noticeInput: NoticeInput;
};
export type UploadNoticesApiResponse =
  /** status 200 Successful Response */ NoticeUpload;
export type UploadNoticesApiArg = {
  /** False publishes without a push. */
  sendPush?: boolean;
  /** Validate and preview; write nothing. */
  dryRun?: boolean;
  body: Blob;
};
export type GetTideTableApiResponse =
  /** status 200 Successful Response */ TideTable;
export type GetTideTableApiArg = void;
export type UploadTideTableApiResponse =
  /** status 200 Successful Response */ TideUpload;
export type UploadTideTableApiArg = {
  timeZone?: TideTimeZone;
  unit?: TideUnit;
  /** Validate and preview; write nothing. */
  dryRun?: boolean;
  body: Blob;
};
export type GetOperatorApiResponse =
  /** status 200 Successful Response */ Operator;
export type GetOperatorApiArg = void;
export type ListPasskeysApiResponse =
  /** status 200 Successful Response */ Passkey[];
export type ListPasskeysApiArg = void;
export type FinishPasskeyRegistrationApiResponse =
  /** status 201 Successful Response */ Passkey;
export type FinishPasskeyRegistrationApiArg = {
  passkeyCodeExchange: PasskeyCodeExchange;
};
export type DeletePasskeyApiResponse = unknown;
export type DeletePasskeyApiArg = {
  passkeyId: string;
};
export type StartPasskeyRegistrationApiResponse =
  /** status 201 Successful Response */ PasskeyPageLink;
export type StartPasskeyRegistrationApiArg = {
  passkeyPageRequest: PasskeyPageRequest;
};
export type StartPasskeySignInApiResponse =
  /** status 201 Successful Response */ PasskeyPageLink;
export type StartPasskeySignInApiArg = {
  passkeyPageRequest: PasskeyPageRequest;
};
export type FinishPasskeySignInApiResponse =
  /** status 201 Successful Response */ SignInResult;
export type FinishPasskeySignInApiArg = {
  passkeyCodeExchange: PasskeyCodeExchange;
};
export type CreatePasskeyChallengeApiResponse =
  /** status 201 Successful Response */ PasskeyChallenge;
export type CreatePasskeyChallengeApiArg = void;
export type SignInWithPasskeyAssertionApiResponse =
  /** status 201 Successful Response */ SignInResult;
export type SignInWithPasskeyAssertionApiArg = {
  passkeyAssertion: PasskeyAssertion;
};
export type GetPasskeyCeremonyApiResponse =
  /** status 200 Successful Response */ PasskeyCeremony;
export type GetPasskeyCeremonyApiArg = {
  ceremonyId: string;
};
export type SubmitPasskeyCredentialApiResponse =
  /** status 201 Successful Response */ PasskeyCode;
export type SubmitPasskeyCredentialApiArg = {
  ceremonyId: string;
  passkeyCredential: PasskeyCredential;
};
export type RegisterPushDeviceApiResponse = unknown;
export type RegisterPushDeviceApiArg = {
  pushRegistrationInput: PushRegistrationInput;
};
export type GetReferenceDataApiResponse =
  /** status 200 Successful Response */ ReferenceData;
export type GetReferenceDataApiArg = void;
export type ListTerminalsApiResponse =
  /** status 200 Successful Response */ Terminal[];
export type ListTerminalsApiArg = void;
export type CreateTerminalApiResponse =
  /** status 201 Successful Response */ Terminal;
export type CreateTerminalApiArg = {
  terminalInput: TerminalInput;
};
export type UpdateTerminalApiResponse =
  /** status 200 Successful Response */ Terminal;
export type UpdateTerminalApiArg = {
  terminalId: string;
  terminalInput: TerminalInput;
};
export type CreateJobCodeApiResponse =
  /** status 201 Successful Response */ JobCode;
export type CreateJobCodeApiArg = {
  jobCode: JobCode;
};
export type UpdateJobCodeApiResponse =
  /** status 200 Successful Response */ JobCode;
export type UpdateJobCodeApiArg = {
  code: string;
  jobCodeUpdate: JobCodeUpdate;
};
export type ApplyRateIncreaseApiResponse =
  /** status 200 Successful Response */ RateIncreaseResult;
export type ApplyRateIncreaseApiArg = {
  rateIncrease: RateIncrease;
};
export type UpdatePremiumApiResponse =
  /** status 200 Successful Response */ Premium;
export type UpdatePremiumApiArg = {
  shiftType: ShiftType;
  dayType: DayType;
  premiumUpdate: PremiumUpdate;
};
export type CreateHolidayApiResponse =
  /** status 201 Successful Response */ Holiday;
export type CreateHolidayApiArg = {
  holiday: Holiday;
};
export type UpdateHolidayApiResponse =
  /** status 200 Successful Response */ Holiday;
export type UpdateHolidayApiArg = {
  date: string;
  holiday: Holiday;
};
export type DeleteHolidayApiResponse = unknown;
export type DeleteHolidayApiArg = {
  date: string;
};
export type CreatePayPeriodApiResponse =
  /** status 201 Successful Response */ PayPeriod;
export type CreatePayPeriodApiArg = {
  payPeriod: PayPeriod;
};
export type UpdatePayPeriodApiResponse =
  /** status 200 Successful Response */ PayPeriod;
export type UpdatePayPeriodApiArg = {
  start: string;
  payPeriod: PayPeriod;
};
export type DeletePayPeriodApiResponse = unknown;
export type DeletePayPeriodApiArg = {
  start: string;
};
export type ReplaceDispatchScheduleApiResponse = unknown;
export type ReplaceDispatchScheduleApiArg = {
  dispatchSchedule: DispatchSchedule;
};
export type GetMySpinsApiResponse =
  /** status 200 Successful Response */ WorkerSpins | null;
export type GetMySpinsApiArg = void;
export type ListSpinSheetsApiResponse =
  /** status 200 Successful Response */ SpinSheet[];
export type ListSpinSheetsApiArg = void;
export type UploadSpinSheetsApiResponse =
  /** status 200 Successful Response */ SpinUpload;
export type UploadSpinSheetsApiArg = {
  /** A Saturday. By default, the one in the title. */
  weekStart?: string | null;
  /** Validate and preview; write nothing. */
  dryRun?: boolean;
  body: Blob;
};
export type DeleteSpinSheetApiResponse = unknown;
export type DeleteSpinSheetApiArg = {
  weekStart: string;
  spinList: SpinList;
};
export type SearchLiftListApiResponse =
  /** status 200 Successful Response */ LiftListMatches;
export type SearchLiftListApiArg = {
  liftListSearch: LiftListSearch;
};
export type GetLiftListStatusApiResponse =
  /** status 200 Successful Response */ LiftListStatus;
export type GetLiftListStatusApiArg = void;
export type UploadLiftListApiResponse =
  /** status 200 Successful Response */ LiftListUpload;
export type UploadLiftListApiArg = {
  /** Validate and preview; write nothing. */
  dryRun?: boolean;
  body: Blob;
};
export type SearchClerkEarningsApiResponse =
  /** status 200 Successful Response */ ClerkEarnings;
export type SearchClerkEarningsApiArg = {
  clerkSearch: ClerkSearch;
};
export type ListClerkPeriodsApiResponse =
  /** status 200 Successful Response */ ClerkPeriod[];
export type ListClerkPeriodsApiArg = void;
export type UploadClerkEarningsApiResponse =
  /** status 200 Successful Response */ ClerkEarningsUpload;
export type UploadClerkEarningsApiArg = {
  /** Validate and preview; write nothing. */
  dryRun?: boolean;
  body: Blob;
};
export type DeleteClerkPeriodApiResponse = unknown;
export type DeleteClerkPeriodApiArg = {
  periodStart: string;
};
export type GetWatchListApiResponse =
  /** status 200 Successful Response */ WatchItem[];
export type GetWatchListApiArg = void;
export type AddWatchItemApiResponse = unknown;
export type AddWatchItemApiArg = {
  watchItemInput: WatchItemInput;
};
export type ReorderWatchListApiResponse = unknown;
export type ReorderWatchListApiArg = {
  watchListOrder: WatchListOrder;
};
export type RenameWatchItemApiResponse = unknown;
export type RenameWatchItemApiArg = {
  itemId: string;
  watchItemUpdate: WatchItemUpdate;
};
export type DeleteWatchItemApiResponse = unknown;
export type DeleteWatchItemApiArg = {
  itemId: string;
};
export type ListTapesApiResponse =
  /** status 200 Successful Response */ TapePage;
export type ListTapesApiArg = {
  cursor?: string | null;
};
export type UploadTapeApiResponse =
  /** status 200 Successful Response */ TapeUpload;
export type UploadTapeApiArg = {
  date: string;
  session: DispatchSession;
  kind: BoardKind;
  /** Validate and preview; write nothing. */
  dryRun?: boolean;
  body: {
    audio?: Blob;
    transcript?: Blob;
  };
};
export type GetTapeApiResponse = /** status 200 Successful Response */ Tape;
export type GetTapeApiArg = {
  tapeId: string;
};
export type DeleteTapeApiResponse = unknown;
export type DeleteTapeApiArg = {
  tapeId: string;
};
export type GetBackupApiResponse =
  /** status 200 Successful Response */ BackupOverview;
export type GetBackupApiArg = void;
export type CreateBackupApiResponse = unknown;
export type CreateBackupApiArg = {
  backupCreation: BackupCreation;
};
export type ReplaceBackupKeyApiResponse = unknown;
export type ReplaceBackupKeyApiArg = {
  backupKeyUpdate: BackupKeyUpdate;
};
export type ResetBackupApiResponse = unknown;
export type ResetBackupApiArg = {
  backupKeyUpdate: BackupKeyUpdate;
};
export type PullRecordsApiResponse =
  /** status 200 Successful Response */ RecordPage;
export type PullRecordsApiArg = {
  keyId: string;
  epoch: string;
  cursor: number;
};
export type PushRecordsApiResponse =
  /** status 200 Successful Response */ RecordBatchResult;
export type PushRecordsApiArg = {
  recordBatch: RecordBatch;
};
export type ListVesselsApiResponse =
  /** status 200 Successful Response */ VesselList;
export type ListVesselsApiArg = void;
export type CreateVesselApiResponse =
  /** status 201 Successful Response */ VesselParticulars;
export type CreateVesselApiArg = {
  vesselInput: VesselInput;
};
export type ListVesselParticularsApiResponse =
  /** status 200 Successful Response */ VesselParticulars[];
export type ListVesselParticularsApiArg = void;
export type FindVesselByNameApiResponse =
  /** status 200 Successful Response */ VesselProfile | null;
export type FindVesselByNameApiArg = {
  name: string;
};
export type GetVesselProfileApiResponse =
  /** status 200 Successful Response */ VesselProfile;
export type GetVesselProfileApiArg = {
  vesselId: string;
};
export type UpdateVesselApiResponse =
  /** status 200 Successful Response */ VesselParticulars;
export type UpdateVesselApiArg = {
  vesselId: string;
  vesselInput: VesselInput;
};
export type DeleteVesselApiResponse = unknown;
export type DeleteVesselApiArg = {
  vesselId: string;
};
export type GetVesselTrackApiResponse =
  /** status 200 Successful Response */ TrackPoint[];
export type GetVesselTrackApiArg = {
  mmsi: string;
};
export type ListVesselCallsApiResponse =
  /** status 200 Successful Response */ VesselCall[];
export type ListVesselCallsApiArg = {
  firstDate: string;
  lastDate: string;
};
export type CreateVesselCallApiResponse =
  /** status 201 Successful Response */ VesselCall;
export type CreateVesselCallApiArg = {
  vesselCallInput: VesselCallInput;
};
export type UploadShipScheduleApiResponse =
  /** status 200 Successful Response */ ScheduleUpload;
export type UploadShipScheduleApiArg = {
  /** Validate and preview; write nothing. */
  dryRun?: boolean;
  body: Blob;
};
export type UpdateVesselCallApiResponse =
  /** status 200 Successful Response */ VesselCall;
export type UpdateVesselCallApiArg = {
  callId: string;
  vesselCallInput: VesselCallInput;
};
export type DeleteVesselCallApiResponse = unknown;
export type DeleteVesselCallApiArg = {
  callId: string;
};
export type ListMapFeaturesApiResponse =
  /** status 200 Successful Response */ MapFeature[];
export type ListMapFeaturesApiArg = void;
export type CreateMapFeatureApiResponse =
  /** status 201 Successful Response */ MapFeature;
export type CreateMapFeatureApiArg = {
  mapFeatureInput: MapFeatureInput;
};
export type UpdateMapFeatureApiResponse =
  /** status 200 Successful Response */ MapFeature;
export type UpdateMapFeatureApiArg = {
  featureId: string;
  mapFeatureInput: MapFeatureInput;
};
export type DeleteMapFeatureApiResponse = unknown;
export type DeleteMapFeatureApiArg = {
  featureId: string;
};
export type ListShipPhotosApiResponse =
  /** status 200 Successful Response */ ShipPhoto[];
export type ListShipPhotosApiArg = {
  vesselId: string;
};
export type UploadShipPhotoApiResponse =
  /** status 201 Successful Response */ ShipPhoto;
export type UploadShipPhotoApiArg = {
  vesselId: string;
  body: Blob;
};
export type HideShipPhotoApiResponse = unknown;
export type HideShipPhotoApiArg = {
  photoId: string;
};
export type DeleteShipPhotoApiResponse = unknown;
export type DeleteShipPhotoApiArg = {
  photoId: string;
};
export type DispatchSession = "Day" | "Night";
export type BoardKind = "early" | "final";
export type PayLine = {
  label: string;
  minutes: number;
  rateCents: number;
  amountCents: number;
};
export type Job = {
  terminalId: string;
  vesselName: string | null;
  /** Null if the job matched no code. */
  jobCode: string | null;
  title: string;
  headcount: number;
  startTime: string;
  /** Null for the code's standard shift. */
  minutes: number | null;
  /** Null for the code's standard overtime, or for none if `minutes` is given. */
  otMinutes: number | null;
  payLines: PayLine[] | null;
  note: string | null;
  id: string;
  /** Against the early board. Null without one, or for a new job. */
  headcountChange: number | null;
  isNew: boolean;
};
export type Board = {
  id: string;
  date: string;
  session: DispatchSession;
  kind: BoardKind;
  publishedAt: string;
  jobs: Job[];
  earlyHeadcount: number | null;
  /** On the early board, but not on this final one. */
  removedJobs: Job[];
};
export type ErrorBody = {
  code: string;
  message: string;
  fields?: {
    [key: string]: string;
  };
};
export type BoardVersion = {
  id: string;
  date: string;
  session: DispatchSession;
  kind: BoardKind;
  publishedAt: string;
  headcount: number;
  /** False once superseded or withdrawn. */
  isCurrent: boolean;
  withdrawnAt: string | null;
};
export type LineIssue = {
  sheet: string | null;
  line: number | null;
  column: string | null;
  message: string;
};
export type UploadReport = {
  isDryRun: boolean;
  rowCount: number;
  errorCount: number;
  errors: LineIssue[];
  warningCount: number;
  warnings: LineIssue[];
};
export type JobChangeType = "added" | "changed" | "removed";
export type JobContent = {
  terminalId: string;
  vesselName: string | null;
  /** Null if the job matched no code. */
  jobCode: string | null;
  title: string;
  headcount: number;
  startTime: string;
  /** Null for the code's standard shift. */
  minutes: number | null;
  /** Null for the code's standard overtime, or for none if `minutes` is given. */
  otMinutes: number | null;
  payLines: PayLine[] | null;
  note: string | null;
};
export type JobChange = {
  type: JobChangeType;
  job: JobContent;
  previousHeadcount: number | null;
};
export type BoardPublication = {
  report: UploadReport;
  /** What workers see. Null if the report has errors. */
  board: Board | null;
  /** The same content is already published, so nothing is written. */
  isUnchanged: boolean;
  sendsPush: boolean;
  /** The kind of the published board that `changes` are against. */
  comparedWith: BoardKind | null;
  changes: JobChange[];
};
export type JobInput = {
  /** An id, name or alias. */
  terminal: string;
  vesselName?: string | null;
  /** A code or title. */
  jobCode: string;
  headcount: number;
  startTime: string;
  minutes?: number | null;
  otMinutes?: number | null;
  payLines?: PayLine[] | null;
  note?: string | null;
};
export type BoardInput = {
  date: string;
  session: DispatchSession;
  kind: BoardKind;
  jobs: JobInput[];
};
export type BoardTableRow = {
  sheet: string | null;
  line: number;
  terminal: string;
  ship: string;
  jobCode: string;
  headcount: string;
  startTime: string;
  hours: string;
  otHours: string;
  note: string;
};
export type BoardTablePublication = {
  report: UploadReport;
  /** What workers see. Null if the report has errors. */
  board: Board | null;
  /** The same content is already published, so nothing is written. */
  isUnchanged: boolean;
  sendsPush: boolean;
  /** The kind of the published board that `changes` are against. */
  comparedWith: BoardKind | null;
  changes: JobChange[];
  rows: BoardTableRow[];
};
export type WorkerClass = "A" | "B" | "C" | "Casual";
export type ShiftType = "Day" | "Night" | "Hoot";
export type PushTopic =
  | "dayBoard"
  | "nightBoard"
  | "gate"
  | "closure"
  | "hoot"
  | "lowTide"
  | "announcement";
export type Profile = {
  id: string;
  email: string;
  /** Null until onboarding is complete. */
  workerClass: WorkerClass | null;
  workNumber: string | null;
  defaultShift: ShiftType;
  isHolidayPayEnabled: boolean;
  displayName: string | null;
  mutedPushTopics: PushTopic[];
  isEditor: boolean;
};
export type ProfileUpdate = {
  workerClass?: WorkerClass;
  workNumber?: string | null;
  defaultShift?: ShiftType;
  isHolidayPayEnabled?: boolean;
  displayName?: string | null;
  mutedPushTopics?: PushTopic[];
};
export type Editor = {
  id: string;
  email: string;
  displayName: string | null;
};
export type EditorGrant = {
  email: string;
};
export type ArchiveItemType = "board" | "tape";
export type ExcerptFieldType =
  "jobTitle" | "jobCode" | "ship" | "note" | "speech";
export type TextSegment = {
  text: string;
  isMatch: boolean;
};
export type ExcerptField = {
  type: ExcerptFieldType;
  segments: TextSegment[];
};
export type Excerpt = {
  fields: ExcerptField[];
  headcount: number | null;
  startMs: number | null;
};
export type ArchiveItem = {
  type: ArchiveItemType;
  /** Of the board or the tape. */
  id: string;
  date: string;
  session: DispatchSession;
  kind: BoardKind;
  headcount: number | null;
  durationMs: number | null;
  /** The best matches; without a search, the ships or the first lines. */
  excerpts: Excerpt[];
};
export type ArchivePage = {
  items: ArchiveItem[];
  nextCursor: string | null;
};
export type TerminalTotal = {
  terminalId: string;
  headcount: number;
};
export type ShipTotal = {
  name: string;
  terminalIds: string[];
  headcount: number;
};
export type BoardTotals = {
  id: string;
  kind: BoardKind;
  publishedAt: string;
  headcount: number;
  earlyHeadcount: number | null;
  /** Largest first. */
  terminals: TerminalTotal[];
  /** Largest first. */
  ships: ShipTotal[];
};
export type PickTimes = {
  aList: string | null;
  bList: string | null;
  cList: string | null;
};
export type DispatchSummary = {
  date: string;
  session: DispatchSession;
  /** Of the final board, or else the early one. */
  board: BoardTotals | null;
  pickTimes: PickTimes;
};
export type DispatchPickTimes = {
  aList: string | null;
  bList: string | null;
  cList: string | null;
  date: string;
  session: DispatchSession;
};
export type DispatchPickTimes2 = {
  aList?: string | null;
  bList?: string | null;
  cList?: string | null;
  date: string;
  session: DispatchSession;
};
export type PickTimesUpload = {
  report: UploadReport;
  dispatchCount: number;
  firstRows: DispatchPickTimes[];
};
export type AuditEntry = {
  id: number;
  createdAt: string;
  /** Null once the editor's account is deleted. */
  editorEmail: string | null;
  action: string;
  path: string;
  details: {
    [key: string]: string;
  };
};
export type AuditPage = {
  items: AuditEntry[];
  nextCursor: number | null;
};
export type PasscodeRequest = {
  email: string;
};
export type SignedInDevice = {
  id: string;
  deviceName: string;
  createdAt: string;
  lastSeenAt: string;
  isCurrent: boolean;
};
export type SignInResult = {
  token: string;
  profile: Profile;
};
export type SignInRequest = {
  email: string;
  passcode: string;
  deviceName?: string;
};
export type EntitlementStatus = "none" | "trial" | "active" | "expired";
export type EntitlementSource = "trial" | "grant";
export type Entitlement = {
  status: EntitlementStatus;
  expiresAt: string | null;
  source: EntitlementSource | null;
  isTrialAvailable: boolean;
};
export type Audience = "All" | "A" | "B" | "C" | "Casual";
export type Post = {
  id: string;
  authorName: string;
  body: string;
  createdAt: string;
  isOwn: boolean;
  /** If true, only the author receives the message. */
  isUnderReview: boolean;
  audience: Audience;
  title: string;
  lastActivityAt: string;
  replyCount: number;
  /** If true, the author's name, title and body are empty. */
  isDeleted: boolean;
};
export type PostPage = {
  items: Post[];
  nextCursor: string | null;
};
export type Message = {
  id: string;
  authorName: string;
  body: string;
  createdAt: string;
  isOwn: boolean;
  /** If true, only the author receives the message. */
  isUnderReview: boolean;
};
export type Thread = {
  post: Post;
  replies: Message[];
};
export type PostInput = {
  /** Chosen by the client. A retry with the same id posts once. */
  id: string;
  body: string;
  /** Required if the profile has none; then saved to the profile. */
  displayName?: string | null;
  audience: Audience;
  title: string;
};
export type ReplyInput = {
  /** Chosen by the client. A retry with the same id posts once. */
  id: string;
  body: string;
  /** Required if the profile has none; then saved to the profile. */
  displayName?: string | null;
};
export type ContentType = "post" | "reply" | "photo";
export type ReportReason = "spam" | "abuse" | "privacy" | "other";
export type ReportInput = {
  contentType: ContentType;
  contentId: string;
  reason: ReportReason;
};
export type Block = {
  id: string;
  authorName: string;
  createdAt: string;
};
export type ContentReference = {
  contentType: ContentType;
  contentId: string;
};
export type ModerationItem = {
  contentType: ContentType;
  contentId: string;
  authorName: string;
  /** The title of the post or its thread, or the ship's name. */
  title: string;
  body: string;
  photoUrl: string | null;
  audience: Audience | null;
  createdAt: string;
  isHidden: boolean;
  /** Reports that no editor has reviewed. */
  reportCount: number;
  reasons: ReportReason[];
};
export type ModerationPage = {
  items: ModerationItem[];
  nextCursor: string | null;
};
export type Contact = {
  id: string;
  committee: string;
  role: string;
  name: string | null;
  phone: string | null;
  email: string | null;
  sortOrder: number;
};
export type ContactInput = {
  committee: string;
  role: string;
  /** Null for an office. */
  name?: string | null;
  phone?: string | null;
  email?: string | null;
  /** Lower comes first. A committee is sorted by its lowest. */
  sortOrder?: number;
};
export type DocumentKind = "rule" | "contract" | "safety";
export type Document = {
  kind: DocumentKind;
  title: string;
  /** Plain text. Each line is a paragraph; one that starts with “# ” is a heading. */
  body: string;
  id: string;
  updatedAt: string;
};
export type DocumentInput = {
  kind: DocumentKind;
  title: string;
  /** Plain text. Each line is a paragraph; one that starts with “# ” is a heading. */
  body: string;
};
export type SpinList = "A" | "B" | "C";
export type SpinCoverage = {
  spinList: SpinList;
  lastDate: string | null;
};
export type PushHealth = {
  deviceCount: number;
  pendingCount: number;
  sentCount: number;
  failedCount: number;
  /** Not sent, because the platform has no credentials. */
  skippedCount: number;
  /** When the longest-waiting push became due. Long ago means no worker runs. */
  oldestDueAt: string | null;
  /** Of the newest failed or retrying push. */
  lastError: string | null;
};
export type EditorOverview = {
  latestDayBoard: BoardVersion | null;
  latestNightBoard: BoardVersion | null;
  hasDispatchSchedule: boolean;
  spinCoverage: SpinCoverage[];
  lastAisMessageAt: string | null;
  push: PushHealth;
  reportedItemCount: number;
};
export type HealthStatus = {
  status: "ok";
};
export type NoticeKind =
  "gate" | "closure" | "hoot" | "low_tide" | "announcement";
export type Notice = {
  id: string;
  kind: NoticeKind;
  title: string;
  body: string;
  terminalId: string | null;
  validFrom: string | null;
  validTo: string | null;
  publishedAt: string;
  editedAt: string | null;
};
export type NoticeInput = {
  kind: NoticeKind;
  title: string;
  /** Plain text. */
  body?: string;
  terminalId?: string | null;
  /** When it takes effect; null is at once. Workers see it from publication. */
  validFrom?: string | null;
  /** When it expires; null is until further notice. */
  validTo?: string | null;
};
export type NoticeUpload = {
  report: UploadReport;
  /** Empty if the report has errors. */
  notices: Notice[];
};
export type LowTide = {
  occursAt: string;
  heightFeet: number;
};
export type TideTable = {
  thresholdFeet: number;
  lowCount: number;
  firstLowAt: string | null;
  lastLowAt: string | null;
  /** The lows at or under the threshold. */
  noticeLows: LowTide[];
};
export type TideUpload = {
  report: UploadReport;
  /** What the file holds. */
  table: TideTable;
};
export type TideTimeZone = "port" | "pacificStandard" | "utc";
export type TideUnit = "feet" | "meters";
export type Operator = {
  name: string;
  email: string;
};
export type Passkey = {
  id: string;
  name: string;
  createdAt: string;
  lastUsedAt: string | null;
};
export type PasskeyCodeExchange = {
  code: string;
  codeVerifier: string;
  deviceName?: string;
};
export type PasskeyPageLink = {
  pageUrl: string;
};
export type PasskeyPageRequest = {
  redirectUri: string;
  /** The S256 challenge of RFC 7636 (PKCE). */
  codeChallenge: string;
};
export type JsonValue = unknown;
export type PasskeyChallenge = {
  ceremonyId: string;
  options: {
    [key: string]: JsonValue;
  };
};
export type PasskeyAssertion = {
  ceremonyId: string;
  /** A PublicKeyCredential in its JSON form. */
  credential: {
    [key: string]: JsonValue;
  };
  deviceName?: string;
};
export type CeremonyKind = "registration" | "authentication";
export type PasskeyCeremony = {
  kind: CeremonyKind;
  options: {
    [key: string]: JsonValue;
  };
  redirectUri: string;
};
export type PasskeyCode = {
  code: string;
};
export type PasskeyCredential = {
  /** A PublicKeyCredential in its JSON form. */
  credential: {
    [key: string]: JsonValue;
  };
};
export type PushPlatform = "ios" | "android";
export type PushRegistrationInput = {
  platform: PushPlatform;
  /** The APNs device token in hexadecimal, or the FCM registration token. */
  token: string;
};
export type Terminal = {
  name: string;
  shortName: string;
  aliases: string[];
  color: string;
  lat: number;
  lon: number;
  id: string;
};
export type JobRate = {
  effectiveFrom: string;
  baseRateCents: number;
  skillDifferentialCents: number;
  hasShiftPremiums: boolean;
  /** Applies only without shift premiums. */
  otMultiplierMillionths: number;
};
export type JobCode = {
  title: string;
  standardMinutes: number;
  standardOtMinutes: number;
  isRetired: boolean;
  /** Ascending by date. */
  rates: JobRate[];
  code: string;
};
export type DayType = "weekday" | "weekendOrHoliday";
export type Premium = {
  rateFactorMillionths: number;
  otMultiplierMillionths: number;
  shiftType: ShiftType;
  dayType: DayType;
};
export type Holiday = {
  date: string;
  name: string;
  payMinutes: number;
};
export type PayPeriod = {
  start: string;
  end: string;
  payday: string;
};
export type DispatchTime = {
  session: DispatchSession;
  /** 0 is Sunday. */
  weekday: number;
  time: string;
};
export type ReferenceData = {
  terminals: Terminal[];
  jobCodes: JobCode[];
  premiums: Premium[];
  holidays: Holiday[];
  payPeriods: PayPeriod[];
  dispatchSchedule: DispatchTime[];
};
export type TerminalInput = {
  name: string;
  shortName: string;
  aliases: string[];
  color: string;
  lat: number;
  lon: number;
};
export type JobCodeUpdate = {
  title: string;
  standardMinutes: number;
  standardOtMinutes: number;
  isRetired: boolean;
  /** Ascending by date. */
  rates: JobRate[];
};
export type RateIncreaseResult = {
  jobCodeCount: number;
};
export type RateIncrease = {
  effectiveFrom: string;
  /** Added to the base rate in effect on the day before. */
  increaseCents: number;
};
export type PremiumUpdate = {
  rateFactorMillionths: number;
  otMultiplierMillionths: number;
};
export type DispatchSchedule = {
  times: DispatchTime[];
};
export type SpinStatus = "ranked" | "blank" | "notOnSheet" | "notPosted";
export type Spin = {
  spinList: SpinList;
  position: number;
};
export type SpinDay = {
  date: string;
  /** `blank`: on the sheet, with an empty cell that day. */
  status: SpinStatus;
  /** Empty unless the status is `ranked`. */
  spins: Spin[];
  postedLists: SpinList[];
};
export type WorkerSpins = {
  workNumber: string;
  /** From the sheet, if it has names. */
  name: string | null;
  /** Today, in port time, and the next 13 days. */
  days: SpinDay[];
};
export type SpinSheet = {
  weekStart: string;
  spinList: SpinList;
  workerCount: number;
  uploadedAt: string;
};
export type SpinRow = {
  workNumber: string;
  name: string | null;
  /** Saturday to Friday. */
  positions: (number | null)[];
};
export type SpinSheetPreview = {
  weekStart: string;
  spinList: SpinList;
  workerCount: number;
  replacedWorkerCount: number;
  firstRows: SpinRow[];
};
export type SpinUpload = {
  report: UploadReport;
  sheets: SpinSheetPreview[];
};
export type LiftEntry = {
  workNumber: string;
  lastName: string;
  workerClass: WorkerClass;
  status: string;
};
export type LiftListMatches = {
  entries: LiftEntry[];
  hasMore: boolean;
  /** Null if no lift list is posted. */
  updatedAt: string | null;
};
export type LiftListSearch = {
  /** A work number or a last name. */
  query: string;
};
export type LiftListStatus = {
  entryCount: number;
  updatedAt: string | null;
};
export type LiftListUpload = {
  report: UploadReport;
  entryCount: number;
  replacedEntryCount: number;
  firstRows: LiftEntry[];
};
export type ClerkEarning = {
  workNumber: string;
  periodStart: string;
  minutes: number;
  earningsCents: number;
};
export type ClerkEarnings = {
  workNumber: string;
  /** Newest first. */
  periods: ClerkEarning[];
  /** False if no clerk has earnings posted. */
  isPosted: boolean;
};
export type ClerkSearch = {
  workNumber: string;
};
export type ClerkPeriod = {
  periodStart: string;
  clerkCount: number;
};
export type ClerkEarningsUpload = {
  report: UploadReport;
  periods: ClerkPeriod[];
  replacedRowCount: number;
  firstRows: ClerkEarning[];
};
export type WatchItem = {
  workNumber: string;
  /** From the sheet, if it has names. */
  name: string | null;
  /** Today, in port time, and the next 13 days. */
  days: SpinDay[];
  id: string;
  label: string;
};
export type WatchItemInput = {
  workNumber: string;
  label: string;
  /** By default, last. */
  index?: number;
};
export type WatchListOrder = {
  ids: string[];
};
export type WatchItemUpdate = {
  label: string;
};
export type TapeSummary = {
  id: string;
  date: string;
  session: DispatchSession;
  kind: BoardKind;
  publishedAt: string;
  durationMs: number;
};
export type TapePage = {
  items: TapeSummary[];
  nextCursor: string | null;
};
export type Cue = {
  startMs: number;
  text: string;
};
export type TapeUpload = {
  report: UploadReport;
  /** Null for a dry run. */
  tapeId: string | null;
  durationMs: number;
  cues: Cue[];
  replacesTape: boolean;
};
export type Tape = {
  id: string;
  date: string;
  session: DispatchSession;
  kind: BoardKind;
  publishedAt: string;
  durationMs: number;
  /** Relative to the API. Signed, and valid for an hour. */
  audioUrl: string;
  /** Empty if the tape has no transcript. */
  cues: Cue[];
};
export type BackupKey = {
  keyId: string;
  /** Raised by each passphrase change. */
  revision: number;
  salt: string;
  memoryKib: number;
  passCount: number;
  wrappedKey: string;
};
export type CloudCopy = {
  key: BackupKey;
  epoch: string;
  /** The cursor of a client that has pulled every record. */
  sequence: number;
  shiftCount: number;
};
export type BackupOverview = {
  userId: string;
  /** Milliseconds since the epoch. */
  serverTime: number;
  cloudCopy: CloudCopy | null;
};
export type BackupCreation = {
  /** The account that the key was wrapped for. */
  userId: string;
  key: BackupKey;
};
export type BackupKeyUpdate = {
  keyId: string;
  epoch: string;
  key: BackupKey;
};
export type RecordType = "shift" | "payStub";
export type EncryptedRecord = {
  id: string;
  formatVersion: number;
  recordType: RecordType;
  updatedAt: number;
  deleted: boolean;
  ciphertext: string;
};
export type RecordPage = {
  records: EncryptedRecord[];
  cursor: number;
  hasMore: boolean;
};
export type RecordBatchResult = {
  /** Stored records that beat pushed ones. */
  winners: EncryptedRecord[];
  /** A client at this cursor may skip to `sequence`. */
  previousSequence: number;
  sequence: number;
};
export type RecordBatch = {
  keyId: string;
  epoch: string;
  records: EncryptedRecord[];
};
export type VesselType = "cargo" | "cruise";
export type VesselStatus = "inbound" | "at_berth" | "outbound" | "scheduled";
export type Vessel = {
  id: string;
  mmsi: string | null;
  imo: string | null;
  name: string;
  type: VesselType;
  cargo: string | null;
  status: VesselStatus;
  /** False if the status rests on the schedule alone. */
  isConfirmed: boolean;
  callId: string | null;
  terminalId: string | null;
  eta: string | null;
  /** The ETA is computed from distance and speed. */
  isEtaEstimated: boolean;
  /** For an outbound ship, when it left. */
  etd: string | null;
  isAtAnchor: boolean;
  anchorageName: string | null;
  /** Straight line to the berth. */
  distanceNauticalMiles: number | null;
  lat: number | null;
  lon: number | null;
  /** Degrees; the course if no heading is sent. */
  heading: number | null;
  speedKnots: number | null;
  positionAt: string | null;
};
export type VesselList = {
  vessels: Vessel[];
  lastFeedMessageAt: string | null;
};
export type VesselParticulars = {
  name: string;
  type: VesselType;
  mmsi: string | null;
  imo: string | null;
  cargo: string | null;
  operator: string | null;
  flag: string | null;
  yearBuilt: number | null;
  lengthMeters: number | null;
  beamMeters: number | null;
  lashingNotes: string | null;
  id: string;
};
export type VesselInput = {
  name: string;
  type: VesselType;
  mmsi?: string | null;
  imo?: string | null;
  cargo?: string | null;
  operator?: string | null;
  flag?: string | null;
  yearBuilt?: number | null;
  lengthMeters?: number | null;
  beamMeters?: number | null;
  lashingNotes?: string | null;
};
export type VesselCall = {
  id: string;
  vesselId: string;
  vesselName: string;
  vesselType: VesselType;
  cargo: string | null;
  terminalId: string | null;
  arrive: string;
  depart: string | null;
  voyage: string | null;
  isManual: boolean;
};
export type VesselProfile = {
  name: string;
  type: VesselType;
  mmsi: string | null;
  imo: string | null;
  cargo: string | null;
  operator: string | null;
  flag: string | null;
  yearBuilt: number | null;
  lengthMeters: number | null;
  beamMeters: number | null;
  lashingNotes: string | null;
  id: string;
  callSign: string | null;
  draftMeters: number | null;
  destination: string | null;
  /** Null while the ship is not on the radar. */
  radar: Vessel | null;
  /** The current call and the next ones. */
  calls: VesselCall[];
  lastFeedMessageAt: string | null;
};
export type TrackPoint = {
  ts: string;
  lat: number;
  lon: number;
  /** Knots. */
  speed: number | null;
};
export type VesselCallInput = {
  /** An unknown name creates the ship. */
  vesselName: string;
  /** Null keeps a known ship's type; a new ship is then cargo. */
  vesselType?: VesselType | null;
  terminalId?: string | null;
  arrive: string;
  depart?: string | null;
  voyage?: string | null;
};
export type CallChange = {
  action: "added" | "moved" | "cancelled";
  vesselName: string;
  terminalId: string | null;
  arrive: string;
  depart: string | null;
  previousArrive: string | null;
};
export type ScheduleUpload = {
  report: UploadReport;
  addedCount: number;
  movedCount: number;
  cancelledCount: number;
  unchangedCount: number;
  /** Rows of other harbors, repeats, tugs and ferries. */
  skippedCount: number;
  changes: CallChange[];
};
export type MapFeatureKind = "berth" | "anchorage" | "hall";
export type MapFeature = {
  kind: MapFeatureKind;
  name: string;
  lat: number;
  lon: number;
  isApproximate: boolean;
  id: string;
};
export type MapFeatureInput = {
  kind: MapFeatureKind;
  name: string;
  lat: number;
  lon: number;
  isApproximate?: boolean;
};
export type ShipPhoto = {
  id: string;
  vesselId: string;
  /** Relative to the API. Valid for a day, or until `isHidden` changes. */
  url: string;
  thumbnailUrl: string;
  width: number;
  height: number;
  createdAt: string;
  isHidden: boolean;
  isOwn: boolean;
};
export const {
  useGetLatestBoardQuery,
  useGetBoardByDateQuery,
  useGetBoardQuery,
  useWithdrawBoardMutation,
  useListRecentBoardsQuery,
  usePublishBoardMutation,
  usePublishBoardTableMutation,
  useDeleteAccountMutation,
  useGetProfileQuery,
  useUpdateProfileMutation,
  useListEditorsQuery,
  useGrantEditorMutation,
  useRemoveEditorMutation,
  useSearchArchiveQuery,
  useGetDispatchSummaryQuery,
  useListPickTimesQuery,
  useSavePickTimesMutation,
  useUploadPickTimesMutation,
  useDeletePickTimesMutation,
  useListAuditEntriesQuery,
  useRequestPasscodeMutation,
  useListSignedInDevicesQuery,
  useSignInMutation,
  useSignOutMutation,
  useSignOutDeviceMutation,
  useGetEntitlementQuery,
  useStartTrialMutation,
  useListPostsQuery,
  useCreatePostMutation,
  useGetThreadQuery,
  useDeletePostMutation,
  useCreateReplyMutation,
  useDeleteReplyMutation,
  useReportContentMutation,
  useListBlocksQuery,
  useBlockAuthorMutation,
  useUnblockAuthorMutation,
  useListModerationItemsQuery,
  useRestoreContentMutation,
  useRemoveContentMutation,
  useListContactsQuery,
  useCreateContactMutation,
  useUpdateContactMutation,
  useDeleteContactMutation,
  useListDocumentsQuery,
  useCreateDocumentMutation,
  useUpdateDocumentMutation,
  useDeleteDocumentMutation,
  useGetEditorOverviewQuery,
  useGetHealthQuery,
  useGetReadinessQuery,
  useGetMediaFileQuery,
  useListAlertsQuery,
  useListAnnouncementsQuery,
  useGetNoticeQuery,
  useUpdateNoticeMutation,
  useDeleteNoticeMutation,
  useListNoticesQuery,
  useCreateNoticeMutation,
  useUploadNoticesMutation,
  useGetTideTableQuery,
  useUploadTideTableMutation,
  useGetOperatorQuery,
  useListPasskeysQuery,
  useFinishPasskeyRegistrationMutation,
  useDeletePasskeyMutation,
  useStartPasskeyRegistrationMutation,
  useStartPasskeySignInMutation,
  useFinishPasskeySignInMutation,
  useCreatePasskeyChallengeMutation,
  useSignInWithPasskeyAssertionMutation,
  useGetPasskeyCeremonyQuery,
  useSubmitPasskeyCredentialMutation,
  useRegisterPushDeviceMutation,
  useGetReferenceDataQuery,
  useListTerminalsQuery,
  useCreateTerminalMutation,
  useUpdateTerminalMutation,
  useCreateJobCodeMutation,
  useUpdateJobCodeMutation,
  useApplyRateIncreaseMutation,
  useUpdatePremiumMutation,
  useCreateHolidayMutation,
  useUpdateHolidayMutation,
  useDeleteHolidayMutation,
  useCreatePayPeriodMutation,
  useUpdatePayPeriodMutation,
  useDeletePayPeriodMutation,
  useReplaceDispatchScheduleMutation,
  useGetMySpinsQuery,
  useListSpinSheetsQuery,
  useUploadSpinSheetsMutation,
  useDeleteSpinSheetMutation,
  useSearchLiftListMutation,
  useGetLiftListStatusQuery,
  useUploadLiftListMutation,
  useSearchClerkEarningsMutation,
  useListClerkPeriodsQuery,
  useUploadClerkEarningsMutation,
  useDeleteClerkPeriodMutation,
  useGetWatchListQuery,
  useAddWatchItemMutation,
  useReorderWatchListMutation,
  useRenameWatchItemMutation,
  useDeleteWatchItemMutation,
  useListTapesQuery,
  useUploadTapeMutation,
  useGetTapeQuery,
  useDeleteTapeMutation,
  useGetBackupQuery,
  useCreateBackupMutation,
  useReplaceBackupKeyMutation,
  useResetBackupMutation,
  usePullRecordsQuery,
  usePushRecordsMutation,
  useListVesselsQuery,
  useCreateVesselMutation,
  useListVesselParticularsQuery,
  useFindVesselByNameQuery,
  useGetVesselProfileQuery,
  useUpdateVesselMutation,
  useDeleteVesselMutation,
  useGetVesselTrackQuery,
  useListVesselCallsQuery,
  useCreateVesselCallMutation,
  useUploadShipScheduleMutation,
  useUpdateVesselCallMutation,
  useDeleteVesselCallMutation,
  useListMapFeaturesQuery,
  useCreateMapFeatureMutation,
  useUpdateMapFeatureMutation,
  useDeleteMapFeatureMutation,
  useListShipPhotosQuery,
  useUploadShipPhotoMutation,
  useHideShipPhotoMutation,
  useDeleteShipPhotoMutation,
} = injectedRtkApi;
