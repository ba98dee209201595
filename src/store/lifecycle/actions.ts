import { createAction } from '@reduxjs/toolkit';

export const appForegrounded = createAction('lifecycle/appForegrounded');
export const appBackgrounded = createAction('lifecycle/appBackgrounded');
