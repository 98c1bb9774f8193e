import { circleReducers } from './circle/feature';
import { feedReducers } from './feed/feature';
import { helpReducers } from './help/feature';
import { photosReducers } from './photos/feature';
import { remindersReducers } from './reminders/feature';
import { wellnessReducers } from './wellness/feature';
import { preferencesSlice } from './preferences/preferencesSlice';
import { recordsReducer } from './records/recordsSlice';
import { screenRequestSlice } from './screenRequestSlice';
import { sessionSlice } from './session/sessionSlice';
import { syncSlice } from './sync/syncSlice';
import { troubleSlice } from './troubleSlice';

export const reducers = {
  session: sessionSlice.reducer,
  preferences: preferencesSlice.reducer,
  records: recordsReducer,
  sync: syncSlice.reducer,
  trouble: troubleSlice.reducer,
  screenRequest: screenRequestSlice.reducer,
  ...circleReducers,
  ...feedReducers,
  ...helpReducers,
  ...photosReducers,
  ...remindersReducers,
  ...wellnessReducers,
};
