import { create } from 'zustand';
import { clockOf, dateOf, stampOf } from '../../model/basics/dates.js';
import { setZone } from '../../model/basics/zone.js';
import { phoneZone } from '../../model/device/timeZone';
import { onDiaryReset } from './diary.js';

const onToday = () => {
  setZone(phoneZone());
  const now = new Date();
  return { today: dateOf(now), homeDate: dateOf(now), clock: clockOf(stampOf(now)) };
};

const useDates = create(onToday);

export const useToday = () => useDates((dates) => dates.today);

export const useHourOn = (date) => useDates(({ today, clock }) => (date === today ? `${clock.slice(0, 2)}:00` : null));

/** Gives the function that stops listening. */
export const onNewMinute = (listener) => useDates.subscribe((now, before) => now.clock !== before.clock && listener());

export const presentDate = () => useDates.getState().today;

export const useHomeDate = () => useDates((dates) => dates.homeDate);

export const showOnHome = (homeDate) => useDates.setState({ homeDate });

/** Home moves to the new day after midnight or a journey. A logger that was begun keeps its date. */
export const noticeNewDay = () => {
  const present = onToday();
  useDates.setState(present.today === presentDate() ? { clock: present.clock } : present);
};

onDiaryReset(() => useDates.setState(onToday()));
