import { createAction } from "@reduxjs/toolkit";

import type { Journal } from "@/domain/schemas/journal";

// Actions that more than one slice handles.

/** Deletes a list by id, with its entries, jars and bills. */
export const listDeleted = createAction<string>("lists/listDeleted");

/** Deletes a goal by id, with its contributions. */
export const goalDeleted = createAction<string>("goals/goalDeleted");

/** Replaces all user data. The settings that belong to the device are kept. */
export const journalReplaced = createAction<Journal>("journal/journalReplaced");
