import { create } from 'zustand';
import { clockOf, dateOf, stampOf } from '../../model/basics/dates.js';
import { setZone } from '../../model/basics/zone.js';
import { phoneZone } from '../../model/device/timeZone';
import { onDiaryReset } from './diary.js';

const onToday = () => {
  setZone(phoneZone());
  const now = new Date();
  return { today: dateOf(now), homeDate: dateOf(now), hour: `${clockOf(stampOf(now)).slice(0, 2)}:00` };
};

const useDates = create(onToday);

export const useToday = () => useDates((dates) => dates.today);

export const useHourOn = (date) => useDates(({ today, hour }) => (date === today ? hour : null));

export const presentDate = () => useDates.getState().today;

export const useHomeDate = () => useDates((dates) => dates.homeDate);

export const showOnHome = (homeDate) => useDates.setState({ homeDate });

/** Home moves to the new day after midnight or a journey. A logger that was begun keeps its date. */
export const noticeNewDay = () => {
  const present = onToday();
  useDates.setState(present.today === presentDate() ? { hour: present.hour } : present);
};

onDiaryReset(() => useDates.setState(onToday()));
