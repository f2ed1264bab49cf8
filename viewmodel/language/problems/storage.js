import { t } from '@lingui/core/macro';

export const STORAGE_PROBLEMS = {
  newerDiary: () => t`This diary was saved by a newer version of the app. Update the app to open it.`,
  databaseInUse: () => t`The database is in use elsewhere.`,
};
