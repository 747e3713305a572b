import { createAction } from '@reduxjs/toolkit';

/** "Delete my data": every slice that holds something of the user's goes back to its start. */
export const dataErased = createAction('dataErased');
