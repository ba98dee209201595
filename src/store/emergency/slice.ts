import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { EmergencyReport } from '../../api/emergency';
import { sessionExpired } from '../session/slice';

/** Not stored: a report is sent now or not at all, because a late one would mislead the staff. */
export type EmergencyState =
  { status: 'idle' | 'sending' | 'failed' } | { status: 'sent'; report: EmergencyReport };

const slice = createSlice({
  name: 'emergency',
  initialState: (): EmergencyState => ({ status: 'idle' }),
  reducers: {
    reportRequested: (_state, _action: PayloadAction<{ tripId: string }>) => ({
      status: 'sending' as const,
    }),
    reportConfirmed: (_state, action: PayloadAction<EmergencyReport>) => ({
      status: 'sent' as const,
      report: action.payload,
    }),
    reportFailed: () => ({ status: 'failed' as const }),
    reportRefreshed(state, { payload: report }: PayloadAction<EmergencyReport>) {
      if (state.status === 'sent' && state.report.id === report.id) {
        state.report = report;
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionExpired, state =>
      state.status === 'sending' ? { status: 'failed' } : state,
    ),
});

export const { reportConfirmed, reportFailed, reportRefreshed, reportRequested } = slice.actions;
export const emergencyReducer = slice.reducer;
