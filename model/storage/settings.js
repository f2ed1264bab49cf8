import { DEFAULT_SETTINGS } from '../basics/schemas/app.js';

export const loadSettings = async (session) => (await session.get('Settings', 1)) ?? DEFAULT_SETTINGS;

export const changeSettings = async (session, changed) =>
  session.put('Settings', [{ ...(await loadSettings(session)), ...changed }]);
