import { api } from 'src/api/generated';

// A generated mutation invalidates only its own tag, but a block also changes the ship galleries.
export const { useBlockAuthorMutation, useUnblockAuthorMutation } = api.enhanceEndpoints({
  endpoints: {
    blockAuthor: { invalidatesTags: ['Posts', 'ShipPhotos'] },
    unblockAuthor: { invalidatesTags: ['Posts', 'ShipPhotos'] },
  },
});
