import { checkpointSchema } from '@gatefold/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import type { Position } from '@device/types';

/** The latest run that was walked on this device. It is ahead of the server while the phone is offline. */
export const localRunSchema = z.object({
  id: z.string(),
  organizationId: z.string(),
  memberId: z.string(),
  routeName: z.string(),
  checkpoints: z.array(checkpointSchema),
  startedAt: z.string(),
  deadlineAt: z.string(),
  endedAt: z.string().nullable(),
  visits: z.array(
    z.object({
      checkpointIndex: z.int(),
      at: z.string(),
      note: z.string().nullable(),
      photoIds: z.array(z.string()),
    }),
  ),
});
export type LocalRun = z.infer<typeof localRunSchema>;

type RoundsState = { run: LocalRun | null; position: Position | null };

export const roundsSlice = createSlice({
  name: 'rounds',
  initialState: { run: null, position: null } as RoundsState,
  reducers: {
    setLocalRun(state, { payload }: PayloadAction<LocalRun | null>) {
      state.run = payload;
    },
    setGuardPosition(state, { payload }: PayloadAction<Position | null>) {
      state.position = payload;
    },
  },
});

export const { setLocalRun, setGuardPosition } = roundsSlice.actions;
