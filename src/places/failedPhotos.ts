import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Photo addresses that would not load, so that every view of a photo moves on together. */
export const failedPhotosSlice = createSlice({
  name: 'failedPhotos',
  initialState: {} as Record<string, true>,
  reducers: {
    photoFailed(urls, { payload: url }: PayloadAction<string>) {
      urls[url] = true;
    },
  },
});

export const { photoFailed } = failedPhotosSlice.actions;
